# This line supplies the value.
# It is explained later, in Input.
score = int(input("Score: "))

# Update the score, then print it.
print(score)
