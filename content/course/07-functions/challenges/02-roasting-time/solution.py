def get_minutes(kg):
    return round(kg * 40 + 20)


weight = float(input("Weight in kg: "))
minutes = get_minutes(weight)
print("Roast for", minutes, "minutes")
