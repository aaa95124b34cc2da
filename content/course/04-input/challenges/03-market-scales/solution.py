weight = float(input("Weight in kg: "))
price = float(input("Price per kg: "))
print(f"To pay: {weight * price:.2f}")
