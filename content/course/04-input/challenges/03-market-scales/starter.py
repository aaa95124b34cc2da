# Read the weight, then the price.

# Print the cost.
