- cause: misspelled-name
  source: |
    total = 5
    print(totl)
  errorType: NameError
  expectedSubstrings:
    - totl
    - total
  fixLine: 2
  fixedStdout: |
    5

- cause: missing-import
  source: |
    print(math.sqrt(9))
  errorType: NameError
  expectedSubstrings:
    - math
    - import
  fixLine: 1
  fixedStdout: |
    3.0

- cause: missing-colon
  source: |
    if 1 < 2
        print("yes")
  errorType: SyntaxError
  expectedSubstrings:
    - ":"
  fixLine: 1
  fixedStdout: |
    yes

- cause: assignment-in-condition
  source: |
    x = 1
    if x = 1:
        print("one")
  errorType: SyntaxError
  expectedSubstrings:
    - ==
  fixLine: 2
  fixedStdout: |
    one

- cause: missing-indent
  source: |
    for n in [1]:
    print(n)
  errorType: IndentationError
  expectedSubstrings:
    - indent
  fixLine: 2
  fixedStdout: |
    1

- cause: text-plus-value
  source: |
    age = 9
    print("Age " + age)
  errorType: TypeError
  expectedSubstrings:
    - age
    - str
  fixLine: 2
  fixedStdout: |
    Age 9

- cause: input-not-converted
  source: |
    age = input()
    print(age > 17)
  stdin:
    - "20"
  errorType: TypeError
  expectedSubstrings:
    - age
    - int
  fixLine: 1
  fixedStdout: |
    True

- cause: index-equals-length
  source: |
    pets = ["cat", "dog"]
    print(pets[2])
  errorType: IndexError
  expectedSubstrings:
    - pets
    - "2"
    - "1"
  fixLine: 2
  fixedStdout: |
    dog

- cause: curly-quotes
  source: |
    print(“hi”)
  errorType: SyntaxError
  expectedSubstrings:
    - quote
  fixLine: 1
  fixedStdout: |
    hi

- cause: third-party-module
  source: |
    import requests
  errorType: ModuleNotFoundError
  expectedSubstrings:
    - requests
    - standard library
  fixLine: 1
