while True:
    try:
        stars = int(input("Stars: "))
    except ValueError:
        print("Not a whole number")
    else:
        if 1 <= stars <= 5:
            break
        print("From 1 to 5")

print("*" * stars)
