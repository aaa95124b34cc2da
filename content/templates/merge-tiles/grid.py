"""The rules. A grid is a list of rows; 0 is empty."""

import random

# Clockwise rotations that turn each direction into left.
DIRECTIONS = {"l": 0, "d": 1, "r": 2, "u": 3}


def add_tile(grid):
    empty_cells = []
    for y, row in enumerate(grid):
        for x, tile in enumerate(row):
            if tile == 0:
                empty_cells.append((x, y))
    x, y = random.choice(empty_cells)
    grid[y][x] = 4 if random.random() < 0.1 else 2


def rotate_grid(grid, count):
    for _ in range(count % 4):
        grid = [list(row) for row in zip(*grid[::-1])]
    return grid


def slide_row_left(row):
    """Return the new row and the points it scored."""
    tiles = [tile for tile in row if tile]
    merged = []
    points = 0
    while tiles:
        tile = tiles.pop(0)
        if tiles and tiles[0] == tile:
            tile += tiles.pop(0)
            points += tile
        merged.append(tile)
    return merged + [0] * (len(row) - len(merged)), points


def slide_grid(grid, direction):
    """Return the new grid and the points it scored."""
    rotations = DIRECTIONS[direction]
    rows = []
    total_points = 0
    for row in rotate_grid(grid, rotations):
        new_row, points = slide_row_left(row)
        rows.append(new_row)
        total_points += points
    return rotate_grid(rows, -rotations), total_points


def can_move(grid):
    return any(
        slide_grid(grid, direction)[0] != grid
        for direction in DIRECTIONS
    )
