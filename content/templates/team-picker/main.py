"""Split a list of names into random, even teams."""

import random
import textwrap

MIN_TEAMS = 2


def ask_names():
    print("Type the names, with commas between.")
    while True:
        parts = input("Names: ").split(",")
        names = [part.strip() for part in parts]
        names = [name for name in names if name]
        unique_names = {name.lower() for name in names}
        if len(names) < MIN_TEAMS:
            print(f"I need at least {MIN_TEAMS} names.")
        elif len(unique_names) < len(names):
            print("Two names match. Add an initial.")
        else:
            return names


def ask_team_count(maximum):
    while True:
        try:
            count = int(input("How many teams? "))
            if MIN_TEAMS <= count <= maximum:
                return count
        except ValueError:
            pass
        print(f"Choose {MIN_TEAMS} to {maximum}.")


def create_teams(names, team_count):
    """Shuffle the names and assign them in rotation."""
    shuffled = random.sample(names, len(names))
    teams = [[] for _ in range(team_count)]
    for index, name in enumerate(shuffled):
        teams[index % team_count].append(name)
    return teams


def main():
    names = ask_names()
    teams = create_teams(names, ask_team_count(len(names)))
    for number, team in enumerate(teams, start=1):
        print(f"\nTeam {number}")
        print(textwrap.fill(", ".join(sorted(team)), 40))
    first_team = random.randint(1, len(teams))
    print(f"\nTeam {first_team} goes first.")


if __name__ == "__main__":
    main()
