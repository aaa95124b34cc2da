def shorten(text, limit=0):
    return text


# Leave the code below as it is.
message = input("Message: ")
size = input("Limit, or default: ")
if size == "default":
    print(shorten(message))
else:
    print(shorten(message, int(size)))
