title: Rock paper scissors
kind: game
icon: scissors
summary: A rival that learns your habits
description: >-
  The computer remembers what you tend to play after each move and uses it against you.
  Can you be unpredictable enough to win five rounds first?
sampleRun:
  stdin: ["r", "p", "s", "q"]
  expectedSubstrings: ["The computer plays", "Thanks for playing"]
