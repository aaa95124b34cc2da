"""Draw a hypotrochoid: a wheel rolling inside a ring."""

import colorsys
import math
import turtle

# Keep WHEEL_TEETH between 1 and RING_TEETH.
RING_TEETH = 96
WHEEL_TEETH = 69
# Distance from the wheel's centre, in wheel radii.
PEN_OFFSET = 0.62

RADIUS = 275
STEPS_PER_LAP = 90


def calculate_point(angle):
    """Return the pen position, scaled to RADIUS."""
    orbit = RING_TEETH - WHEEL_TEETH
    arm = WHEEL_TEETH * PEN_OFFSET
    spin = angle * orbit / WHEEL_TEETH
    x = orbit * math.cos(angle) + arm * math.cos(spin)
    y = orbit * math.sin(angle) - arm * math.sin(spin)
    scale = RADIUS / (orbit + arm)
    return x * scale, y * scale


def choose_colour(x, y):
    """Map the direction from the origin to a hue."""
    hue = math.atan2(y, x) / math.tau % 1
    return colorsys.hsv_to_rgb(hue, 0.65, 1)


def draw_curve(lap_count):
    turtle.penup()
    turtle.goto(calculate_point(0))
    turtle.pendown()
    for step in range(1, lap_count * STEPS_PER_LAP + 1):
        angle = step / STEPS_PER_LAP * math.tau
        x, y = calculate_point(angle)
        turtle.pencolor(choose_colour(x, y))
        turtle.goto(x, y)


def main():
    turtle.setup(600, 600)
    turtle.bgcolor("#0E1020")
    turtle.hideturtle()
    turtle.speed(0)
    turtle.pensize(2)

    # The curve closes when both gears realign.
    divisor = math.gcd(RING_TEETH, WHEEL_TEETH)
    draw_curve(WHEEL_TEETH // divisor)
    print(f"It has {RING_TEETH // divisor} petals.")
    turtle.done()


if __name__ == "__main__":
    main()
