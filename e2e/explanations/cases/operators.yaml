- cause: wrong-comparison-operator
  source: |
    x = 2
    if x => 1 and x =< 3:
        print(x)
  fixLine: 2
  fixedStdout: |
    2

- cause: split-operator
  source: |
    x = 2
    x + = 1
    print(x)
  fixLine: 2
  fixedStdout: |
    3

- cause: worded-comparison
  source: |
    if 2 is greater than 1:
        print(1)
  fixLine: 1
  fixedStdout: |
    1

- cause: not-equals
  source: |
    if 2 not = 1:
        print(1)
  fixLine: 1
  fixedStdout: |
    1

- cause: extra-is
  source: |
    if 2 is not in [1]:
        print(1)
  fixLine: 1
  fixedStdout: |
    1

- cause: incomplete-comparison
  source: |
    age = 15
    if age > 12 and < 20:
        print("teen")
  fixLine: 2
  fixedStdout: |
    teen

- cause: assignment-in-condition
  source: |
    a = 1
    if a = 1 and round(a, ndigits=1) = 1: b = 2
    print(b)
  fixLine: 2
  fixedStdout: |
    2

- cause: assignment-in-condition
  source: |
    n = 4
    while (n % 2 = 0):
        n //= 2
    print(n)
  fixLine: 2
  fixedStdout: |
    1

- cause: percent-sign
  source: |
    tax = 20%
    print(tax)
  fixLine: 1
  fixedStdout: |
    0.2

- cause: worded-operator
  source: |
    print(5 mod 2)
  fixLine: 1
  fixedStdout: |
    1

- cause: backslash-division
  source: |
    print(4 \ 2)
  fixLine: 1
  fixedStdout: |
    2.0

- cause: escape-outside-string
  source: |
    print("a" + \n + "b")
  fixLine: 1
  fixedStdout: |
    a
    b

- cause: leading-zero
  source: |
    month = 09
    print(month)
  fixLine: 1
  fixedStdout: |
    9

- cause: implicit-multiplication
  source: |
    r = 2
    print(2r + 3 x 4)
  fixLine: 2
  fixedStdout: |
    16

- cause: expression-over-lines
  source: |
    total = 1 +
        2
    print(total)
  fixLine: 1
  fixedStdout: |
    3

- cause: dangling-plus
  source: |
    print("a" +)
  fixLine: 1
  fixedStdout: |
    a

- cause: missing-operand
  source: |
    total =
    print(total)
  fixLine: 1

- cause: missing-condition
  source: |
    while:
        pass
  fixLine: 1

- cause: keyword-as-name
  source: |
    class = "5B"
    print(f"class {class}", class)
  fixLine: 1
  fixedStdout: |
    class 5B 5B

- cause: equals-in-dictionary
  source: |
    ages = {
        "a" = 1,
        "b" = 2,
    }
    print(ages)
  fixLine: 2
  fixedStdout: |
    {'a': 1, 'b': 2}

- cause: assignment-in-return
  source: |
    def f():
        return total = 1 + 2
    print(f())
  fixLine: 2
  fixedStdout: |
    3

- cause: assignment-in-global
  source: |
    def f():
        global n = 1
    f()
    print(n)
  fixLine: 2
  fixedStdout: |
    1

- cause: joined-assignments
  source: |
    a = 1, b = 2
    print(a, b)
  fixLine: 1
  fixedStdout: |
    1 2

- cause: name-starts-with-digit
  source: |
    2nd_place = "Bo"
    print(2nd_place)
  fixLine: 1
  fixedStdout: |
    Bo

- cause: space-in-name
  source: |
    first name = "Bo"
    print("first name", first name)
  fixLine: 1
  fixedStdout: |
    first name Bo

- cause: space-in-name
  source: |
    first_name = "Bo"
    print(first name)
  fixLine: 2
  fixedStdout: |
    Bo

- cause: hyphen-in-name
  source: |
    first-name = "Bo"
    print(first-name)
  fixLine: 1
  fixedStdout: |
    Bo

- cause: symbol-in-name
  source: |
    ready? = True
    print(ready?)
  fixLine: 1
  fixedStdout: |
    True

- cause: conversion-as-target
  source: |
    int(age) = input()
    print(age + 1)
  stdin:
    - "4"
  fixLine: 1
  fixedStdout: |
    5

- cause: call-as-target
  source: |
    xs = [1]
    xs(0) = 2
    print(xs)
  fixLine: 2
  fixedStdout: |
    [2]

- cause: reversed-assignment
  source: |
    a = 1
    a + 2 = total
    print(total)
  fixLine: 2
  fixedStdout: |
    3

- cause: quoted-target
  source: |
    "name" = "Bo"
    print(name)
  fixLine: 1
  fixedStdout: |
    Bo

- cause: invalid-assignment-target
  source: |
    a = 1
    a + 1 = 5
  fixLine: 2

- cause: doubled-comma
  source: |
    print(1,, 2)
  fixLine: 1
  fixedStdout: |
    1 2

- cause: semicolon-separator
  source: |
    print([1; 2; 3])
  fixLine: 1
  fixedStdout: |
    [1, 2, 3]

- cause: dot-separator
  source: |
    print("a". "b")
  fixLine: 1
  fixedStdout: |
    a b

- cause: stray-dot
  source: |
    print.("a")
  fixLine: 1
  fixedStdout: |
    a

- cause: import-with-quotes
  source: |
    import "math"
    print(math.floor(1.5))
  fixLine: 1
  fixedStdout: |
    1

- cause: unquoted-text
  source: |
    print(Hello, big world!)
  fixLine: 1
  fixedStdout: |
    Hello, big world!

- cause: comment-without-hash
  source: |
    This program says hello
    print("hello")
  fixLine: 1
  fixedStdout: |
    hello

- cause: joined-statements
  source: |
    x = 1 print(x)
  fixLine: 1
  fixedStdout: |
    1

- cause: missing-comma
  source: |
    age = 4
    print("Age" age "years")
  fixLine: 2
  fixedStdout: |
    Age 4 years

- cause: missing-comma
  source: |
    ages = {
        "a": "x"
        "b": 2,
    }
    print(ages)
  fixLine: 2
  fixedStdout: |
    {'a': 'x', 'b': 2}

- cause: missing-comma
  source: |
    def add(a b):
        return a + b
    print(add(1, 2))
  fixLine: 1
  fixedStdout: |
    3

- cause: missing-plus
  source: |
    name = "Bo"
    print("Hi " + name "!")
  fixLine: 2
  fixedStdout: |
    Hi Bo!

- cause: missing-dictionary-colon
  source: |
    ages = {"a": 1, "b" 2}
    print(ages)
  fixLine: 1
  fixedStdout: |
    {'a': 1, 'b': 2}

- cause: missing-equals
  source: |
    age 4
    print(age)
  fixLine: 1
  fixedStdout: |
    4

- cause: missing-operator
  source: |
    a = 1
    b = a 2
  fixLine: 2

- cause: stray-character
  source: |
    print("a")!
  fixLine: 1
  fixedStdout: |
    a
