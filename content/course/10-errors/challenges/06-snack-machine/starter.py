prices = {
    "apple": 1,
    "nuts": 2,
    "wrap": 5,
}
snack = input("Snack: ")
answer = input("Quantity: ")

# Print the price or the problem.
