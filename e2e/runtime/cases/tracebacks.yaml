# Expected values are desktop CPython 3.14's.

- name: a misspelt name gets a suggestion
  files:
    main.py: |
      length = 3
      print(lenght + 1)
  expected:
    status: error
    stdout: ""
    stderr: |
      Traceback (most recent call last):
        File "main.py", line 2, in <module>
          print(lenght + 1)
                ^^^^^^
      NameError: name 'lenght' is not defined. Did you mean: 'length'?
    errorType: NameError
    errorFile: main.py
    errorLine: 2

- name: a misspelt attribute gets a suggestion
  files:
    main.py: |
      names = []
      names.apend("Ada")
  expected:
    status: error
    stdout: ""
    stderr: |
      Traceback (most recent call last):
        File "main.py", line 2, in <module>
          names.apend("Ada")
          ^^^^^^^^^^^
      AttributeError: 'list' object has no attribute 'apend'. Did you mean: 'append'?
    errorType: AttributeError
    errorFile: main.py
    errorLine: 2

- name: a missing import is suggested
  files:
    main.py: |
      print(math.sqrt(4))
  expected:
    status: error
    stdout: ""
    stderr: |
      Traceback (most recent call last):
        File "main.py", line 1, in <module>
          print(math.sqrt(4))
                ^^^^
      NameError: name 'math' is not defined. Did you forget to import 'math'?
    errorType: NameError
    errorFile: main.py
    errorLine: 1

- name: a misspelt imported name gets a suggestion
  files:
    main.py: |
      from shapes import SIDE
    shapes.py: |
      SIDES = 3
  expected:
    status: error
    stdout: ""
    stderr: |
      Traceback (most recent call last):
        File "main.py", line 1, in <module>
          from shapes import SIDE
      ImportError: cannot import name 'SIDE' from 'shapes' (/project/shapes.py). Did you mean: 'SIDES'?
    errorType: ImportError
    errorFile: main.py
    errorLine: 1

- name: a misspelt keyword gets a suggestion
  files:
    main.py: |
      whille True:
          pass
  expected:
    status: error
    stdout: ""
    stderr: |2
        File "main.py", line 1
          whille True:
          ^^^^^^
      SyntaxError: invalid syntax. Did you mean 'while'?
    errorType: SyntaxError
    errorFile: main.py
    errorLine: 1

- name: carets mark the failing operation
  files:
    main.py: |
      def average(scores):
          return sum(scores) / len(scores)

      print("Average:", average([]))
  expected:
    status: error
    stdout: ""
    stderr: |
      Traceback (most recent call last):
        File "main.py", line 4, in <module>
          print("Average:", average([]))
                            ~~~~~~~^^^^
        File "main.py", line 2, in average
          return sum(scores) / len(scores)
                 ~~~~~~~~~~~~^~~~~~~~~~~~~
      ZeroDivisionError: division by zero
    errorType: ZeroDivisionError
    errorFile: main.py
    errorLine: 2

- name: carets allow for wide characters
  files:
    main.py: |
      print("日本語 é" + 5)
  expected:
    status: error
    stdout: ""
    stderr: |
      Traceback (most recent call last):
        File "main.py", line 1, in <module>
          print("日本語 é" + 5)
                ~~~~~~~~~~~^~~
      TypeError: can only concatenate str (not "int") to str
    errorType: TypeError
    errorFile: main.py
    errorLine: 1

- name: a call that spans lines is shown whole
  files:
    main.py: |
      total = sum([
          1,
          "2",
      ])
  expected:
    status: error
    stdout: ""
    stderr: |
      Traceback (most recent call last):
        File "main.py", line 1, in <module>
          total = sum([
              1,
              "2",
          ])
      TypeError: unsupported operand type(s) for +: 'int' and 'str'
    errorType: TypeError
    errorFile: main.py
    errorLine: 1

- name: a chained exception shows both tracebacks
  files:
    main.py: |
      try:
          int("ten")
      except ValueError as error:
          raise RuntimeError("bad number") from error
  expected:
    status: error
    stdout: ""
    stderr: |
      Traceback (most recent call last):
        File "main.py", line 2, in <module>
          int("ten")
          ~~~^^^^^^^
      ValueError: invalid literal for int() with base 10: 'ten'

      The above exception was the direct cause of the following exception:

      Traceback (most recent call last):
        File "main.py", line 4, in <module>
          raise RuntimeError("bad number") from error
      RuntimeError: bad number
    errorType: RuntimeError
    errorFile: main.py
    errorLine: 4

- name: an exception in a handler shows its context
  files:
    main.py: |
      try:
          {}["key"]
      except KeyError:
          [][0]
  expected:
    status: error
    stdout: ""
    stderr: |
      Traceback (most recent call last):
        File "main.py", line 2, in <module>
          {}["key"]
          ~~^^^^^^^
      KeyError: 'key'

      During handling of the above exception, another exception occurred:

      Traceback (most recent call last):
        File "main.py", line 4, in <module>
          [][0]
          ~~^^^
      IndexError: list index out of range
    errorType: IndexError
    errorFile: main.py
    errorLine: 4

- name: an exception group shows its members
  files:
    main.py: |
      raise ExceptionGroup("two problems", [ValueError(1), TypeError(2)])
  expected:
    status: error
    stdout: ""
    stderr: |2
        + Exception Group Traceback (most recent call last):
        |   File "main.py", line 1, in <module>
        |     raise ExceptionGroup("two problems", [ValueError(1), TypeError(2)])
        | ExceptionGroup: two problems (2 sub-exceptions)
        +-+---------------- 1 ----------------
          | ValueError: 1
          +---------------- 2 ----------------
          | TypeError: 2
          +------------------------------------
    errorType: ExceptionGroup
    errorFile: main.py
    errorLine: 1

- name: notes follow the message
  files:
    main.py: |
      error = ValueError("bad")
      error.add_note("Try a number.")
      raise error
  expected:
    status: error
    stdout: ""
    stderr: |
      Traceback (most recent call last):
        File "main.py", line 3, in <module>
          raise error
      ValueError: bad
      Try a number.
    errorType: ValueError
    errorFile: main.py
    errorLine: 3

- name: a custom exception has no module prefix
  files:
    main.py: |
      class TooYoung(Exception):
          pass

      raise TooYoung("12 < 18")
  expected:
    status: error
    stdout: ""
    stderr: |
      Traceback (most recent call last):
        File "main.py", line 4, in <module>
          raise TooYoung("12 < 18")
      TooYoung: 12 < 18
    errorType: TooYoung
    errorFile: main.py
    errorLine: 4

- name: an exception whose message fails is still reported
  files:
    main.py: |
      class Broken(Exception):
          def __str__(self):
              return 1 / 0

      raise Broken
  expected:
    status: error
    stdout: ""
    stderr: |
      Traceback (most recent call last):
        File "main.py", line 5, in <module>
          raise Broken
      Broken: <exception str() failed>
    errorType: Broken
    errorFile: main.py
    errorLine: 5

- name: a failed assertion shows its message
  files:
    main.py: |
      assert 1 + 1 == 3, "arithmetic"
  expected:
    status: error
    stdout: ""
    stderr: |
      Traceback (most recent call last):
        File "main.py", line 1, in <module>
          assert 1 + 1 == 3, "arithmetic"
                 ^^^^^^^^^^
      AssertionError: arithmetic
    errorType: AssertionError
    errorFile: main.py
    errorLine: 1

- name: endless recursion is collapsed
  files:
    main.py: |
      def count(n):
          return count(n + 1)

      count(0)
  expected:
    status: error
    stdout: ""
    stderr: |
      Traceback (most recent call last):
        File "main.py", line 4, in <module>
          count(0)
          ~~~~~^^^
        File "main.py", line 2, in count
          return count(n + 1)
        File "main.py", line 2, in count
          return count(n + 1)
        File "main.py", line 2, in count
          return count(n + 1)
        [Previous line repeated 996 more times]
      RecursionError: maximum recursion depth exceeded
    errorType: RecursionError
    errorFile: main.py
    errorLine: 2

- name: an indentation error is reported
  files:
    main.py: |
      if True:
      print("x")
  expected:
    status: error
    stdout: ""
    stderr: |2
        File "main.py", line 2
          print("x")
          ^^^^^
      IndentationError: expected an indented block after 'if' statement on line 1
    errorType: IndentationError
    errorFile: main.py
    errorLine: 2

- name: an unterminated string is reported
  files:
    main.py: |
      print("hello)
  expected:
    status: error
    stdout: ""
    stderr: |2
        File "main.py", line 1
          print("hello)
                ^
      SyntaxError: unterminated string literal (detected at line 1)
    errorType: SyntaxError
    errorFile: main.py
    errorLine: 1

- name: an unclosed bracket is reported
  files:
    main.py: |
      numbers = [1, 2,
      print(numbers)
  expected:
    status: error
    stdout: ""
    stderr: |2
        File "main.py", line 1
          numbers = [1, 2,
                    ^
      SyntaxError: '[' was never closed
    errorType: SyntaxError
    errorFile: main.py
    errorLine: 1

- name: a syntax error in an imported file names that file
  files:
    main.py: |
      print("before")
      import broken
    broken.py: |
      def f(:
          pass
  expected:
    status: error
    stdout: |
      before
    stderr: |
      Traceback (most recent call last):
        File "main.py", line 2, in <module>
          import broken
        File "broken.py", line 1
          def f(:
                ^
      SyntaxError: invalid syntax
    errorType: SyntaxError
    errorFile: broken.py
    errorLine: 1

- name: a syntax error in eval names the calling line
  files:
    main.py: |
      print("before")
      eval("1 +")
  expected:
    status: error
    stdout: |
      before
    stderr: |
      Traceback (most recent call last):
        File "main.py", line 2, in <module>
          eval("1 +")
          ~~~~^^^^^^^
        File "<string>", line 1
          1 +
      SyntaxError: invalid syntax
    errorType: SyntaxError
    errorFile: main.py
    errorLine: 2

- name: an error while importing hides the import machinery
  files:
    main.py: |
      import settings
    settings.py: |
      LIMIT = int("many")
  expected:
    status: error
    stdout: ""
    stderr: |
      Traceback (most recent call last):
        File "main.py", line 1, in <module>
          import settings
        File "settings.py", line 1, in <module>
          LIMIT = int("many")
      ValueError: invalid literal for int() with base 10: 'many'
    errorType: ValueError
    errorFile: settings.py
    errorLine: 1

- name: an invalid sleep duration is refused
  files:
    main.py: |
      import time
      time.sleep(-1)
  expected:
    status: error
    stdout: ""
    stderr: |
      Traceback (most recent call last):
        File "main.py", line 2, in <module>
          time.sleep(-1)
          ~~~~~~~~~~^^^^
      ValueError: sleep length must be non-negative
    errorType: ValueError
    errorFile: main.py
    errorLine: 2

- name: a sleep duration must be a number
  files:
    main.py: |
      import time
      time.sleep("1")
  expected:
    status: error
    stdout: ""
    stderr: |
      Traceback (most recent call last):
        File "main.py", line 2, in <module>
          time.sleep("1")
          ~~~~~~~~~~^^^^^
      TypeError: 'str' object cannot be interpreted as an integer or float
    errorType: TypeError
    errorFile: main.py
    errorLine: 2

- name: input is a builtin function
  files:
    main.py: |
      age = input
      print(age)
      print(age + 1)
  expected:
    status: error
    stdout: |
      <built-in function input>
    stderr: |
      Traceback (most recent call last):
        File "main.py", line 3, in <module>
          print(age + 1)
                ~~~~^~~
      TypeError: unsupported operand type(s) for +: 'builtin_function_or_method' and 'int'
    errorType: TypeError
    errorFile: main.py
    errorLine: 3

- name: input takes one argument
  files:
    main.py: |
      input("Hello", "Ada")
  expected:
    status: error
    stdout: ""
    stderr: |
      Traceback (most recent call last):
        File "main.py", line 1, in <module>
          input("Hello", "Ada")
          ~~~~~^^^^^^^^^^^^^^^^
      TypeError: input expected at most 1 argument, got 2
    errorType: TypeError
    errorFile: main.py
    errorLine: 1

- name: a cached function's traceback has no wrapper frame
  files:
    main.py: |
      from functools import lru_cache

      @lru_cache(maxsize=2)
      def invert(n):
          return 1 / n

      print(invert(2), invert(2), invert.cache_info())
      invert(0)
  expected:
    status: error
    stdout: |
      0.5 0.5 CacheInfo(hits=1, misses=1, maxsize=2, currsize=1)
    stderr: |
      Traceback (most recent call last):
        File "main.py", line 8, in <module>
          invert(0)
          ~~~~~~^^^
        File "main.py", line 5, in invert
          return 1 / n
                 ~~^~~
      ZeroDivisionError: division by zero
    errorType: ZeroDivisionError
    errorFile: main.py
    errorLine: 5

- name: a missing file is reported
  files:
    main.py: |
      open("missing.txt")
  expected:
    status: error
    stdout: ""
    stderr: |
      Traceback (most recent call last):
        File "main.py", line 1, in <module>
          open("missing.txt")
          ~~~~^^^^^^^^^^^^^^^
      FileNotFoundError: [Errno 2] No such file or directory: 'missing.txt'
    errorType: FileNotFoundError
    errorFile: main.py
    errorLine: 1

- name: file errors show the desktop's numbers
  files:
    main.py: |
      import errno, os
      os.mkdir("data")
      for action in [lambda: os.mkdir("data"), lambda: open("data"), lambda: open("main.py/é"), lambda: os.remove("none")]:
          try:
              action()
          except OSError as error:
              print(error, errno.errorcode[error.errno])
      print(OSError(44, "custom"), OSError("plain"))
  expected:
    status: finished
    stdout: |
      [Errno 17] File exists: 'data' EEXIST
      [Errno 21] Is a directory: 'data' EISDIR
      [Errno 20] Not a directory: 'main.py/é' ENOTDIR
      [Errno 2] No such file or directory: 'none' ENOENT
      [Errno 44] custom plain
    stderr: ""

- name: a traceback survives replaced builtins
  files:
    main.py: |
      import builtins
      builtins.len = builtins.str = builtins.isinstance = None
      1 / 0
  expected:
    status: error
    stdout: ""
    errorType: ZeroDivisionError
    errorFile: main.py
    errorLine: 3

- name: a custom excepthook replaces the traceback
  files:
    main.py: |
      import sys
      sys.excepthook = lambda kind, error, traceback: print("Oops:", error)
      1 / 0
  expected:
    status: error
    stdout: |
      Oops: division by zero
    stderr: ""
    errorType: ZeroDivisionError

- name: KeyboardInterrupt is an error
  files:
    main.py: |
      raise KeyboardInterrupt
  expected:
    status: error
    stdout: ""
    stderr: |
      Traceback (most recent call last):
        File "main.py", line 1, in <module>
          raise KeyboardInterrupt
      KeyboardInterrupt
    errorType: KeyboardInterrupt
    errorFile: main.py
    errorLine: 1

- name: an exit message goes to stderr
  files:
    main.py: |
      import sys
      sys.exit("No file given")
  expected:
    status: error
    stdout: ""
    stderr: |
      No file given
    errorType: SystemExit

- name: exit code 0 finishes the run
  files:
    main.py: |
      raise SystemExit(0)
  expected:
    status: finished
    stdout: ""
    stderr: ""

- name: os._exit skips finally blocks
  files:
    main.py: |
      import os
      try:
          print("leaving", flush=True)
          os._exit(0)
      finally:
          print("unreachable")
  expected:
    status: finished
    stdout: |
      leaving
    stderr: ""
