"""A to-do list that persists between runs."""

import textwrap

from storage import load_tasks, save_tasks

LINE_WIDTH = 40


def print_tasks(tasks):
    print()
    if not tasks:
        print("Nothing to do. Add your first task!")
    for number, task in enumerate(tasks, start=1):
        mark = "x" if task["done"] else " "
        line = f"{number:2} [{mark}] {task['title']}"
        print(textwrap.fill(
            line, LINE_WIDTH, subsequent_indent=" " * 7
        ))


def toggle_task(tasks, number_text):
    for number, task in enumerate(tasks, start=1):
        if str(number) == number_text:
            task["done"] = not task["done"]
            return
    print("No task has that number.")


def main():
    tasks = load_tasks()
    print("Type a task to add it,")
    print("its number to tick or untick it,")
    print("or 'clear' to remove ticked tasks.")
    print("Leave it empty to finish.")
    while True:
        print_tasks(tasks)
        text = input("\n> ").strip()
        if not text:
            break
        if text.lower() == "clear":
            tasks = [
                task for task in tasks if not task["done"]
            ]
        elif text.removeprefix("-").isdecimal():
            toggle_task(tasks, text)
        else:
            tasks.append({"title": text, "done": False})
        save_tasks(tasks)


if __name__ == "__main__":
    main()
