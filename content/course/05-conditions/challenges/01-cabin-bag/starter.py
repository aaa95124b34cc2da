weight = float(input("Weight in kg: "))
# Decide what to print.
