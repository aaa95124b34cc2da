"""Draw a sunflower whose seeds use the golden angle."""

import math
import turtle

SEED_ANGLE = 137.508
SEED_COUNT = 500
HEAD_RADIUS = 140
PETAL_COUNT = 21
# Each layer is a petal length and a colour, back first.
PETAL_LAYERS = [
    (165, "#E08A12"),
    (145, "#F7B320"),
    (110, "#FFD84D"),
]
# Red, green and blue, each from 0 to 1.
INNER_COLOUR = (0.55, 0.62, 0.20)
OUTER_COLOUR = (0.85, 0.45, 0.12)


def move_from_centre(heading, distance):
    turtle.penup()
    turtle.goto(0, 0)
    turtle.setheading(heading)
    turtle.forward(distance)


def draw_petal(heading, length):
    """Draw two 60-degree arcs that meet at a point."""
    move_from_centre(heading, HEAD_RADIUS - 25)
    turtle.right(30)
    turtle.pendown()
    turtle.begin_fill()
    for _ in range(2):
        turtle.circle(length, 60)
        turtle.left(120)
    turtle.end_fill()


def draw_petals():
    spacing = 360 / PETAL_COUNT
    for layer, (length, colour) in enumerate(PETAL_LAYERS):
        turtle.color("#B86A0A", colour)
        for index in range(PETAL_COUNT):
            heading = (index + layer / 2) * spacing
            draw_petal(heading, length)


def blend_colours(start, end, fraction):
    return tuple(
        a + (b - a) * fraction for a, b in zip(start, end)
    )


def draw_seeds():
    move_from_centre(0, 0)
    turtle.dot(HEAD_RADIUS * 2 + 16, "#2B170A")
    for index in range(1, SEED_COUNT + 1):
        # The square root gives every seed an equal area.
        fraction = math.sqrt(index / SEED_COUNT)
        distance = fraction * HEAD_RADIUS
        move_from_centre(index * SEED_ANGLE, distance)
        colour = blend_colours(
            INNER_COLOUR, OUTER_COLOUR, fraction
        )
        turtle.dot(round(6 + 4 * fraction), colour)


def main():
    turtle.setup(600, 600)
    turtle.bgcolor("#12343B")
    turtle.hideturtle()
    turtle.speed(0)
    draw_petals()
    draw_seeds()
    print(f"Planted {SEED_COUNT} seeds.")
    turtle.done()


if __name__ == "__main__":
    main()
