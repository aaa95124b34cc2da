"""The board: a list of nine digits or marks."""

WINNING_LINES = [
    (0, 1, 2), (3, 4, 5), (6, 7, 8),  # rows
    (0, 3, 6), (1, 4, 7), (2, 5, 8),  # columns
    (0, 4, 8), (2, 4, 6),  # diagonals
]


def create_board():
    return list("123456789")


def find_free_squares(board):
    return [i for i in range(9) if board[i].isdigit()]


def has_won(board, mark):
    for line in WINNING_LINES:
        if all(board[index] == mark for index in line):
            return True
    return False


def print_board(board):
    rows = []
    for start in (0, 3, 6):
        squares = board[start:start + 3]
        rows.append(" " + " | ".join(squares))
    print()
    print("\n---+---+---\n".join(rows))
    print()
