"""Play tic-tac-toe against the computer."""

from board import (
    create_board,
    find_free_squares,
    has_won,
    print_board,
)
from computer import choose_square

PLAYER = "X"
COMPUTER = "O"


def ask_square(board):
    """Ask until the answer is a free square's index."""
    while True:
        answer = input("Your square: ").strip()
        for index in find_free_squares(board):
            if board[index] == answer:
                return index
        print("Type a number you see on the board.")


def play_game(board):
    """Alternate turns and return the result message."""
    while True:
        print_board(board)
        board[ask_square(board)] = PLAYER
        if has_won(board, PLAYER):
            return "You win!"
        if not find_free_squares(board):
            return "It's a draw."

        index = choose_square(board, COMPUTER, PLAYER)
        print(f"The computer takes {board[index]}.")
        board[index] = COMPUTER
        if has_won(board, COMPUTER):
            return "Computer wins!"


def main():
    print(f"You are {PLAYER}. Get three in a row!")
    board = create_board()
    result = play_game(board)
    print_board(board)
    print(result)


if __name__ == "__main__":
    main()
