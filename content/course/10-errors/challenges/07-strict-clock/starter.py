def parse_time(text):
    return 0


try:
    print(parse_time(input()))
except ValueError as error:
    print("Error:", error)
