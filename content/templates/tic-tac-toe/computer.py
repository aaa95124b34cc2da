"""The computer's strategy."""

import random

from board import find_free_squares, has_won

CENTRE = 4
CORNERS = [0, 2, 6, 8]


def find_winning_square(board, mark):
    """Return an index that wins for mark, or None."""
    for index in find_free_squares(board):
        trial_board = board.copy()
        trial_board[index] = mark
        if has_won(trial_board, mark):
            return index
    return None


def choose_square(board, own_mark, opponent_mark):
    """Prefer a win, a block, the centre, then a corner."""
    for mark in (own_mark, opponent_mark):
        index = find_winning_square(board, mark)
        if index is not None:
            return index

    free_squares = find_free_squares(board)
    if CENTRE in free_squares:
        return CENTRE
    corners = [i for i in CORNERS if i in free_squares]
    return random.choice(corners or free_squares)
