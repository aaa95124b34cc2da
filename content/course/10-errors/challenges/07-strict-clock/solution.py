def parse_time(text):
    try:
        left, right = text.split(":")
        hour = int(left)
        minute = int(right)
    except ValueError:
        raise ValueError("bad format")
    if hour < 0 or hour > 23:
        raise ValueError("bad hour")
    if minute < 0 or minute > 59:
        raise ValueError("bad minute")
    return hour * 60 + minute


# Leave the code below as it is.
try:
    print(parse_time(input("Time: ")))
except ValueError as error:
    print("Error:", error)
