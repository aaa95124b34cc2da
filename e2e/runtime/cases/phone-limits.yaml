# Where a phone differs from the desktop by design.

- name: tkinter is refused
  files:
    main.py: |
      from tkinter import messagebox
  expected:
    status: error
    errorType: ModuleNotFoundError
    errorMessage: tkinter is not available on a phone, because it opens desktop windows.

- name: curses is refused
  files:
    main.py: |
      import curses
  expected:
    status: error
    errorType: ModuleNotFoundError
    errorMessage: curses is not available on a phone, because it needs a desktop terminal.

- name: ctypes is refused
  files:
    main.py: |
      import ctypes
  expected:
    status: error
    errorType: ModuleNotFoundError
    errorMessage: ctypes is not available on a phone, because it calls a computer's system libraries.

- name: a thread is refused
  files:
    main.py: |
      import threading
      with threading.Lock():
          threading.Thread(target=print).start()
  expected:
    status: error
    errorType: RuntimeError
    errorMessage: Threads are not available on a phone.

- name: a thread pool is refused
  files:
    main.py: |
      from concurrent.futures import ThreadPoolExecutor
      ThreadPoolExecutor().submit(print)
  expected:
    status: error
    errorType: RuntimeError
    errorMessage: Threads are not available on a phone.

- name: a subprocess is refused
  files:
    main.py: |
      import subprocess
      subprocess.run(["ls"])
  expected:
    status: error
    errorType: OSError
    errorMessage: Starting other programs is not available on a phone.

- name: a process is refused
  files:
    main.py: |
      import multiprocessing
      multiprocessing.Process(target=print).start()
  expected:
    status: error
    errorType: OSError
    errorMessage: Starting other programs is not available on a phone.

- name: a socket is refused
  files:
    main.py: |
      import socket
      socket.socket()
  expected:
    status: error
    errorType: OSError
    errorMessage: The internet and sockets are not available to programs on a phone.

- name: a URL is refused
  files:
    main.py: |
      from urllib.request import urlopen
      urlopen("https://example.invalid")
  expected:
    status: error
    errorType: OSError
    errorMessage: The internet and sockets are not available to programs on a phone.

- name: a named time zone is refused
  files:
    main.py: |
      from zoneinfo import ZoneInfo
      ZoneInfo("Europe/London")
  expected:
    status: error
    errorType: ZoneInfoNotFoundError
    errorMessage: "'Named time zones are not available on a phone. Use datetime.timezone, or astimezone() for local time.'"

- name: the socket system call is blocked
  files:
    main.py: |
      import _socket
      _socket.socket()
  expected:
    errorType: PermissionError

- name: Pyodide's bridge modules are absent
  files:
    main.py: |
      for name in ["js", "pyodide", "pyodide_js", "_pyodide", "_pyodide_core", "_ctypes"]:
          try:
              __import__(name)
              print(name)
          except ModuleNotFoundError:
              pass
  expected:
    status: finished
    stdout: ""

- name: clear and cls write the clear-screen escape
  files:
    main.py: |
      import os
      print(os.system("clear"), os.system("cls"))
  expected:
    stdout: "\e[H\e[2J\e[H\e[2J0 0\n"
    stderr: ""

- name: subprocess clears the screen
  files:
    main.py: |
      import subprocess
      print(subprocess.run(["clear"]).returncode, subprocess.call("cls", shell=True))
  expected:
    stdout: "\e[H\e[2J\e[H\e[2J0 0\n"

- name: another system command is refused
  files:
    main.py: |
      import os
      print(os.system("ls") != 0)
  expected:
    stdout: |
      True
    stderr: |
      ls: starting other programs is not available on a phone.

- name: a file outside the project cannot be created
  files:
    main.py: |
      open("/notes.txt", "w")
  expected:
    errorType: PermissionError

- name: the file system has a size limit
  files:
    main.py: |
      with open("/tmp/large", "wb", buffering=0) as file:
          for _ in range(200):
              file.write(bytes(1_000_000))
  expected:
    errorType: OSError
    errorLine: 3

- name: many small allocations raise MemoryError at their line
  files:
    main.py: |
      rows = []
      while True: rows.append(bytes(400))
  expected:
    errorType: MemoryError
    errorLine: 2

- name: MemoryError can be caught
  files:
    main.py: |
      print(len(bytes(150_000_000)))
      try:
          bytes(300_000_000)
      except MemoryError:
          print("caught")
  expected:
    status: finished
    stdout: |
      150000000
      caught

- name: recursion through __getattr__ raises RecursionError
  files:
    main.py: |
      class Box:
          def __getattr__(self, name):
              return self.missing
      Box().size
  expected:
    status: error
    errorType: RecursionError
    errorLine: 3

- name: recursion through a setter raises RecursionError
  files:
    main.py: |
      class Box:
          def set_size(self, size):
              self.size = size
          size = property(None, set_size)
      Box().size = 1
  expected:
    status: error
    errorType: RecursionError
    errorLine: 3

- name: recursion through __repr__ raises RecursionError after input
  files:
    main.py: |
      class Box:
          def __repr__(self):
              return repr([self])
      input()
      print(Box())
  expected:
    status: error
    errorType: RecursionError
    errorLine: 3
  stdin:
    - ""
