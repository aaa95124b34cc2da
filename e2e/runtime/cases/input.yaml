# Expected values are desktop CPython 3.14's.

- name: sys.stdin reads lines until end of input
  files:
    main.py: |
      import sys
      print(repr(sys.stdin.readline()))
      for line in sys.stdin:
          print(line.strip().upper())
  stdin:
    - one
    - two
    - three
  expected:
    status: finished
    stdout: |
      'one\n'
      TWO
      THREE
    stderr: ""
    prompts: []

- name: sys.stdin.read reads everything
  files:
    main.py: |
      import sys
      print(sum(map(int, sys.stdin.read().split())))
  stdin:
    - 1 2
    - "3"
  expected:
    status: finished
    stdout: |
      6
    stderr: ""
    prompts: []

- name: descriptor 0 reads everything
  files:
    main.py: |
      print(open(0).read().split())
  stdin:
    - "4"
    - "5"
  expected:
    status: finished
    stdout: |
      ['4', '5']
    stderr: ""
    prompts: []

- name: input keeps spaces and empty lines
  files:
    main.py: |
      print([input() for _ in range(3)])
  stdin:
    - "  padded  "
    - ""
    - x
  expected:
    status: finished
    stdout: |
      ['  padded  ', '', 'x']
    stderr: ""
    prompts: []

- name: a prompt can be any object
  files:
    main.py: |
      print(input(42), input("Two\nlines: "))
  stdin:
    - a
    - b
  expected:
    status: finished
    stdout: |
      a b
    stderr: ""
    prompts:
      - "42"
      - |-
        Two
        lines: 

- name: input works in a generator and in sorted
  files:
    main.py: |
      def read_numbers():
          for _ in range(3):
              yield int(input("N? "))

      print(sorted(read_numbers()), sorted("xy", key=lambda letter: input(letter)))
  stdin:
    - "3"
    - "1"
    - "2"
    - b
    - a
  expected:
    status: finished
    stdout: |
      [1, 2, 3] ['y', 'x']
    stderr: ""
    prompts:
      - "N? "
      - "N? "
      - "N? "
      - x
      - y

- name: input works while a module is imported
  files:
    main.py: |
      import profile_form
      print(profile_form.NAME)
    profile_form.py: |
      NAME = input("Name? ")
  stdin:
    - Ada
  expected:
    status: finished
    stdout: |
      Ada
    stderr: ""
    prompts:
      - "Name? "

- name: input works in special methods, properties and eval
  files:
    main.py: |
      class Form:
          def __str__(self):
              return input("str? ")

          @property
          def field(self):
              return input("field? ")

          def __enter__(self):
              return input("enter? ")

          def __exit__(self, *details):
              pass

      with Form() as entered:
          print(entered, Form(), Form().field, eval("input()"))
  stdin:
    - a
    - b
    - c
    - d
  expected:
    status: finished
    stdout: |
      a d b c
    stderr: ""
    prompts:
      - "enter? "
      - "field? "
      - "str? "

- name: input works in an atexit handler
  files:
    main.py: |
      import atexit
      atexit.register(lambda: print(input("Last? ")))
  stdin:
    - bye
  expected:
    status: finished
    stdout: |
      bye
    stderr: ""
    prompts:
      - "Last? "

- name: end of input can be caught
  files:
    main.py: |
      total = 0
      try:
          while True:
              total += int(input())
      except EOFError:
          print(total)
  stdin:
    - "1"
    - "2"
  expected:
    status: finished
    stdout: |
      3
    stderr: ""
    prompts: []

- name: input reads from a replaced sys.stdin
  files:
    main.py: |
      import io, sys
      sys.stdin = io.StringIO("typed\n")
      print(input("Prompt: "))
  expected:
    status: finished
    stdout: |
      Prompt: typed
    stderr: ""

- name: a file is appended once across input
  files:
    main.py: |
      for _ in range(2):
          with open("log.txt", "a") as log:
              log.write(input() + "\n")
      print(open("log.txt").read(), end="")
  stdin:
    - a
    - b
  expected:
    status: finished
    stdout: |
      a
      b
    stderr: ""
    prompts: []

- name: concurrent tasks interleave around input
  files:
    main.py: |
      import asyncio

      async def tick(name, delay):
          await asyncio.sleep(delay)
          print(name)
          return name

      async def main():
          first = asyncio.create_task(tick("slow", 0.2))
          print(await asyncio.gather(tick("fast", 0), first), input("Go? "))
          try:
              await asyncio.wait_for(asyncio.sleep(60), 0.01)
          except TimeoutError:
              print("timeout")

      asyncio.run(main())
  stdin:
    - go
  expected:
    status: finished
    stdout: |
      fast
      slow
      ['fast', 'slow'] go
      timeout
    stderr: ""
    prompts:
      - "Go? "
