age = int(input("Age: "))
if age < 4:
    print("Free")
# Add the other three prices.
