title: Tic-tac-toe
kind: game
icon: gamepad-2
summary: Play against the computer
description: >-
  Get three in a row before the computer does. It takes a win and blocks yours, but a
  clever trap can beat it. Its strategy has a file of its own, ready for you to improve.
sampleRun:
  stdin: ["1", "2", "4"]
  expectedSubstrings: ["Computer wins"]
