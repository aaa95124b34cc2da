class Review:
    def __init__(self, title, stars):
        self.title = title
        self.stars = stars

    # Add __str__ here.


print(Review(input(), int(input())))
