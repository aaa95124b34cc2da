- cause: loop-without-break
  source: |
    while True:
        pass
  fixLine: 1

- cause: always-true-or
  source: |
    n = 0
    while n != 1 or n != 2:
        n += 1
    print(n)
  fixLine: 2
  fixedStdout: |
    1

- cause: update-outside-loop
  source: |
    n = 0
    while n < 2:
        x = n
    n += 1
    print(n)
  fixLine: 4
  fixedStdout: |
    2

- cause: update-not-stored
  source: |
    n = 0
    while n < 2:
        n + 1
    print(n)
  fixLine: 3
  fixedStdout: |
    2

- cause: condition-never-changes
  source: |
    n = 0
    while n < 2:
        x = n
  fixLine: 2

- cause: reversed-update-operator
  source: |
    n = 0
    while n < 2:
        n =+ 1
    print(n)
  fixLine: 3
  fixedStdout: |
    2

- cause: update-wrong-direction
  source: |
    n = 2
    while n > 0:
        n += 1
    print(n)
  fixLine: 3
  fixedStdout: |
    0

- cause: update-skipped
  source: |
    n = 0
    while n < 2:
        if n == 1:
            continue
        n += 1
  fixLine: 5

- cause: limit-stepped-over
  source: |
    n = 0
    while n != 3:
        n += 2
    print(n)
  fixLine: 2
  fixedStdout: |
    4

- cause: null
  source: |
    n = 0
    while n < 2:
        n += 1
    for i in range(10**9):
        pass
  fixLine: null
