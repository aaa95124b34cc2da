"""Draw a cherry tree with a recursive function."""

import random
import turtle

DEPTH = 8
TRUNK_LENGTH = 100
GROUND_Y = -220
SKY_COLOUR = "#141B3A"
HILL_COLOUR = "#1D3B45"
MOON_COLOUR = "#FFF3C9"
BARK_COLOUR = "#8A6552"
PETAL_COLOURS = ["#FFD6E5", "#FFB0CC", "#F783AC", "#FFF0F6"]


def draw_dot(x, y, diameter, colour):
    turtle.penup()
    turtle.goto(x, y)
    turtle.dot(diameter, colour)


def draw_sky():
    for _ in range(60):
        x = random.randint(-290, 290)
        y = random.randint(-150, 290)
        draw_dot(x, y, random.randint(2, 3), MOON_COLOUR)
    # An overlapping sky-coloured dot makes a crescent.
    draw_dot(205, 220, 90, MOON_COLOUR)
    draw_dot(185, 232, 80, SKY_COLOUR)


def draw_hill():
    turtle.goto(-300, -300)
    turtle.fillcolor(HILL_COLOUR)
    turtle.begin_fill()
    for x in range(-300, 301, 20):
        turtle.goto(x, GROUND_Y + 10 - x * x / 2000)
    turtle.goto(300, -300)
    turtle.end_fill()


def draw_branch(start, heading, length, depth):
    """Draw a branch and its children. Return the tips."""
    turtle.penup()
    turtle.goto(start)
    turtle.setheading(heading)
    turtle.pendown()
    turtle.pensize(max(1, depth * depth / 4))
    turtle.forward(length)
    end = turtle.position()
    if depth == 1:
        return [end]

    # Thin branches carry blossoms too.
    tips = [end] if depth <= 4 else []
    for side in (-1, 1):
        angle = heading + side * random.uniform(14, 34)
        scale = random.uniform(0.68, 0.84)
        tips += draw_branch(
            end, angle, length * scale, depth - 1
        )
    return tips


def draw_blossom(x, y):
    for _ in range(4):
        draw_dot(
            x + random.uniform(-14, 14),
            y + random.uniform(-14, 14),
            random.randint(5, 13),
            random.choice(PETAL_COLOURS),
        )


def main():
    turtle.setup(600, 600)
    turtle.bgcolor(SKY_COLOUR)
    turtle.hideturtle()
    turtle.speed(0)
    draw_sky()
    draw_hill()

    turtle.pencolor(BARK_COLOUR)
    base = (0, GROUND_Y)
    tips = draw_branch(base, 90, TRUNK_LENGTH, DEPTH)
    for x, y in tips:
        draw_blossom(x, y)
    print(f"Your tree has {len(tips)} blossoms.")
    turtle.done()


if __name__ == "__main__":
    main()
