title: To-do list
kind: utility
icon: list-checks
summary: Tasks that are saved between runs
description: >-
  Add tasks, tick them off and clear the finished ones. The list is saved to a file after
  every change, so it is still there next time.
sampleRun:
  stdin: ["Buy milk", "Call Gran", "1", ""]
  expectedSubstrings: ["[x] Buy milk", "[ ] Call Gran"]
