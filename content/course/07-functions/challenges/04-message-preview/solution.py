def shorten(text, limit=10):
    if len(text) <= limit:
        return text
    return text[:limit - 3] + "..."


message = input("Message: ")
size = input("Limit, or default: ")
if size == "default":
    print(shorten(message))
else:
    print(shorten(message, int(size)))
