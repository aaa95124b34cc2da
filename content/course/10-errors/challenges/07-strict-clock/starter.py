def parse_time(text):
    return 0


# Leave the code below as it is.
try:
    print(parse_time(input("Time: ")))
except ValueError as error:
    print("Error:", error)
