- cause: decimal-text-to-int
  source: |
    print(int(input()))
  stdin:
    - "2.5"
  fixLine: 1
  fixedStdout: |
    2.5

- cause: int-inside-input
  source: |
    age = input(int("Age? "))
    print(age + 1)
  stdin:
    - "4"
  fixLine: 1
  fixedStdout: |
    5

- cause: quoted-variable
  source: |
    age = "4"
    print(int("age"))
  fixLine: 2
  fixedStdout: |
    4

- cause: missing-input-call
  source: |
    age = int("Age? ")
    print(age)
  stdin:
    - "4"
  fixLine: 1
  fixedStdout: |
    4

- cause: empty-text-to-number
  source: |
    int("")
  fixLine: 1

- cause: several-numbers-in-text
  source: |
    int("1 2")
  fixLine: 1

- cause: symbol-in-number-text
  source: |
    price = "$2.50"
    print(float(price))
  fixLine: 2
  fixedStdout: |
    2.5

- cause: words-to-number
  source: |
    age = int(input())
  stdin:
    - ten
  fixLine: 1

- cause: needless-conversion
  source: |
    name = int(input())
    print("Hi " + name)
  stdin:
    - Bo
  fixLine: 1
  fixedStdout: |
    Hi Bo

- cause: unpack-without-split
  source: |
    a, b = input()
    print(b)
  stdin:
    - 10 20
  fixLine: 1
  fixedStdout: |
    20

- cause: split-part-count
  source: |
    line = "a,b"
    x, y = line.split()
    print(y)
  fixLine: 2
  fixedStdout: |
    b

- cause: unpack-count
  source: |
    a, b = 1, 2, 3
  fixLine: 1

- cause: misspelled-item
  source: |
    xs = ["cat"]
    xs.remove("Cat")
    print(xs)
  fixLine: 2
  fixedStdout: |
    []

- cause: remove-by-position
  source: |
    xs = ["cat"]
    xs.remove(0)
    print(xs)
  fixLine: 2
  fixedStdout: |
    []

- cause: item-not-found
  source: |
    xs = [1]
    xs.index(2)
  fixLine: 2

- cause: input-not-converted
  source: |
    price = input()
    print(f"{price:.2f}")
  stdin:
    - "2"
  fixLine: 1
  fixedStdout: |
    2.00

- cause: integer-format-on-decimal
  source: |
    print(f"{2.0:d}")
  fixLine: 1
  fixedStdout: |
    2

- cause: invalid-format
  source: |
    print(f"{2.0:2.f}")
  fixLine: 1
  fixedStdout: |
    2.00

- cause: math-domain
  source: |
    import math
    math.sqrt(-1)
  fixLine: 2

- cause: empty-sequence
  source: |
    xs = []
    max(xs)
  fixLine: 2

- cause: reversed-random-limits
  source: |
    import random
    print(random.randint(6, 1) < 7)
  fixLine: 2
  fixedStdout: |
    True

- cause: empty-separator
  source: |
    print("ab".split(""))
  fixLine: 1
  fixedStdout: |
    ['a', 'b']

- cause: zero-step
  source: |
    range(1, 5, 0)
  fixLine: 1

- cause: sample-too-large
  source: |
    import random
    random.sample([1], 2)
  fixLine: 2

- cause: date-format
  source: |
    from datetime import datetime
    datetime.strptime("1/2", "%Y")
  fixLine: 2

- cause: invalid-date
  source: |
    from datetime import date
    date(2020, 13, 1)
  fixLine: 2

- cause: invalid-json
  source: |
    import json
    json.loads("")
  fixLine: 2

- cause: divisor-from-range
  source: |
    for i in range(3):
        print(2 // i)
  fixLine: 1
  fixedStdout: |
    2
    1

- cause: average-of-empty
  source: |
    xs = []
    print(sum(xs) / len(xs))
  fixLine: 2

- cause: typed-zero-divisor
  source: |
    n = int(input())
    print(1 / n)
  stdin:
    - "0"
  fixLine: 2

- cause: counter-still-zero
  source: |
    count = 0
    print(1 / count)
  fixLine: 2

- cause: zero-divisor
  source: |
    a = 1
    print(1 % (a - 1))
  fixLine: 2
