- cause: missing-colon
  source: |
    def f(x)  # doubles
        return x * 2
    print(f(2))
  fixLine: 1
  fixedStdout: |
    4

- cause: missing-colon
  source: |
    if (1 < 2 and
            2 < 3)
        print("yes")
    else
        print("no")
  fixLine: 2
  fixedStdout: |
    yes

- cause: wrong-colon
  source: |
    for n in [1];
        print(n)
  fixLine: 1
  fixedStdout: |
    1

- cause: else-with-condition
  source: |
    x = 2
    if x == 1:
        print(1)
    else x == 2:
        print(2)
  fixLine: 4
  fixedStdout: |
    2

- cause: elif-without-condition
  source: |
    if False:
        print(1)
    elif:
        print(2)
  fixLine: 3
  fixedStdout: |
    2

- cause: capitalised-keyword
  source: |
    If 1 < 2 AND 2 < 3:
        print(1)
  fixLine: 1
  fixedStdout: |
    1

- cause: misspelled-keyword
  source: |
    def f():
        retrun 1
    print(f())
  fixLine: 2
  fixedStdout: |
    1

- cause: misspelled-keyword
  source: |
    n = 0
    whiel n < 1:
        n += 1
    print(n)
  fixLine: 2
  fixedStdout: |
    1

- cause: for-without-in
  source: |
    for i range(1):
        print(i)
  fixLine: 1
  fixedStdout: |
    0

- cause: for-without-variable
  source: |
    for range(2):
        print("a")
  fixLine: 1
  fixedStdout: |
    a
    a

- cause: for-with-condition
  source: |
    n = 0
    for n < 2:
        n += 1
    print(n)
  fixLine: 2
  fixedStdout: |
    2

- cause: doubled-colon
  source: |
    if True::
        print(1)
  fixLine: 1
  fixedStdout: |
    1

- cause: early-colon
  source: |
    if: 1 < 2
        print(1)
  fixLine: 1
  fixedStdout: |
    1

- cause: stray-colon
  source: |
    def f():
        print(1)
    f():
  fixLine: 3
  fixedStdout: |
    1

- cause: missing-def
  source: |
    greet(name):
        print(name)
    greet("Bo")
  fixLine: 1
  fixedStdout: |
    Bo

- cause: def-without-brackets
  source: |
    def greet:
        print(1)
    greet()
  fixLine: 1
  fixedStdout: |
    1

- cause: def-without-space
  source: |
    defgreet():
        print(1)
    greet()
  fixLine: 1
  fixedStdout: |
    1

- cause: invalid-function-name
  source: |
    def say hello():
        print("say hello")
    say hello()
  fixLine: 1
  fixedStdout: |
    say hello

- cause: parameters-without-brackets
  source: |
    def add a, b:
        return a + b
    print(add(1, 2))
  fixLine: 1
  fixedStdout: |
    3

- cause: typed-parameter
  source: |
    def add(int a, int b):
        return a + b
    print(add(1, 2))
  fixLine: 1
  fixedStdout: |
    3

- cause: repeated-parameter
  source: |
    def f(a, a):
        pass
  fixLine: 1

- cause: literal-parameter
  source: |
    def greet("Bo"):
        pass
  fixLine: 1

- cause: unnamed-function
  source: |
    def (a):
        pass
  fixLine: 1

- cause: default-parameter-order
  source: |
    def f(a=1, b):
        pass
  fixLine: 1

- cause: positional-after-keyword
  source: |
    def f(a, b):
        print(a, b)
    f(a=1, 2)
  fixLine: 3
  fixedStdout: |
    1 2

- cause: return-outside-function
  source: |
    def f():
        x = 1
    return x
    print(f())
  fixLine: 3
  fixedStdout: |
    1

- cause: return-outside-function
  source: |
    x = 1
    return x
  fixLine: 2

- cause: await-outside-function
  source: |
    import asyncio
    await asyncio.sleep(1)
  fixLine: 2

- cause: break-outside-loop
  source: |
    if True:
        break
  fixLine: 2

- cause: break-outside-loop
  source: |
    n = 0
    while True:
        n += 1
    if n > 1:
        break
    print(n)
  fixLine: 4
  fixedStdout: |
    2

- cause: late-global
  source: |
    n = 0
    def f():
        n = 1
        global n
    f()
    print(n)
  fixLine: 4
  fixedStdout: |
    1

- cause: global-parameter
  source: |
    def f(n):
        global n
  fixLine: 2

- cause: nonlocal-without-function
  source: |
    n = 0
    def f():
        nonlocal n
        n = 1
    f()
    print(n)
  fixLine: 3
  fixedStdout: |
    1

- cause: try-without-except
  source: |
    try:
        x = 1
    print(x)
  fixLine: 1

- cause: bare-except-first
  source: |
    try:
        pass
    except:
        pass
    except ValueError:
        pass
  fixLine: 3

- cause: clause-after-else
  source: |
    if 1:
        pass
    else:
        pass
    elif 2:
        pass
  fixLine: 5

- cause: orphan-clause
  source: |
    x = 1
    else:
        pass
  fixLine: 2

- cause: conditional-without-else
  source: |
    x = 1 if True
  fixLine: 1
