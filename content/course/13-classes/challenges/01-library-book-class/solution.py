class Book:
    def __init__(self, title, pages):
        self.title = title
        self.pages = pages
        self.bookmark = 1


book = Book(input(), int(input()))
print(book.title)
print("Page", book.bookmark, end=" ")
print("of", book.pages)
