- cause: import-with-extension
  files:
    main.py: |
      import tools.py
      print(tools.x)
    tools.py: |
      x = 1
  fixLine: 1
  fixedStdout: |
    1

- cause: member-imported-as-module
  source: |
    import math.sqrt
    print(sqrt(4))
  fixLine: 1
  fixedStdout: |
    2.0

- cause: unavailable-module
  source: |
    import tkinter
  fixLine: 1

- cause: misspelled-module
  source: |
    import maths
    print(maths.floor(1.5))
  fixLine: 1
  fixedStdout: |
    1

- cause: third-party-module
  source: |
    import numpy as np
  fixLine: 1

- cause: circular-import
  files:
    main.py: |
      import a
    a.py: |
      from b import y
      x = 1
    b.py: |
      from a import x
      y = 1
  fixLine: 1

- cause: misspelled-import
  source: |
    from random import randInt
    print(randInt(1, 1))
  fixLine: 1
  fixedStdout: |
    1

- cause: unknown-import
  source: |
    from math import randint
  fixLine: 1

- cause: relative-import
  files:
    main.py: |
      from .tools import x
      print(x)
    tools.py: |
      x = 1
  fixLine: 1
  fixedStdout: |
    1

- cause: missing-colon
  files:
    main.py: |
      import tools
    tools.py: |
      if True
          print(1)
  fixLine: 1
  fixedStdout: |
    1

- cause: misspelled-file-name
  source: |
    open("notes.txt", "w").close()
    print(len(open("note.txt").read()))
  fixLine: 2
  fixedStdout: |
    0

- cause: file-opened-for-reading
  source: |
    with open("a.txt") as f:
        print(f.write("a"))
  fixLine: 1
  fixedStdout: |
    1

- cause: missing-file
  source: |
    open("scores.txt")
  fixLine: 1

- cause: file-not-writable
  source: |
    open("a.txt", "w").close()
    f = open("a.txt")
    f.write("a")
  fixLine: 2

- cause: file-not-readable
  source: |
    with open("a.txt", "w") as f:
        f.write("a")
    with open("a.txt", "w") as f:
        print(f.read())
  fixLine: 3
  fixedStdout: |
    a

- cause: closed-file
  source: |
    f = open("a.txt", "w")
    f.close()
    f.write("a")
  fixLine: 3

- cause: file-used-after-with
  source: |
    with open("a.txt", "w") as f:
        f.write("a")
    print(f.write("b"))
  fixLine: 3
  fixedStdout: |
    1

- cause: invalid-file-mode
  source: |
    print(open("a.txt", "write").write("a"))
  fixLine: 1
  fixedStdout: |
    1

- cause: recursive-property
  source: |
    class A:
        def __init__(self):
            self.x = 1
        @property
        def x(self):
            return self.x
        @x.setter
        def x(self, value):
            self.x = value
    print(A().x)
  fixLine: 9
  fixedStdout: |
    1

- cause: recursion-without-progress
  source: |
    def f(n):
        if n == 0:
            return 1
        return n * f(n)
    print(f(3))
  fixLine: 4
  fixedStdout: |
    6

- cause: recursion-wrong-direction
  source: |
    def f(n):
        if n == 0:
            return 1
        return n * f(n + 1)
    print(f(3))
  fixLine: 4
  fixedStdout: |
    6

- cause: base-case-skipped
  source: |
    def f(n):
        if n == 0:
            return 0
        return f(n - 2)
    f(3)
  fixLine: 2

- cause: base-case-not-reached
  source: |
    def f(n):
        if n <= 0:
            return 0
        return f(n - 1)
    f(5000)
  fixLine: 4

- cause: mutual-recursion
  source: |
    def a():
        b()
    def b():
        a()
    a()
  fixLine: 2

- cause: missing-base-case
  source: |
    def f(n):
        return n * f(n - 1)
    f(3)
  fixLine: 2

- cause: raised-by-program
  source: |
    def f():
        raise KeyError("totl")
    f()
  fixLine: 2

- cause: extra-input-call
  source: |
    input()
  fixLine: 1

- cause: input-loop-past-end
  source: |
    while True:
        input()
  stdin:
    - a
  fixLine: 2

- cause: failed-assertion
  source: |
    n = 1
    assert n == 2
  fixLine: 2

- cause: changed-during-loop
  source: |
    ages = {"a": 1, "b": 2}
    for k in ages:
        del ages[k]
    print(ages)
  fixLine: 2
  fixedStdout: |
    {}

- cause: exhausted-iterator
  source: |
    next(iter([]))
  fixLine: 1

- cause: decimal-overflow
  source: |
    print(2.0 ** 10000)
  fixLine: 1

- cause: null
  source: |
    b"\xff".decode()
  fixLine: 1

- cause: null
  source: |
    eval("1 +")
  fixLine: 1

- cause: null
  source: |
    x = = = 1
  fixLine: 1
