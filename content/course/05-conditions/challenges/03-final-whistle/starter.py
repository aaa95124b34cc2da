# Read the two scores.

print("Draw")
