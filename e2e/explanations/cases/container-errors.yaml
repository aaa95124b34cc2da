- cause: division-gives-decimal
  source: |
    xs = [1, 2]
    mid = len(xs) / 2
    print(xs[mid])
  fixLine: 2
  fixedStdout: |
    2

- cause: decimal-as-integer
  source: |
    n = float(input())
    print(list(range(n)))
  stdin:
    - "2"
  fixLine: 1
  fixedStdout: |
    [0, 1]

- cause: item-as-index
  source: |
    xs = ["a"]
    for x in xs:
        print(xs[x])
  fixLine: 3
  fixedStdout: |
    a

- cause: item-as-index
  source: |
    xs = [5]
    for i in xs:
        xs[i] = xs[i] * 2
    print(xs)
  fixLine: 2
  fixedStdout: |
    [10]

- cause: comma-in-index
  source: |
    grid = [[1, 2]]
    print(grid[0, 1])
  fixLine: 2
  fixedStdout: |
    2

- cause: key-instead-of-value
  source: |
    people = {"a": {"age": 1}}
    for p in people:
        print(p["age"])
  fixLine: 3
  fixedStdout: |
    1

- cause: key-on-sequence
  source: |
    people = [{"age": 1}]
    print(people["age"])
  fixLine: 2

- cause: loop-over-number
  source: |
    xs = [7]
    for i in len(xs):
        print(i)
  fixLine: 2
  fixedStdout: |
    0

- cause: loop-over-single-value
  source: |
    class A:
        pass
    for x in A():
        pass
  fixLine: 3

- cause: extend-with-item
  source: |
    xs = []
    xs += 1
    print(xs)
  fixLine: 2
  fixedStdout: |
    [1]

- cause: in-single-value
  source: |
    n = 12
    print(1 in n)
  fixLine: 2

- cause: single-value-argument
  source: |
    print(sum(1, 2))
  fixLine: 1
  fixedStdout: |
    3

- cause: index-on-iterator
  source: |
    print({"a": 1}.keys()[0])
  fixLine: 1
  fixedStdout: |
    a

- cause: index-on-set
  source: |
    xs = {1, 2}
    print(xs[0])
  fixLine: 1
  fixedStdout: |
    1

- cause: index-on-number
  source: |
    n = 12
    print(n[0])
  fixLine: 2

- cause: index-on-object
  source: |
    class A:
        def __init__(self):
            self.x = 1
    print(A()["x"])
  fixLine: 4
  fixedStdout: |
    1

- cause: tuple-item-assignment
  source: |
    xs = (1, 2)
    xs[0] = 3
    print(xs)
  fixLine: 1
  fixedStdout: |
    [3, 2]

- cause: string-item-assignment
  source: |
    word = "cat"
    word[0] = "b"
    print(word)
  fixLine: 2
  fixedStdout: |
    bat

- cause: unhashable-key
  source: |
    seen = {}
    seen[[1, 2]] = 3
    print(seen)
  fixLine: 2
  fixedStdout: |
    {(1, 2): 3}

- cause: unpack-single-value
  source: |
    a, b = 0
  fixLine: 1

- cause: loop-without-items
  source: |
    ages = {"Ana": 1}
    for k, v in ages:
        print(k, v)
  fixLine: 2
  fixedStdout: |
    Ana 1

- cause: loop-unpacking
  source: |
    pets = ["cat"]
    for i, pet in pets:
        print(i, pet)
  fixLine: 2
  fixedStdout: |
    0 cat

- cause: index-equals-length
  source: |
    xs = [1, 2]
    print(xs[2])
  fixLine: 2
  fixedStdout: |
    2

- cause: index-out-of-range
  source: |
    print("ab"[5])
  fixLine: 1

- cause: index-of-empty
  source: |
    xs = []
    print(xs[0])
  fixLine: 2

- cause: assignment-past-end
  source: |
    xs = []
    for i in range(2):
        xs[i] = i
    print(xs)
  fixLine: 3
  fixedStdout: |
    [0, 1]

- cause: range-past-end
  source: |
    xs = [1, 2]
    for i in range(len(xs) + 1):
        print(xs[i])
  fixLine: 2
  fixedStdout: |
    1
    2

- cause: counting-from-one
  source: |
    xs = [1, 2]
    for i in range(1, len(xs) + 1):
        print(i, xs[i])
  fixLine: 3
  fixedStdout: |
    1 1
    2 2

- cause: range-starts-past-end
  source: |
    xs = [1, 2]
    for i in range(len(xs), -1, -1):
        print(xs[i])
  fixLine: 2
  fixedStdout: |
    2
    1

- cause: neighbour-past-end
  source: |
    xs = [1, 2]
    for i in range(len(xs)):
        print(xs[i + 1] - xs[i])
  fixLine: 2
  fixedStdout: |
    1

- cause: lists-of-different-length
  source: |
    a = [1, 2]
    b = [1]
    for i in range(len(a)):
        print(b[i])
  fixLine: 4

- cause: list-shrinks-in-loop
  source: |
    a = [1, 2]
    for i in range(len(a)):
        if a[i]:
            a.pop(i)
  fixLine: 2

- cause: while-past-end
  source: |
    xs = [1]
    i = 0
    while i <= len(xs):
        print(xs[i])
        i += 1
  fixLine: 3
  fixedStdout: |
    1

- cause: length-as-index
  source: |
    word = "ab"
    print(word[len(word)])
  fixLine: 2
  fixedStdout: |
    b

- cause: randint-past-end
  source: |
    import random
    xs = [7]
    print(xs[random.randint(1, len(xs))])
  fixLine: 3
  fixedStdout: |
    7

- cause: typed-index
  source: |
    xs = ["a", "b"]
    n = int(input())
    print(xs[n])
  stdin:
    - "2"
  fixLine: 3
  fixedStdout: |
    b

- cause: too-few-format-values
  source: |
    print("{} {}".format(1))
  fixLine: 1

- cause: take-from-empty
  source: |
    xs = []
    xs.pop()
  fixLine: 2

- cause: pop-out-of-range
  source: |
    xs = [5]
    xs.pop(5)
  fixLine: 2

- cause: misspelled-key
  source: |
    pet = {"name": "Rex"}
    print(f"{pet['Name']}")
  fixLine: 2
  fixedStdout: |
    Rex

- cause: key-needs-normalising
  source: |
    ages = {"bo": 1}
    print(ages[input()])
  stdin:
    - Bo
  fixLine: 2
  fixedStdout: |
    1

- cause: key-needs-normalising
  source: |
    ages = {"bo": 1}
    name = input()
    print(ages[name])
  stdin:
    - Bo
  fixLine: 3
  fixedStdout: |
    1

- cause: update-of-new-key
  source: |
    counts = {}
    for c in "aa":
        counts[c] += 1
    print(counts)
  fixLine: 3
  fixedStdout: |
    {'a': 2}

- cause: append-to-new-key
  source: |
    groups = {}
    groups["a"].append(1)
    print(groups)
  fixLine: 2
  fixedStdout: |
    {'a': [1]}

- cause: number-key-for-text
  source: |
    menu = {"1": "tea"}
    print(menu[1])
  fixLine: 2
  fixedStdout: |
    tea

- cause: position-on-dictionary
  source: |
    ages = {"a": 1}
    print(ages[0])
  fixLine: 2

- cause: quoted-variable
  source: |
    ages = {"bo": 1}
    for name in ages:
        print(ages["name"])
  fixLine: 3
  fixedStdout: |
    1

- cause: missing-key
  source: |
    ages = {"bo": 1}
    print(ages["zara"])
  fixLine: 2

- cause: format-name-missing
  source: |
    name = "Bo"
    print("Hi {name}".format(name))
  fixLine: 2
  fixedStdout: |
    Hi Bo
