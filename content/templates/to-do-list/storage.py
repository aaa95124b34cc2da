"""Load and save the tasks as JSON."""

import json
import time
from pathlib import Path

DATA_FILE = Path("tasks.json")


def is_valid_task(task):
    return (
        isinstance(task, dict)
        and isinstance(task.get("title"), str)
        and isinstance(task.get("done"), bool)
    )


def load_tasks():
    """Return the tasks. A corrupt file is renamed."""
    if not DATA_FILE.exists():
        return []
    try:
        tasks = json.loads(DATA_FILE.read_bytes())
    except ValueError:
        tasks = None
    if isinstance(tasks, list):
        if all(is_valid_task(task) for task in tasks):
            return tasks

    backup_name = f"damaged-{int(time.time())}.json"
    DATA_FILE.rename(backup_name)
    print("The saved list is damaged. I kept it")
    print(f"as {backup_name}.\n")
    return []


def save_tasks(tasks):
    DATA_FILE.write_text(json.dumps(tasks, indent=2))
