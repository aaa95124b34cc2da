prices = {
    "apple": 1,
    "nuts": 2,
    "wrap": 5,
}
snack = input()
answer = input()

# Print the price or the problem.
