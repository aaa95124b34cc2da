def add_suffix(number):
    if 11 <= number % 100 <= 13:
        return f"{number}th"
    if number % 10 == 1:
        return f"{number}st"
    if number % 10 == 2:
        return f"{number}nd"
    if number % 10 == 3:
        return f"{number}rd"
    return f"{number}th"


position = int(input("Position: "))
print("You came", add_suffix(position))
