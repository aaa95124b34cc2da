- cause: missing-opening-quote
  source: |
    print("Age", input(Your age: "))
  stdin:
    - "4"
  fixLine: 1
  fixedStdout: |
    Age 4

- cause: missing-opening-quote
  source: |
    name = "Bo"
    print(Hello, " + name)
  fixLine: 2
  fixedStdout: |
    Hello, Bo

- cause: missing-closing-quote
  source: |
    key = "D"
    floor = 1
    if key == "D and floor > 0:
        print("down")
  fixLine: 3
  fixedStdout: |
    down

- cause: missing-opening-bracket
  source: |
    total = 1
    printtotal)
  fixLine: 2
  fixedStdout: |
    1

- cause: unclosed-bracket
  source: |
    with open("a.txt", "w" as file:
        print(file.write("a"))
  fixLine: 1
  fixedStdout: |
    1

- cause: unquoted-text
  source: |
    print(input(Your name: ).strip())
  stdin:
    - Bo
  fixLine: 1
  fixedStdout: |
    Bo

- cause: missing-comma
  source: |
    for a b in [(1, 2)]:
        print(a, b)
  fixLine: 1
  fixedStdout: |
    1 2

- cause: missing-comma
  source: |
    days = ["Mon", "Tue" "Wed"]
    print(days[2])
  fixLine: 1
  fixedStdout: |
    Wed

- cause: assignment-in-condition
  source: |
    def same(a, b):
        return a = b
    print(same(1, 1))
  fixLine: 2
  fixedStdout: |
    True

- cause: assignment-in-condition
  source: |
    n = 4
    is_even = n % 2 = 0
    print(is_even)
  fixLine: 2
  fixedStdout: |
    True

- cause: plus-before-option
  source: |
    print("*" + end="!")
    print()
  fixLine: 1
  fixedStdout: |
    *!

- cause: empty-block
  source: |
    def later():
        # to do

    print("hi")
  fixLine: 1

- cause: misspelled-name
  source: |
    beest = 0
    for n in [1]:
        if n > best:
            best = n
    print(best)
  fixLine: 1
  fixedStdout: |
    1

- cause: missing-start-value
  source: |
    for c in "aa":
        counts[c] = counts.get(c, 0) + 1
    print(counts)
  fixLine: 1
  fixedStdout: |
    {'a': 2}

- cause: missing-start-value
  source: |
    for n in [1]:
        if n > best:
            best = n
  fixLine: 1

- cause: missing-member-import
  source: |
    print(sqrt(4), floor(pi))
  fixLine: 1
  fixedStdout: |
    2.0 3

- cause: text-not-converted
  source: |
    parts = "Bo,4".split(",")
    age = parts[1]
    print(age + 1, age * 2)
  fixLine: 2
  fixedStdout: |
    5 8

- cause: type-not-called
  source: |
    class A:
        def __init__(self, x):
            print(x)
    class B(A):
        def __init__(self):
            super.__init__(1)
    B()
  fixLine: 6
  fixedStdout: |
    1

- cause: call-inside-definition
  source: |
    def greet(name):
        print(name)
        greet("Ana")
    greet("Bo")
  fixLine: 3
  fixedStdout: |
    Ana
    Bo

- cause: input-not-converted
  source: |
    year = input()
    age = 2025 - year
    print("You are " + age)
  stdin:
    - "2000"
  fixLine: 1
  fixedStdout: |
    You are 25

- cause: text-plus-value
  source: |
    n = input()
    i = 2
    print(n + " x " + i + " = " + n * i)
  stdin:
    - "3"
  fixLine: 3
  fixedStdout: |
    3 x 2 = 6

- cause: list-instead-of-item
  source: |
    pupils = [{"name": "A"}]
    for pupil in pupils:
        print(pupils["name"])
  fixLine: 3
  fixedStdout: |
    A

- cause: key-instead-of-value
  source: |
    scores = {"A": 3}
    total = 0
    for name in scores:
        total += name
    print(total)
  fixLine: 4
  fixedStdout: |
    3

- cause: loop-without-items
  source: |
    for name, score in {"A": 3}.values():
        print(name, score)
  fixLine: 1
  fixedStdout: |
    A 3

- cause: loop-over-digits
  source: |
    for digit in 12:
        print(digit)
  fixLine: 1
  fixedStdout: |
    1
    2

- cause: several-items-as-arguments
  source: |
    def mean(xs):
        return sum(xs) / len(xs)
    print(mean(1, 3))
  fixLine: 3
  fixedStdout: |
    2.0

- cause: tuple-as-arguments
  source: |
    def area(w, h):
        return w * h
    size = (2, 3)
    print(area(size))
  fixLine: 4
  fixedStdout: |
    6

- cause: shadowed-builtin
  source: |
    list = [1]
    print(list, list("a"))
  fixLine: 1
  fixedStdout: |
    [1] ['a']

- cause: misspelled-name
  source: |
    try:
        int("a")
    except ValueEror:
        print("bad")
  fixLine: 3
  fixedStdout: |
    bad

- cause: renamed-variable
  source: |
    answer = 1 + 2
    print(result)
  fixLine: 2
  fixedStdout: |
    3

- cause: main-guard
  source: |
    if _name_ == "_main_":
        print(1)
  fixLine: 1
  fixedStdout: |
    1

- cause: function-imported-as-module
  source: |
    from random import random
    print(random.randint(1, 1))
  fixLine: 1
  fixedStdout: |
    1

- cause: dot-instead-of-call
  source: |
    names = ["a"]
    print(len.names)
  fixLine: 2
  fixedStdout: |
    1

- cause: comma-in-number
  source: |
    salary = 50,500
    print(salary * 0.5)
  fixLine: 1
  fixedStdout: |
    25250.0

- cause: increment-before-use
  source: |
    xs = [1, 2]
    i = 0
    while i < len(xs):
        i += 1
        print(xs[i])
  fixLine: 4
  fixedStdout: |
    1
    2

- cause: missing-start-value
  source: |
    def add():
        global total
        total += 1
    add()
    add()
    print(total)
  fixLine: 1
  fixedStdout: |
    2

- cause: missing-return
  source: |
    def limits(xs):
        low = min(xs)
        high = max(xs)
    a, b = limits([1, 2])
    print(a, b)
  fixLine: 3
  fixedStdout: |
    1 2

- cause: missing-return
  source: |
    def grade(n):
        if n > 5:
            print("A")
        else:
            print("B")
    print("Grade " + grade(3))
  fixLine: 3
  fixedStdout: |
    Grade B

- cause: append-to-number
  source: |
    scores = 0
    scores.append(1)
    print(scores)
  fixLine: 1
  fixedStdout: |
    [1]

- cause: json-load-on-text
  source: |
    import json
    print(json.load("[1]"))
  fixLine: 2
  fixedStdout: |
    [1]

- cause: file-not-opened
  source: |
    name = "a.txt"
    name.read()
  fixLine: 2

- cause: missing-indent
  source: |
    def greet():
    print("a")
    print("b")

    greet()
  fixLine: 2
  fixedStdout: |
    a
    b

- cause: missing-indent
  source: |
    class A:
    def __init__(self):
        self.x = 1

    def show(self):
        print(self.x)
    A().show()
  fixLine: 2
  fixedStdout: |
    1

- cause: set-instead-of-dictionary
  source: |
    ages = {"a", 1}
    print(ages["a"])
  fixLine: 1

- cause: unavailable-feature
  source: |
    import threading
    threading.Thread(target=print).start()
  fixLine: 2
