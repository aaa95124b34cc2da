- cause: unclosed-bracket
  source: |
    print("a"
    print("b")
  fixLine: 1
  fixedStdout: |
    a
    b

- cause: unclosed-bracket
  source: |
    age = int(input("Age? ")  # years
    print(age)
  stdin:
    - "4"
  fixLine: 1
  fixedStdout: |
    4

- cause: unclosed-bracket
  source: |
    for i in range(2:
        print(i)
  fixLine: 1
  fixedStdout: |
    0
    1

- cause: unclosed-bracket
  source: |
    age = 4
    print("Age " + str(age + " now")
  fixLine: 2
  fixedStdout: |
    Age 4 now

- cause: unclosed-bracket
  source: |
    ages = {
        "a": 1,
        "b": 2

    print(ages)
  fixLine: 1
  fixedStdout: |
    {'a': 1, 'b': 2}

- cause: unclosed-bracket
  source: |
    xs = [1, 2]
    if len(xs > 1:
        print(sum(xs) / len(xs))
  fixLine: 2
  fixedStdout: |
    1.5

- cause: unclosed-bracket
  source: |
    xs = [1, 2]
    mean = sum(xs / len(xs)
    print(mean)
  fixLine: 2
  fixedStdout: |
    1.5

- cause: mismatched-bracket
  source: |
    xs = [1, 2)
    print(xs)
  fixLine: 1
  fixedStdout: |
    [1, 2]

- cause: unclosed-inner-bracket
  source: |
    xs = [1, 2]
    print(xs[0)
  fixLine: 2
  fixedStdout: |
    1

- cause: extra-bracket
  source: |
    print(len("ab")))
  fixLine: 1
  fixedStdout: |
    2

- cause: missing-opening-bracket
  source: |
    print"hi")
  fixLine: 1
  fixedStdout: |
    hi

- cause: missing-opening-bracket
  source: |
    xs = 1, 2]
    print(xs)
  fixLine: 1
  fixedStdout: |
    [1, 2]

- cause: missing-opening-bracket
  source: |
    mean = 1 + 3) / 2
    print(mean)
  fixLine: 1
  fixedStdout: |
    2.0

- cause: dictionary-brackets
  source: |
    ages = ["a": 1]
    print(ages)
  fixLine: 1
  fixedStdout: |
    {'a': 1}

- cause: slice-brackets
  source: |
    word = "abc"
    print(word(0:2))
  fixLine: 2
  fixedStdout: |
    ab

- cause: call-braces
  source: |
    print{"hi"}
  fixLine: 1
  fixedStdout: |
    hi

- cause: call-without-brackets
  source: |
    for i in range 2:
        print(i)
  fixLine: 1
  fixedStdout: |
    0
    1
