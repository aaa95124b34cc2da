- cause: backslash-escape
  source: |
    print("C:\Users")
  fixLine: 1
  fixedStdout: |
    C:\Users

- cause: space-after-f
  source: |
    x = 1
    print(f "{x}")
  fixLine: 2
  fixedStdout: |
    1

- cause: empty-placeholder
  source: |
    print(f"Hi {}")
  fixLine: 1

- cause: unbalanced-placeholder
  source: |
    name = "Bo"
    print(f"Hi {name!")
  fixLine: 2
  fixedStdout: |
    Hi Bo!

- cause: unbalanced-placeholder
  source: |
    name = "Bo"
    print(f"Hi {name, bye")
  fixLine: 2
  fixedStdout: |
    Hi Bo, bye

- cause: unbalanced-placeholder
  source: |
    name = "Bo"
    print(f"Hi name}")
  fixLine: 2
  fixedStdout: |
    Hi Bo

- cause: unbalanced-placeholder
  source: |
    a = 1.5
    print(f"{a:.2f and {a}")
  fixLine: 2
  fixedStdout: |
    1.50 and 1.5

- cause: unbalanced-placeholder
  source: |
    a = 1
    print(f"is {a)")
  fixLine: 2
  fixedStdout: |
    is 1

- cause: apostrophe-in-string
  source: |
    print('It's late')
  fixLine: 1
  fixedStdout: |
    It's late

- cause: apostrophe-in-string
  source: |
    print('I'm sure it's fine', 'ok')
  fixLine: 1
  fixedStdout: |
    I'm sure it's fine ok

- cause: trailing-backslash
  source: |
    print("a\")
  fixLine: 1
  fixedStdout: |
    a\

- cause: mismatched-quotes
  source: |
    print("hello')
  fixLine: 1
  fixedStdout: |
    hello

- cause: string-over-lines
  source: |
    print("one
    two")
  fixLine: 1
  fixedStdout: |
    one
    two

- cause: missing-closing-quote
  source: |
    print("Hello, world!)
    print("bye")
  fixLine: 1
  fixedStdout: |
    Hello, world!
    bye

- cause: missing-closing-quote
  source: |
    total = 3
    print("Total:, total)
  fixLine: 2
  fixedStdout: |
    Total: 3

- cause: missing-closing-quote
  source: |
    name = "Bo"
    print("Hi " + name + "!)
  fixLine: 2
  fixedStdout: |
    Hi Bo!

- cause: missing-closing-quote
  source: |
    name = "Bo"
    print("Hi  + name + "!")
  fixLine: 2
  fixedStdout: |
    Hi Bo!

- cause: missing-closing-quote
  source: |
    pets = ["cat, "dog"]
    print(pets)
  fixLine: 1
  fixedStdout: |
    ['cat', 'dog']

- cause: missing-closing-quote
  source: |
    x = "a"
    if x == "a:
        print(f"é {x})
  fixLine: 2
  fixedStdout: |
    é a

- cause: missing-closing-quote
  source: |
    age = int(input("Age: ))
    print(age)
  stdin:
    - "4"
  fixLine: 1
  fixedStdout: |
    4

- cause: missing-opening-quote
  source: |
    print(Hello, world")
  fixLine: 1
  fixedStdout: |
    Hello, world

- cause: missing-opening-quote
  source: |
    pets = ["cat", dog"]
    print(pets)
  fixLine: 1
  fixedStdout: |
    ['cat', 'dog']

- cause: extra-quote
  source: |
    print("hi"")
  fixLine: 1
  fixedStdout: |
    hi

- cause: unclosed-triple-quotes
  source: |
    def f():
        """Say hi.""
        print("hi")
    f()
  fixLine: 2
  fixedStdout: |
    hi

- cause: quotes-in-string
  source: |
    print("She said "hello" to me")
  fixLine: 1
  fixedStdout: |
    She said "hello" to me

- cause: quotes-in-string
  source: |
    print("She said "good day"")
  fixLine: 1
  fixedStdout: |
    She said "good day"
