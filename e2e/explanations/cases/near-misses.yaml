- cause: undefined-variable
  source: |
    name = input()
    print(greeting)
  stdin:
    - Bo
  fixLine: 2

- cause: undefined-variable
  source: |
    min_score = 1
    print(min_score, max_level)
  fixLine: 2

- cause: undefined-variable
  source: |
    print(total)
  fixLine: 1

- cause: undefined-variable
  source: |
    time = 1
    print(time, choice)
  fixLine: 2

- cause: third-party-module
  source: |
    import pygame
  fixLine: 1

- cause: missing-key
  source: |
    scores = {"player1": 1}
    print(scores["player2"])
  fixLine: 2

- cause: item-not-found
  source: |
    pets = ["cat"]
    pets.remove("hat")
  fixLine: 2

- cause: words-to-number
  source: |
    age = int(input())
    print(age + 1)
  stdin:
    - ten
  fixLine: 1

- cause: index-out-of-range
  source: |
    pets = ["cat"]
    print(pets[3])
  fixLine: 2

- cause: list-as-number
  source: |
    scores = [60, 40]
    print(scores > 50)
  fixLine: 2

- cause: missing-arguments
  source: |
    def add(a, b):
        return a + b
    a = 1
    print(add(a))
  fixLine: 4

- cause: null
  source: |
    def stop():
        global running
        running = False
    running = True
    while running:
        stop()
    b"\xff".decode()
  fixLine: 7

- cause: null
  source: |
    x = 3.2.1
  fixLine: 1
