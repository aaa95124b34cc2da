price = float(input("Price: "))
text = input("Discount: ")
# Turn text into a number first.
