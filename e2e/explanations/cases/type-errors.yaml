- cause: text-plus-value
  source: |
    a = 1
    b = 2.5
    print("é " + a + " and " + b)
    print(a + " left")
  fixLine: 3
  fixedStdout: |
    é 1 and 2.5
    1 left

- cause: text-plus-value
  source: |
    a = 1
    print("Sum " +
          a + 2)
  fixLine: 3
  fixedStdout: |
    Sum 3

- cause: text-plus-value
  source: |
    line = ""
    for n in range(3):
        line += n
    print(line)
  fixLine: 3
  fixedStdout: |
    012

- cause: text-plus-value
  files:
    main.py: |
      import tools
      tools.show([1])
    tools.py: |
      def show(xs):
      	print("All: " + xs)
  fixLine: 2
  fixedStdout: |
    All: [1]

- cause: text-added-to-number
  source: |
    total = 0
    total += "a" + "b"
  fixLine: 2

- cause: sum-inside-concatenation
  source: |
    age = input()
    print("Next " + age + 1)
  stdin:
    - "4"
  fixLine: 2
  fixedStdout: |
    Next 5

- cause: input-not-converted
  source: |
    age = input()
    print("Age " + age)
    print(age + 1)
  stdin:
    - "4"
  fixLine: 1
  fixedStdout: |
    Age 4
    5

- cause: input-not-converted
  source: |
    a = input()
    b = input()
    print((a + b) / 2)
  stdin:
    - "1"
    - "3"
  fixLine: 1
  fixedStdout: |
    2.0

- cause: input-not-converted
  source: |
    def is_adult(years):
        return years >= 18
    age = input().strip()
    print(is_adult(age))
  stdin:
    - "20"
  fixLine: 3
  fixedStdout: |
    True

- cause: input-not-converted
  source: |
    price = input()
    count = input()
    print(price * count)
  stdin:
    - "2.5"
    - "2"
  fixLine: 1
  fixedStdout: |
    5.0

- cause: input-not-converted
  source: |
    n = input()
    for i in range(1, n + 1):
        print(i)
  stdin:
    - "2"
  fixLine: 1
  fixedStdout: |
    1
    2

- cause: input-not-converted
  source: |
    n = input()
    if n.isdigit():
        print(n % 2, n - 1)
  stdin:
    - "3"
  fixLine: 3
  fixedStdout: |
    1 2

- cause: input-not-converted
  source: |
    import math
    n = input()
    print(math.sqrt(n))
  stdin:
    - "4"
  fixLine: 2
  fixedStdout: |
    2.0

- cause: input-not-converted
  source: |
    xs = ["a", "b"]
    i = input()
    print(xs[i])
  stdin:
    - "1"
  fixLine: 2
  fixedStdout: |
    b

- cause: number-in-quotes
  source: |
    age = "4"
    print(age - 1)
  fixLine: 1
  fixedStdout: |
    3

- cause: text-not-converted
  source: |
    total = 0
    for part in "1,2".split(","):
        total += part
    print(total)
  fixLine: 3
  fixedStdout: |
    3

- cause: words-as-number
  source: |
    name = "Bo"
    print(name - 1)
  fixLine: 2

- cause: text-items-not-converted
  source: |
    xs = input().split()
    print(sum(xs))
  stdin:
    - 1 2
  fixLine: 1
  fixedStdout: |
    3

- cause: text-items-not-converted
  source: |
    xs = []
    for i in range(2):
        x = input()
        xs.append(x)
    print(sum(xs))
  stdin:
    - "1"
    - "2"
  fixLine: 3
  fixedStdout: |
    3

- cause: sum-of-keys
  source: |
    ages = {"a": 1}
    print(sum(ages))
  fixLine: 2
  fixedStdout: |
    1

- cause: unorderable-items
  source: |
    print(sorted([1, "a"]))
  fixLine: 1

- cause: percent-format
  source: |
    print("%s and %s" % "a")
  fixLine: 1

- cause: caret-as-power
  source: |
    print(1.5 ^ 2)
  fixLine: 1
  fixedStdout: |
    2.25

- cause: bitwise-as-logic
  source: |
    a = "x"
    print(a == "x" & a != "y")
  fixLine: 2
  fixedStdout: |
    True

- cause: comma-and-plus
  source: |
    print("a", + "b")
  fixLine: 1
  fixedStdout: |
    a b

- cause: division-gives-decimal
  source: |
    print("*" * (4 / 2))
  fixLine: 1
  fixedStdout: |
    **

- cause: list-instead-of-item
  source: |
    xs = [1, 2]
    total = 0
    for x in xs:
        total += xs
    print(total)
  fixLine: 4
  fixedStdout: |
    3

- cause: list-plus-item
  source: |
    xs = [1]
    xs = xs + 2
    print(xs)
  fixLine: 2
  fixedStdout: |
    [1, 2]

- cause: list-as-number
  source: |
    xs = [1, 3]
    print(xs / len(xs))
  fixLine: 2
  fixedStdout: |
    2.0

- cause: comma-in-number
  source: |
    price = 2,50
    print(price + 1)
  fixLine: 1
  fixedStdout: |
    3.5

- cause: operand-mismatch
  source: |
    ages = {"a": 1}
    print(ages + 1)
  fixLine: 2

- cause: in-place-result
  source: |
    xs = [2, 1]
    xs = xs.sort()
    print(xs[0])
  fixLine: 2
  fixedStdout: |
    1

- cause: in-place-result
  source: |
    xs = [2, 1]
    for x in xs.sort(reverse=True):
        print(x)
  fixLine: 2
  fixedStdout: |
    2
    1

- cause: missing-return
  source: |
    def add(a, b):
        total = a + b
    print(add(1, 2) + 1)
  fixLine: 2
  fixedStdout: |
    4

- cause: missing-return
  source: |
    def add(a, b):
        print(a + b)
    x = add(1, 2)
    print(x * 2)
  fixLine: 2
  fixedStdout: |
    6

- cause: missing-return
  source: |
    def evens(xs):
        found = []
        for x in xs:
            found.append(x)

    # use
    print(len(evens([2])))
  fixLine: 4
  fixedStdout: |
    1

- cause: partial-return
  source: |
    def f(n):
        if n == 0:
            return 1
        n * f(n - 1)
    print(f(3))
  fixLine: 4
  fixedStdout: |
    6

- cause: print-closed-early
  source: |
    print("a") + "b"
  fixLine: 1
  fixedStdout: |
    ab

- cause: print-result
  source: |
    name = print("Name? ")
    print("Hi " + name)
  stdin:
    - Bo
  fixLine: 1
  fixedStdout: |
    Hi Bo

- cause: nothing-found
  source: |
    age = {}.get("a")
    print(age + 1)
  fixLine: 2

- cause: none-value
  source: |
    best = None
    print(best > 1)
  fixLine: 2

- cause: square-bracket-call
  source: |
    xs = []
    xs.append[1]
    print(xs)
  fixLine: 2
  fixedStdout: |
    [1]

- cause: function-not-called
  source: |
    name = "BO".lower
    print("Hi " + name)
  fixLine: 1
  fixedStdout: |
    Hi bo

- cause: function-not-called
  source: |
    ages = {"a": 1}
    for k, v in ages.items:
        print(k, v)
  fixLine: 2
  fixedStdout: |
    a 1

- cause: builtin-as-variable
  source: |
    for n in [1]:
        sum += n
  fixLine: 2

- cause: shadowed-builtin
  source: |
    sum = 1
    print(sum, sum([1, 2]))
  fixLine: 1
  fixedStdout: |
    1 3

- cause: shadowed-function
  source: |
    def area(w):
        return w * w
    area = area(2)
    print(area, area(3))
  fixLine: 3
  fixedStdout: |
    4 9

- cause: print-assigned
  source: |
    print = ("a")
    print("b")
  fixLine: 1
  fixedStdout: |
    a
    b

- cause: module-called
  source: |
    import random
    print(random(1, 1))
  fixLine: 2
  fixedStdout: |
    1

- cause: missing-comma
  source: |
    print([(1, 2) (3, 4)])
  fixLine: 1
  fixedStdout: |
    [(1, 2), (3, 4)]

- cause: attribute-hides-method
  source: |
    class A:
        def __init__(self):
            self.size = 1
        def size(self):
            return 1
    A().size()
  fixLine: 4

- cause: value-called
  source: |
    import math
    print(round(math.pi()))
  fixLine: 2
  fixedStdout: |
    3

- cause: missing-multiplication
  source: |
    print(2(1 + 2))
  fixLine: 1
  fixedStdout: |
    6

- cause: round-bracket-index
  source: |
    xs = [1, 2]
    print(xs(0), xs(1))
  fixLine: 2
  fixedStdout: |
    1 2
