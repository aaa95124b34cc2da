- cause: mixed-tabs
  source: |
    if True:
        for n in [1, 2]:
            print(n)
    	print("next")
  fixLine: 4

- cause: missing-separator
  source: |
    name = "Al"
    lines = ["Dear " + name "!", "Bye"]
  fixLine: 2

- cause: missing-separator
  source: |
    items = [1, 2]
    start = 0
    print(items[start 1])
  fixLine: 3

- cause: missing-separator
  source: |
    price = 2
    count = 3
    print(price  count)
  fixLine: 3

- cause: missing-separator
  source: |
    raise ValueError(bad date)
  fixLine: 1

- cause: missing-separator
  source: |
    bar = "#" len("abc")
  fixLine: 1

- cause: empty-block
  source: |
    def find(items):
        for item in items:
            if item:
        return None
  fixLine: 3

- cause: empty-block
  source: |
    def sign(n):
        if n < 0:
        return 1
  fixLine: 2

- cause: empty-block
  source: |
    while True:
        if input() == "q":
        print("Again")
  fixLine: 2

- cause: empty-block
  source: |
    n = 1
    if n < 0:
    if n > 0:
        print(n)
  fixLine: 2

- cause: empty-block
  source: |
    n = 1
    if n < 0:
    else:
        print(n)
  fixLine: 2

- cause: empty-block
  source: |
    for n in [1, 2]:
        # show it

    print(n)
  fixLine: 1

- cause: extra-bracket
  source: |
    a = 1
    halves = {"a": a + 1) / 2}
  fixLine: 2

- cause: extra-bracket
  source: |
    ages = [1]
    index = 0
    age = agesindex]
  fixLine: 3

- cause: unclosed-bracket
  source: |
    digits = "01"
    index = 0
    rest = ""
    rest = digits[index + rest
  fixLine: 4

- cause: misspelled-key
  source: |
    rows = [{"id": 1}, {"ID": 2}, {"ID": 3}]
    for row in rows:
        print(row["id"])
  fixLine: 3

- cause: undefined-variable
  source: |
    import random
    print(choice)
  fixLine: 2

- cause: renamed-variable
  source: |
    for level in [1]:
        levels["a"] = level
    print(levels)
  fixLine: 2

- cause: undefined-variable
  source: |
    if input() == answer:
        print("Right")
  stdin:
    - "a"
  fixLine: 1

- cause: missing-start-value
  source: |
    for row in ["ab", "cd"]:
        for cell in row:
            line += "#"
        print(line)
  fixLine: 1

- cause: missing-start-value
  source: |
    for cell in ["a"]:
        line += sorted(cell).pop()
    print(line)
  fixLine: 1

- cause: missing-self-prefix
  source: |
    class Timer:
        def __init__(self):
            self.seconds = 70
        def show(self):
            seconds = seconds % 60
    Timer().show()
  fixLine: 5

- cause: missing-self-parameter
  source: |
    class Dog:
        def rename(name):
            self.name = name
    Dog().rename()
  fixLine: 2

- cause: missing-return
  source: |
    def scale(value, factor):
        doubled = value * 2
    print(scale(1, 2) + 1)
  fixLine: 1

- cause: loop-unpacking
  source: |
    for rank, name in ["Ann"]:
        print(rank, name)
  fixLine: 1

- cause: list-method-on-text
  source: |
    names = "Bo Al"
    names.sort()
  fixLine: 2

- cause: text-not-converted
  source: |
    sizes = ["9", "10"]
    print(max(sizes) > 5)
  fixLine: 2

- cause: too-many-arguments
  source: |
    def show(rows):
        print(len(rows))
    rows = [1]
    score = 2
    show(rows, score)
  fixLine: 5

- cause: undefined-variable
  source: |
    class Dog:
        def bark(self):
            pass
    dog.bark()
  fixLine: 4

- cause: swapped-indexes
  source: |
    rows = [[1, 2, 3, 4], [5, 6, 7, 8]]
    column = 3
    row = 1
    print(rows[column][row])
  expectedSubstrings:
    - "rows[row][column]"
  fixLine: 4

- cause: range-past-end
  source: |
    rows = [[1, 2, 3], [4, 5, 6]]
    for i in range(3):
        print(rows[i][0])
  fixLine: 2
  fixedStdout: |
    1
    4

- cause: words-to-number
  files:
    main.py: |
      for line in open("ages.csv"):
          print(int(line.split(",")[0]))
    ages.csv: |
      Al,3
      4,4
  fixLine: 2

- cause: text-passed-for-count
  source: |
    def draw(symbol, count):
        for n in range(count):
            print(n + 1, symbol)
    draw(2, "star")
  fixLine: 2

- cause: record-as-arguments
  source: |
    scores = []
    scores.append("Ana", 9)
  fixLine: 2

- cause: fewer-items-than-read
  source: |
    rows = [line.split(",") for line in ["Ana;9"]]
    for row in rows:
        print(row[0], row[1])
  fixLine: 3

- cause: split-blank-text
  source: |
    for line in ["a:1", ""]:
        key, value = line.split(":")
  fixLine: 2

- cause: class-used-in-own-body
  source: |
    class Dog:
        def bark(self):
            print("Woof")
        rex = Dog()
  fixLine: 4

- cause: operand-mismatch
  source: |
    class Ticket:
        def __init__(self):
            self.price = 4,
    for ticket in [Ticket()]:
        print(1 + ticket.price)
  expectedSubstrings:
    - (4,)
  fixLine: 5
