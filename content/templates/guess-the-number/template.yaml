title: Guess the number
kind: game
icon: target
summary: Higher or lower? Beat your best
description: >-
  Find the secret number in as few guesses as you can. The game narrows the range for you
  and remembers your best score between runs.
sampleRun:
  stdin: ["fifty", "q"]
  expectedSubstrings: ["from 1 to 100", "The number was"]
