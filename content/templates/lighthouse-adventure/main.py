"""A text adventure driven by the data in world.py."""

import textwrap

from world import GOAL_ROOM, INTRO, ROOMS, START_ROOM


def print_wrapped(text):
    print(textwrap.fill(text, 40))


class Player:
    """The current room and the items collected."""

    def __init__(self):
        self.room_name = START_ROOM
        self.items = []

    def get_room(self):
        return ROOMS[self.room_name]

    def find_item(self):
        """Return the room's uncollected item, or None."""
        item = self.get_room().get("item")
        return None if item in self.items else item

    def describe_room(self):
        room = self.get_room()
        print(f"\n== {self.room_name} ==")
        print_wrapped(room["text"])
        if self.find_item():
            print(f"You could take the {self.find_item()}.")
        if room["exits"]:
            print("Exits:", ", ".join(room["exits"]))

    def take_item(self):
        item = self.find_item()
        if item:
            self.items.append(item)
            print(f"You take the {item}.")
        else:
            print("There is nothing to take.")

    def follow_exit(self, direction):
        name = self.get_room()["exits"][direction]
        requirements = ROOMS[name].get("requires", {})
        for item, hint in requirements.items():
            if item not in self.items:
                print_wrapped(hint)
                return
        self.room_name = name
        self.describe_room()


def main():
    print_wrapped(INTRO)
    print("\nType an exit, take, bag, look or quit.")
    player = Player()
    player.describe_room()
    while player.room_name != GOAL_ROOM:
        text = input("\n> ").strip().lower()
        command = text.removeprefix("go ").partition(" ")[0]
        if command == "quit":
            break
        if command in player.get_room()["exits"]:
            player.follow_exit(command)
        elif command == "take":
            player.take_item()
        elif command == "bag":
            print(", ".join(player.items) or "It is empty.")
        elif command == "look":
            player.describe_room()
        else:
            print("Try an exit, take, bag, look or quit.")


if __name__ == "__main__":
    main()
