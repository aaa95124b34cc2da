title: Lists
topic: "Keep many values in order: append, index, split, join, sort, comprehensions and grids."
icon: list
