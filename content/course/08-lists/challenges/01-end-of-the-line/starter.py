stops = input().split()

# Print the three lines.
