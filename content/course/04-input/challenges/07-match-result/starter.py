score = input("Score: ")
# Split it into two numbers.
