class Book:
    def __init__(self, title, pages):
        self.title = title
        self.pages = pages
        self.bookmark = 1


# Leave the code below as it is.
name = input("Title: ")
book = Book(name, int(input("Pages: ")))
print(book.title)
print("Page", book.bookmark, end=" ")
print("of", book.pages)
