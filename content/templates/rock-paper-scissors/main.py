"""Rock, paper, scissors with a predicting opponent."""

import random

WINNING_SCORE = 5
# Each move maps to the move that defeats it.
DEFEATED_BY = {
    "rock": "paper",
    "paper": "scissors",
    "scissors": "rock",
}
MOVES = list(DEFEATED_BY)


def ask_move():
    """Return a move, or None to quit."""
    while True:
        text = input("\nr, p or s? ").strip().lower()
        if text in ("q", "quit"):
            return None
        for move in MOVES:
            if text in (move, move[0]):
                return move
        print("Type r, p or s, or q to quit.")


def predict_move(history):
    """Sample the moves that followed the latest one."""
    successors = []
    for previous, following in zip(history, history[1:]):
        if previous == history[-1]:
            successors.append(following)
    return random.choice(successors or MOVES)


def main():
    print(f"First to {WINNING_SCORE} wins. Type q to quit.")
    history = []
    wins = losses = 0
    while max(wins, losses) < WINNING_SCORE:
        # The computer chooses before reading the input.
        computer_move = DEFEATED_BY[predict_move(history)]
        move = ask_move()
        if move is None:
            break
        history.append(move)

        print(f"The computer plays {computer_move}.")
        if move == computer_move:
            print("A draw.")
        elif move == DEFEATED_BY[computer_move]:
            print("Your point!")
            wins += 1
        else:
            print("The computer's point.")
            losses += 1
        print(f"You {wins} - {losses} Computer")

    if wins == WINNING_SCORE:
        print("\nYou outwitted the computer!")
    elif losses == WINNING_SCORE:
        print("\nThe computer wins this time.")
    print("Thanks for playing.")


if __name__ == "__main__":
    main()
