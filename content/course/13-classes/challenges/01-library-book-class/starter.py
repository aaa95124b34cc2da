class Book:
    def __init__(self, title, pages):
        self.title = "?"
        self.pages = 0
        self.bookmark = 0


# Leave the code below as it is.
name = input("Title: ")
book = Book(name, int(input("Pages: ")))
print(book.title)
print("Page", book.bookmark, end=" ")
print("of", book.pages)
