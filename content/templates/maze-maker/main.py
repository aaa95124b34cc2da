"""Generate a maze with depth-first search."""

import random

MIN_SIZE = 3
MAX_SIZE = 9
START = (1, 1)
# Cells have odd coordinates. Walls lie between them.
OFFSETS = [(2, 0), (-2, 0), (0, 2), (0, -2)]


def ask_size():
    while True:
        try:
            size = int(input("Maze size: "))
            if MIN_SIZE <= size <= MAX_SIZE:
                return size
        except ValueError:
            pass
        print(f"Choose {MIN_SIZE} to {MAX_SIZE}.")


def generate_maze(width):
    """Map each open square to its parent square."""
    parents = {START: None}
    stack = [START]
    while stack:
        x, y = stack[-1]
        options = [
            (dx, dy)
            for dx, dy in OFFSETS
            if 0 < x + dx < width
            and 0 < y + dy < width
            and (x + dx, y + dy) not in parents
        ]
        if not options:
            stack.pop()  # Backtrack from a dead end.
            continue
        dx, dy = random.choice(options)
        passage = (x + dx // 2, y + dy // 2)
        cell = (x + dx, y + dy)
        parents[passage] = (x, y)
        parents[cell] = passage
        stack.append(cell)
    return parents


def find_path(parents, square):
    """Follow the parents from square back to START."""
    path = []
    while square is not None:
        path.append(square)
        square = parents[square]
    return path


def print_maze(parents, width, end, path):
    symbols = dict.fromkeys(parents, "  ")
    symbols.update(dict.fromkeys(path, ". "))
    symbols[START] = "S "
    symbols[end] = "E "
    print()
    for y in range(width):
        print("".join(
            symbols.get((x, y), "##") for x in range(width)
        ))


def main():
    print(f"Sizes go from {MIN_SIZE} to {MAX_SIZE}.")
    width = ask_size() * 2 + 1
    end = (width - 2, width - 2)
    parents = generate_maze(width)
    print_maze(parents, width, end, [])

    input("\nPress Enter to see the way out. ")
    path = find_path(parents, end)
    print_maze(parents, width, end, path)
    print(f"\nThe way out takes {len(path) - 1} steps.")


if __name__ == "__main__":
    main()
