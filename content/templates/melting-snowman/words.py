"""Words by topic. Use lowercase a to z only."""

TOPICS = {
    "animals": [
        "penguin", "giraffe", "octopus", "hedgehog",
        "dolphin", "squirrel", "flamingo", "walrus",
    ],
    "food": [
        "pancake", "avocado", "noodles", "pumpkin",
        "biscuit", "mushroom", "coconut", "dumpling",
    ],
    "space": [
        "galaxy", "eclipse", "asteroid", "gravity",
        "rocket", "nebula", "jupiter", "telescope",
    ],
    "Python": [
        "string", "function", "variable", "module",
        "integer", "boolean", "import", "dictionary",
    ],
}
