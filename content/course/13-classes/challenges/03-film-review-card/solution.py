class Review:
    def __init__(self, title, stars):
        self.title = title
        self.stars = stars

    def __str__(self):
        bar = "*" * self.stars
        bar += "." * (5 - self.stars)
        return f"{self.title} [{bar}]"


print(Review(input(), int(input())))
