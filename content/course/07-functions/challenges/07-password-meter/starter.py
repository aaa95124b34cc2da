def count_points(password):
    """Return a score from 0 to 4."""
    return 0


def get_rating(points):
    """Return weak, fair or strong."""
    return "weak"


# Leave the code below as it is.
text = input("Password: ")
score = count_points(text)
print(score, "of 4:", get_rating(score))
