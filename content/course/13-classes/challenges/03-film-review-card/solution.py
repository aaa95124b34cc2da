class Review:
    def __init__(self, title, stars):
        self.title = title
        self.stars = stars

    def __str__(self):
        bar = "*" * self.stars
        bar += "." * (5 - self.stars)
        return f"{self.title} [{bar}]"


# Leave the code below as it is.
film = input("Title: ")
rating = int(input("Stars: "))
print(Review(film, rating))
