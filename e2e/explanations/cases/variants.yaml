- cause: missing-closing-quote
  source: |
    print("Gap:, abs(1 - 3))
  fixLine: 1
  fixedStdout: |
    Gap: 2

- cause: missing-opening-quote
  source: |
    score = 1
    print(score, of 4")
  fixLine: 2
  fixedStdout: |
    1 of 4

- cause: missing-opening-quote
  source: |
    letter = "a"
    if letter in aeiou":
        print(1)
  fixLine: 2
  fixedStdout: |
    1

- cause: line-left-function
  source: |
    def greet(name):
        print("Hi")
    print(name)

    greet("Bo")
  fixLine: 3
  fixedStdout: |
    Hi
    Bo

- cause: missing-closing-quote
  source: |
    print("Name? )
    print(len("a ))
  fixLine: 1
  fixedStdout: |
    Name? 
    2

- cause: unclosed-bracket
  source: |
    f = 212
    c = (f - 32 * 5 / 9
    print(c)
  fixLine: 2
  fixedStdout: |
    100.0

- cause: unclosed-bracket
  source: |
    grid = [
        [1, 2,
        [3, 4],
    ]
    print(grid)
  fixLine: 2
  fixedStdout: |
    [[1, 2], [3, 4]]

- cause: index-braces
  source: |
    ages = {"a": 1}
    print(ages{"a"})
  fixLine: 2
  fixedStdout: |
    1

- cause: missing-indent
  source: |
    if False:
    print(1)
    print(2)

    print(3)
  fixLine: 2
  fixedStdout: |
    3

- cause: unclosed-triple-quotes
  source: |
    def area(r):
        '''Area of a square
        return r * r
    print(area(2))
  fixLine: 2
  fixedStdout: |
    4

- cause: unclosed-triple-quotes
  source: |
    menu = """1. Add
    2. Quit
    print(menu.strip())
  fixLine: 2
  fixedStdout: |
    1. Add
    2. Quit

- cause: missing-if
  source: |
    x = 5
    x > 3:
        print("big")
  fixLine: 2
  fixedStdout: |
    big

- cause: keyword-before-call
  source: |
    def greet(name):
        print(name)
    def greet("Bo")
  fixLine: 3
  fixedStdout: |
    Bo

- cause: leading-zero
  source: |
    phone = 07700
    print("Call " + phone)
  fixLine: 1
  fixedStdout: |
    Call 07700

- cause: spaces-in-number
  source: |
    big = 1 000 000
    print(big)
  fixLine: 1
  fixedStdout: |
    1000000

- cause: unit-in-number
  source: |
    weight = 70kg
    print(weight)
  fixLine: 1
  fixedStdout: |
    70

- cause: foreign-comment
  source: |
    count = 0 // tally
    print(count)
  fixLine: 1
  fixedStdout: |
    0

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

- cause: misspelled-name
  source: |
    total = 5
    print(totl)
    print(totl * 2)
  fixLine: 2
  fixedStdout: |
    5
    10

- cause: misspelled-name
  source: |
    try:
        1 / 0
    except ZeroDivisionError as error:
        print(erorr)
  fixLine: 4
  fixedStdout: |
    division by zero

- cause: mismatched-quotes
  source: |
    print("*' * 2)
  fixLine: 1
  fixedStdout: |
    **

- cause: missing-comma
  source: |
    last = 2
    print(list(range(1 last)))
  fixLine: 2
  fixedStdout: |
    [1]

- cause: missing-closing-quote
  source: |
    with open("a.txt", "w) as file:
        print(file.write("a"))
  fixLine: 1
  fixedStdout: |
    1

- cause: unquoted-text
  source: |
    total = 1
    print(The total is:, total)
  fixLine: 2
  fixedStdout: |
    The total is: 1

- cause: missing-quotes
  source: |
    city = london
    print("In " + city)
  fixLine: 1
  fixedStdout: |
    In london

- cause: missing-quotes
  source: |
    print(open(notes.txt, "w").write("a"))
  fixLine: 1
  fixedStdout: |
    1

- cause: assignment-past-end
  source: |
    fib = [0, 1]
    for i in range(2, 4):
        fib[i] = fib[i - 1] + fib[i - 2]
    print(fib)
  fixLine: 3
  fixedStdout: |
    [0, 1, 1, 2]

- cause: length-as-index
  source: |
    word = "ab"
    i = len(word)
    while i > 0:
        print(word[i])
        i -= 1
  fixLine: 4
  fixedStdout: |
    b
    a

- cause: too-few-split-parts
  source: |
    line = "Bo,3"
    parts = line.split(" ")
    print(parts[1])
  fixLine: 2
  fixedStdout: |
    3

- cause: conversion-before-word-check
  source: |
    total = 0
    while True:
        x = int(input())
        if x == "done":
            break
        total += x
    print(total)
  stdin:
    - "1"
    - "3"
    - done
  fixLine: 3
  fixedStdout: |
    4

- cause: text-plus-value
  source: |
    a = 3
    b = 1
    print("Gap " + a - b + " left")
    print("Gap " + b - a)
  fixLine: 3
  fixedStdout: |
    Gap 2 left
    Gap -2

- cause: converted-before-calculating
  source: |
    total = 6
    print("Mean " + str(total) / 3)
  fixLine: 2
  fixedStdout: |
    Mean 2.0

- cause: converted-before-calculating
  source: |
    print("Gap " + str(3) - str(1))
  fixLine: 1
  fixedStdout: |
    Gap 2

- cause: letter-plus-number
  source: |
    letter = "a"
    print(chr(letter + 1))
  fixLine: 2
  fixedStdout: |
    b

- cause: text-plus-object
  source: |
    class A:
        pass
    print("Hi " + A())
  fixLine: 3

- cause: method-as-function
  source: |
    class A:
        def show(self):
            print(1)
    a = A()
    show(a)
  fixLine: 5
  fixedStdout: |
    1

- cause: missing-class-prefix
  source: |
    class A:
        count = 0
        def __init__(self):
            count += 1
    A()
    print(A.count)
  fixLine: 4
  fixedStdout: |
    1

- cause: method-outside-class
  source: |
    class A:
        def __init__(self):
            self.x = 1
            def show(self):
                print(self.x)
    A().show()
  fixLine: 4
  fixedStdout: |
    1

- cause: parameter-used-outside
  source: |
    def greet(name):
        print(name)
    greet(name)
  fixLine: 3

- cause: missing-comma
  source: |
    grid = [[1, 2]
            [3, 4]]
    print(grid)
  fixLine: 1
  fixedStdout: |
    [[1, 2], [3, 4]]

- cause: list-instead-of-dictionary
  source: |
    prices = []
    prices["tea"] = 2
    print(prices)
  fixLine: 1
  fixedStdout: |
    {'tea': 2}

- cause: misspelled-key
  source: |
    person = {"first_name": "Bo"}
    print(person["name"])
  fixLine: 2
  fixedStdout: |
    Bo

- cause: function-as-method
  source: |
    print([2, 1].sorted())
  fixLine: 1
  fixedStdout: |
    [1, 2]

- cause: method-assigned
  source: |
    xs = []
    xs.append = 3
    print(xs)
  fixLine: 2
  fixedStdout: |
    [3]

- cause: sort-on-unordered
  source: |
    ages = {"a": 1}
    ages.sort()
  fixLine: 2

- cause: function-not-called
  source: |
    import datetime
    print(datetime.date.today.year > 1)
  fixLine: 2
  fixedStdout: |
    True

- cause: class-not-instantiated
  source: |
    import turtle
    pen = turtle.Turtle
    pen.forward(5)
    print(pen.xcor())
  fixLine: 2
  fixedStdout: |
    5.0

- cause: def-instead-of-class
  source: |
    def Dog:
        def bark(self):
            print(1)
    Dog().bark()
  fixLine: 1
  fixedStdout: |
    1

- cause: typed-loop-variable
  source: |
    for int i in range(1):
        print(i)
  fixLine: 1
  fixedStdout: |
    0

- cause: default-case
  source: |
    match 2:
        case 1:
            print(1)
        default:
            print(2)
  fixLine: 4
  fixedStdout: |
    2

- cause: walrus-assignment
  source: |
    x := 5
    print(x)
  fixLine: 1
  fixedStdout: |
    5

- cause: between-comparison
  source: |
    x = 3
    if x is between 1 and 5:
        print(1)
  fixLine: 2
  fixedStdout: |
    1

- cause: from-without-import
  source: |
    from math sqrt
    print(sqrt(4))
  fixLine: 1
  fixedStdout: |
    2.0

- cause: f-after-string
  source: |
    x = 1
    print("{x}"f)
  fixLine: 2
  fixedStdout: |
    1

- cause: python2-except
  source: |
    try:
        1 / 0
    except ZeroDivisionError, error:
        print(error)
  fixLine: 3
  fixedStdout: |
    division by zero

- cause: list-grows-in-loop
  source: |
    xs = [b""]
    for x in xs:
        xs.append(bytes(20_000_000))
    print(len(xs))
  fixLine: 2
  fixedStdout: |
    2

- cause: misspelled-name
  source: |
    def f():
        totl = 0
        total += 1
        return total
    print(f())
  fixLine: 2
  fixedStdout: |
    1
