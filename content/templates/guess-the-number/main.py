"""Guess a random number in as few tries as possible."""

import random
from pathlib import Path

MAX_NUMBER = 100
SCORE_FILE = Path("best-score.txt")


def load_best_score():
    """Return the saved score, or None if there is none."""
    if not SCORE_FILE.exists():
        return None
    try:
        score = int(SCORE_FILE.read_text())
        if 1 <= score <= MAX_NUMBER:
            return score
    except ValueError:
        pass
    print("The saved score is damaged. Set a new one!")
    return None


def ask_guess(low, high):
    """Return a guess in range, or None to quit."""
    while True:
        text = input(f"\nGuess ({low}-{high}): ")
        if text.strip().lower() == "q":
            return None
        try:
            guess = int(text)
            if low <= guess <= high:
                return guess
        except ValueError:
            pass
        print(f"Type a whole number, {low} to {high}.")


def play_round(secret):
    """Return the guess count, or None after quitting."""
    low, high = 1, MAX_NUMBER
    guess_count = 0
    while True:
        guess = ask_guess(low, high)
        if guess is None:
            return None
        guess_count += 1
        if guess == secret:
            return guess_count
        if guess < secret:
            print("Higher!")
            low = guess + 1
        else:
            print("Lower!")
            high = guess - 1


def main():
    best_score = load_best_score()
    print(f"I have a number from 1 to {MAX_NUMBER}.")
    print("Type q to give up.")
    if best_score:
        print(f"Your best score: {best_score}")

    secret = random.randint(1, MAX_NUMBER)
    score = play_round(secret)
    if score is None:
        print(f"The number was {secret}.")
        return
    print(f"You got it on guess {score}!")
    if best_score is None or score < best_score:
        print("That's a new record!")
        SCORE_FILE.write_text(str(score))


if __name__ == "__main__":
    main()
