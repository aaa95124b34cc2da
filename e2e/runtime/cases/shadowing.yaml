# Expected values are desktop CPython 3.14's.

- name: a project file shadows random
  files:
    main.py: |
      import random
      print(random.randint(1, 6))
    random.py: |
      print("my random")
  expected:
    status: error
    stdout: |
      my random
    stderr: |
      Traceback (most recent call last):
        File "main.py", line 2, in <module>
          print(random.randint(1, 6))
                ^^^^^^^^^^^^^^
      AttributeError: module 'random' has no attribute 'randint' (consider renaming '/project/random.py' since it has the same name as the standard library module named 'random' and prevents importing that standard library module)
    errorType: AttributeError
    errorFile: main.py
    errorLine: 2

- name: a project file shadows math
  files:
    main.py: |
      import math
      print(math.pi)
    math.py: |
      pi = 3
  expected:
    status: finished
    stdout: |
      3
    stderr: ""

- name: a project file cannot shadow os or time
  files:
    main.py: |
      import os, time
      print(os.sep, time.time() > 0)
    os.py: |
      sep = "?"
    time.py: |
      time = None
  expected:
    status: finished
    stdout: |
      / True
    stderr: ""

- name: a project file shadows a module that the standard library imports
  files:
    main.py: |
      import json
      print(json.dumps([1]))
    re.py: |
      print("my re")
      raise SystemExit
  expected:
    status: finished
    stdout: |
      my re

- name: a project file shadows an unavailable module
  files:
    main.py: |
      import tkinter
      print(tkinter.NAME)
    tkinter.py: |
      NAME = "mine"
  expected:
    status: finished
    stdout: |
      mine
    stderr: ""

- name: project files named like the runtime's imports do not break a traceback
  files:
    main.py: |
      import json, ast
      print(json.NAME, ast.NAME)
      [][1]
    json.py: |
      NAME = "my json"
    ast.py: |
      NAME = "my ast"
  expected:
    status: error
    stdout: |
      my json my ast
    errorType: IndexError
    errorFile: main.py
    errorLine: 3

- name: project modules import each other
  files:
    main.py: |
      import first
      print(__name__, first.__name__, first.second.VALUE)
    first.py: |
      import second
    second.py: |
      VALUE = 2
      if __name__ == "__main__":
          print("unreachable")
  expected:
    status: finished
    stdout: |
      __main__ first 2
    stderr: ""

- name: a program imports a module that it wrote
  files:
    main.py: |
      import importlib
      with open("generated.py", "w") as file:
          file.write("VALUE = 7")
      importlib.invalidate_caches()
      import generated
      print(generated.VALUE)
  expected:
    status: finished
    stdout: |
      7
    stderr: ""
