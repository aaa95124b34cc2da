def get_minutes(kg):
    return 0


# Leave the code below as it is.
weight = float(input("Weight in kg: "))
minutes = get_minutes(weight)
print("Roast for", minutes, "minutes")
