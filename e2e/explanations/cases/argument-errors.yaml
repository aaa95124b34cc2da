- cause: misspelled-init
  source: |
    class A:
        def _init_(self, x):
            self.x = x
    print(A(1).x)
  fixLine: 2
  fixedStdout: |
    1

- cause: missing-init
  source: |
    class A:
        pass
    A(1)
  fixLine: 1

- cause: missing-self-parameter
  source: |
    class A:
        def bark():
            print("woof")
    A().bark()
  fixLine: 2
  fixedStdout: |
    woof

- cause: self-passed
  source: |
    class A:
        def a(self):
            self.b(self, 1)
        def b(self, n):
            print(n)
    A().a()
  fixLine: 3
  fixedStdout: |
    1

- cause: argument-given-twice
  source: |
    def f(a, b):
        pass
    f(1, a=2)
  fixLine: 3

- cause: too-many-arguments
  source: |
    def greet():
        print(name)
    greet("Bo")
  fixLine: 1
  fixedStdout: |
    Bo

- cause: too-many-arguments
  source: |
    def f(a):
        print(a)
    f(1, 2)
  fixLine: 3

- cause: class-not-instantiated
  source: |
    class A:
        def bark(self):
            print("woof")
    a = A
    a.bark()
  fixLine: 4
  fixedStdout: |
    woof

- cause: base-init-without-self
  source: |
    class A:
        def __init__(self, x):
            print(x)
    class B(A):
        def __init__(self):
            A.__init__(1)
    B()
  fixLine: 6
  fixedStdout: |
    1

- cause: missing-arguments
  source: |
    def f(a, b):
        pass
    f(1)
  fixLine: 3

- cause: missing-arguments
  source: |
    def greet(name):
        print(name)
    name = "Bo"
    greet()
  fixLine: 4
  fixedStdout: |
    Bo

- cause: unknown-keyword-argument
  source: |
    print(sorted([1, 2], reversed=True))
  fixLine: 1
  fixedStdout: |
    [2, 1]

- cause: several-prompt-arguments
  source: |
    n = 1
    print(input("Number", n, "? "))
  stdin:
    - a
  fixLine: 2
  fixedStdout: |
    a

- cause: several-items-as-arguments
  source: |
    xs = []
    xs.append(1, 2)
    print(xs)
  fixLine: 2
  fixedStdout: |
    [1, 2]

- cause: random-with-limits
  source: |
    import random
    print(random.random(1, 1))
  fixLine: 2
  fixedStdout: |
    1

- cause: insert-without-position
  source: |
    xs = []
    xs.insert(1)
    print(xs)
  fixLine: 2
  fixedStdout: |
    [1]

- cause: wrong-argument-count
  source: |
    print("a".replace("a"))
  fixLine: 1

- cause: range-of-sequence
  source: |
    xs = ["a"]
    for i in range(xs):
        print(xs[i])
  fixLine: 2
  fixedStdout: |
    a

- cause: pop-by-value
  source: |
    xs = ["a"]
    xs.pop("a")
    print(xs)
  fixLine: 2
  fixedStdout: |
    []

- cause: insert-argument-order
  source: |
    xs = []
    xs.insert("a", 0)
    print(xs)
  fixLine: 2
  fixedStdout: |
    ['a']

- cause: join-non-text
  source: |
    print("-".join([1, 2]))
  fixLine: 1
  fixedStdout: |
    1-2

- cause: misplaced-bracket
  source: |
    xs = [1]
    if len(xs == 1):
        print(1)
  fixLine: 2
  fixedStdout: |
    1

- cause: length-of-number
  source: |
    n = 123
    digits = len(n)
    print(digits)
  fixLine: 2
  fixedStdout: |
    3

- cause: length-of-object
  source: |
    print(len(map(int, "12")))
  fixLine: 1
  fixedStdout: |
    2

- cause: list-conversion
  source: |
    a, b = int("1 2".split())
    print(a + b)
  fixLine: 1
  fixedStdout: |
    3

- cause: argument-not-text
  source: |
    with open("a.txt", "w") as f:
        print(f.write(12))
  fixLine: 2
  fixedStdout: |
    2

- cause: number-in-text
  source: |
    print(1 in "123")
  fixLine: 1
  fixedStdout: |
    True

- cause: str-method-result
  source: |
    class A:
        def __str__(self):
            print("an A")
    print(A())
  fixLine: 3
  fixedStdout: |
    an A

- cause: raised-text
  source: |
    try:
        raise "no"
    except ValueError:
        print(1)
  fixLine: 2
  fixedStdout: |
    1
