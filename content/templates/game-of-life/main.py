"""Animate Conway's Game of Life on a wrapping grid."""

import random
import time
from collections import Counter

from patterns import PATTERNS

WIDTH = 19
HEIGHT = 15
FRAME_SECONDS = 0.15
MAX_GENERATIONS = 1000
# ANSI codes: erase the screen, then move to the top.
CLEAR_SCREEN = "\033[2J\033[H"


def create_cells(name):
    """Return the live cells as a set of (x, y)."""
    if name == "random":
        return {
            (x, y)
            for x in range(WIDTH)
            for y in range(HEIGHT)
            if random.random() < 0.3
        }
    rows = PATTERNS[name]
    left = (WIDTH - len(rows[0])) // 2
    top = (HEIGHT - len(rows)) // 2
    cells = set()
    for y, row in enumerate(rows, start=top):
        for x, symbol in enumerate(row, start=left):
            if symbol == "#":
                cells.add((x, y))
    return cells


def list_neighbours(x, y):
    return [
        ((x + dx) % WIDTH, (y + dy) % HEIGHT)
        for dx in (-1, 0, 1)
        for dy in (-1, 0, 1)
        if dx or dy
    ]


def advance_generation(cells):
    """Birth needs 3 neighbours; survival needs 2 or 3."""
    counts = Counter()
    for x, y in cells:
        counts.update(list_neighbours(x, y))
    return {
        cell
        for cell, count in counts.items()
        if count == 3 or (count == 2 and cell in cells)
    }


def print_frame(cells, generation):
    lines = [f"Generation {generation}: {len(cells)} alive"]
    for y in range(HEIGHT):
        lines.append(" ".join(
            "#" if (x, y) in cells else "."
            for x in range(WIDTH)
        ))
    print(CLEAR_SCREEN + "\n".join(lines))


def ask_pattern():
    names = [*PATTERNS, "random"]
    while True:
        print("Choose from:", *names, sep="\n  ")
        name = input("Pattern: ").strip().lower()
        if name in names:
            return name


def ask_generation_count():
    while True:
        try:
            count = int(input("Generations (try 60): "))
            if 1 <= count <= MAX_GENERATIONS:
                return count
        except ValueError:
            pass
        print(f"Choose 1 to {MAX_GENERATIONS}.")


def main():
    cells = create_cells(ask_pattern())
    for generation in range(ask_generation_count() + 1):
        print_frame(cells, generation)
        time.sleep(FRAME_SECONDS)
        cells = advance_generation(cells)


if __name__ == "__main__":
    main()
