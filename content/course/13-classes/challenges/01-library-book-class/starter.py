class Book:
    def __init__(self, title, pages):
        self.title = "?"
        self.pages = 0
        self.bookmark = 0


book = Book(input(), int(input()))
print(book.title)
print("Page", book.bookmark, end=" ")
print("of", book.pages)
