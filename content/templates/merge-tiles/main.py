"""Slide and merge tiles until one reaches GOAL."""

from grid import DIRECTIONS, add_tile, can_move, slide_grid

SIZE = 4
GOAL = 2048


def print_grid(grid, score):
    print(f"\nScore: {score}")
    for row in grid:
        cells = [f"{tile or '.':>6}" for tile in row]
        print("\n" + "".join(cells))


def ask_moves():
    """Return a string of directions, or "" to quit."""
    while True:
        text = input("\nMove: ").lower().replace(" ", "")
        if text in ("q", "quit"):
            return ""
        if text and set(text) <= set(DIRECTIONS):
            return text
        print("Use l, r, u and d, or q to quit.")


def main():
    print("l = left, r = right, u = up, d = down")
    print("Type several at once, or q to quit.")
    grid = [[0] * SIZE for _ in range(SIZE)]
    add_tile(grid)
    add_tile(grid)
    score = 0

    while True:
        print_grid(grid, score)
        if max(max(row) for row in grid) >= GOAL:
            print(f"\nYou made {GOAL}. Brilliant!")
            break
        if not can_move(grid):
            print("\nNo moves left.")
            break
        moves = ask_moves()
        if not moves:
            break
        for direction in moves:
            new_grid, points = slide_grid(grid, direction)
            if new_grid != grid:
                grid = new_grid
                score += points
                add_tile(grid)
    print(f"Final score: {score}")


if __name__ == "__main__":
    main()
