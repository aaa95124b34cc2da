def count_points(password):
    """Return a score from 0 to 4."""
    small = 0
    capital = 0
    digit = 0
    for character in password:
        if character.islower():
            small = 1
        elif character.isupper():
            capital = 1
        elif character.isdigit():
            digit = 1
    points = small + capital + digit
    if len(password) >= 10:
        points += 1
    return points


def get_rating(points):
    """Return weak, fair or strong."""
    if points == 4:
        return "strong"
    if points == 3:
        return "fair"
    return "weak"


text = input("Password: ")
score = count_points(text)
print(score, "of 4:", get_rating(score))
