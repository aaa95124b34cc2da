weight = float(input("Weight in kg: "))
if weight <= 7:
    print("Take it on board")
else:
    print("Check it in")
