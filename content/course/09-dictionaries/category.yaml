title: Dictionaries, sets and tuples
topic: "Look things up by key, count them, drop duplicates and keep related values together."
icon: braces
