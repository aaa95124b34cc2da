- cause: empty-block
  source: |
    class Cat:

    cat = Cat()
    print("ok")
  fixLine: 1
  fixedStdout: |
    ok

- cause: empty-block
  source: |
    def later():
        # to do
    later()
    print("ok")
  fixLine: 1
  fixedStdout: |
    ok

- cause: overindented-header
  source: |
    if True:
        pass
    if True:
            for n in [1]:
            print(n)
  fixLine: 4
  fixedStdout: |
    1

- cause: missing-plus
  source: |
    name = "Al"
    note = ("Dear " + name "!" +
            " hello")
    print(note)
  fixLine: 2
  fixedStdout: |
    Dear Al! hello

- cause: missing-dictionary-colon
  source: |
    sizes = {"s": "a", "m" "b", "l": "c"}
    print(sizes["m"])
  fixLine: 1
  fixedStdout: |
    b

- cause: missing-dot
  source: |
    print("-"join("ab"))
  fixLine: 1
  fixedStdout: |
    a-b

- cause: missing-closing-quote
  source: |
    print(", .join("ab"))
  fixLine: 1
  fixedStdout: |
    a, b

- cause: missing-closing-quote
  source: |
    print("a_b".replace("_', " "))
  fixLine: 1
  fixedStdout: |
    a b

- cause: short-triple-quotes
  source: |
    ""Say hello."""
    print("hello")
  fixLine: 1
  fixedStdout: |
    hello

- cause: missing-opening-bracket
  source: |
    word = "A "
    print(1)
    word = word.lower).strip()
    print(word)
  fixLine: 3
  fixedStdout: |
    1
    a

- cause: missing-comma
  source: |
    limit = 2
    print(max(1, 0.5 limit))
  fixLine: 2
  fixedStdout: |
    2

- cause: conditional-after-for
  source: |
    signs = ["+" for n in [1, -1] if n > 0 else str(n)]
    print(signs)
  fixLine: 1
  fixedStdout: |
    ['+', '-1']

- cause: text-after-backslash
  source: |
    total = 1 + \  # one
        2
    print(total)
  fixLine: 1
  fixedStdout: |
    3

- cause: misspelled-key
  source: |
    pets = [{"name": "Rex"}, {"nmae": "Tom"}]
    for pet in pets:
        print(pet["name"])
  fixLine: 1
  fixedStdout: |
    Rex
    Tom

- cause: skipped-dictionary-level
  source: |
    shop = {"name": "Bo", "stock": {"tea": 3}}
    shop["tea"] += 1
    print(shop["stock"])
  fixLine: 2
  fixedStdout: |
    {'tea': 4}

- cause: object-not-stored
  source: |
    class Bell:
        def ring(self):
            print("ding")
    Bell()
    bell_pull.ring()
  fixLine: 4
  fixedStdout: |
    ding

- cause: assignment-in-comment
  source: |
    # lives at the start lives = 3
    lives -= 1
    print(lives)
  fixLine: 1
  fixedStdout: |
    2

- cause: missing-self-parameter
  source: |
    class Door:
        def __init__(self):
            self.size = 2
        def show(me):
            print(self.size)
    Door().show()
  fixLine: 4
  fixedStdout: |
    2

- cause: missing-class-prefix
  source: |
    class Walk:
        km = 1
        def show(self):
            print(km)
    class Hike(Walk):
        km = 9
    Hike().show()
  fixLine: 4
  fixedStdout: |
    9

- cause: missing-start-value
  source: |
    if False:
        points += 1
    if True:
        points += 2
    print(points)
  fixLine: 1
  fixedStdout: |
    2

- cause: main-guard
  source: |
    def main():
        print("ok")
    if __name__ == __main__:
        main()
  fixLine: 3
  fixedStdout: |
    ok

- cause: missing-member-import
  files:
    main.py: |
      print(SIZES.keys())
    sizes.py: |
      SIZES = {"s": 1}
  fixLine: 1
  fixedStdout: |
    dict_keys(['s'])

- cause: answer-type-mismatch
  source: |
    while True:
        if input() == 0:
            break
    print("bye")
  stdin:
    - "0"
  fixLine: 2
  fixedStdout: |
    bye

- cause: answer-type-mismatch
  source: |
    def ask():
        return int(input())
    while ask() != "0":
        pass
    print("bye")
  stdin:
    - "0"
  fixLine: 3
  fixedStdout: |
    bye

- cause: input-not-converted
  source: |
    text = input()
    try:
        number = text
        print(number - 1)
    except ValueError:
        pass
  stdin:
    - "2"
  fixLine: 3
  fixedStdout: |
    1

- cause: return-inside-loop
  source: |
    def find(words):
        for word in words:
            if word == "b":
                return word
            else:
                return None
    print(find("ab").upper())
  fixLine: 6
  fixedStdout: |
    B

- cause: partial-return
  source: |
    def add_up(n):
        if n == 0:
            return 0
        print(n + add_up(n - 1))
    print(add_up(2))
  fixLine: 4
  fixedStdout: |
    3

- cause: missing-return
  source: |
    def load():
        saved = [1]
        levels = {}
        for key in saved:
            levels[key] = 0
    levels = load()
    print(len(levels), levels)
  fixLine: 5
  fixedStdout: |
    1 {1: 0}

- cause: operator-inside-call
  source: |
    word = "abc"
    print(2 * len(word - 1))
  fixLine: 2
  fixedStdout: |
    4

- cause: reversed-update-operator
  source: |
    line = "a"
    line =+ "b"
    print(line)
  fixLine: 2
  fixedStdout: |
    ab

- cause: reversed-update-operator
  source: |
    marks = [0]
    marks =+ [1] * 2
    print(marks)
  fixLine: 2
  fixedStdout: |
    [0, 1, 1]

- cause: missing-comma
  source: |
    low high = 0, 9
    print(low, high)
  fixLine: 1
  fixedStdout: |
    0 9

- cause: unexpected-indent
  source: |
    def check(n):
        if n:
            return 1
        print("zero")
            return 0
    print(check(0))
  fixLine: 5
  fixedStdout: |
    zero
    0

- cause: overindented-header
  source: |
    def main():
        print("ok")

        if __name__ == "__main__":
        main()
  fixLine: 4
  fixedStdout: |
    ok

- cause: unclosed-bracket
  source: |
    parts = "a,b".replace(",", " ".split()
    print(parts)
  fixLine: 1
  fixedStdout: |
    ['a', 'b']

- cause: empty-braces
  source: |
    pets = {}
    pets.append({"name": "Rex"})
    print(pets)
  fixLine: 1
  fixedStdout: |
    [{'name': 'Rex'}]

- cause: file-already-read
  files:
    main.py: |
      with open("n.txt") as file:
          print(len(file.read()))
          lines = file.readlines()
      print(lines[0].strip())
    n.txt: |
      7
  fixLine: 3
  fixedStdout: |
    2
    7

- cause: header-row
  files:
    main.py: |
      with open("ages.csv") as file:
          for line in file:
              print(int(line.split(",")[1]))
    ages.csv: |
      name,age
      Al,3
  fixLine: 2
  fixedStdout: |
    3

- cause: file-not-writable
  files:
    main.py: |
      with open("diary.txt") as file:
          file.write("two\n")
      print(open("diary.txt").read().split())
    diary.txt: |
      one
  fixLine: 1
  fixedStdout: |
    ['one', 'two']

- cause: in-place-result
  source: |
    squares = []
    for n in [1, 2]:
        squares = squares.append(n * n)
    print(squares)
  expectedSubstrings:
    - "gives back None"
  fixLine: 3
  fixedStdout: |
    [1, 4]
