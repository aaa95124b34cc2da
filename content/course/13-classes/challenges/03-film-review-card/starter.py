class Review:
    def __init__(self, title, stars):
        self.title = title
        self.stars = stars

    # Add __str__ here.


# Leave the code below as it is.
film = input("Title: ")
rating = int(input("Stars: "))
print(Review(film, rating))
