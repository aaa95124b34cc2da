title: Five letters
kind: game
icon: whole-word
summary: Find the word in six tries
description: >-
  Guess a five-letter word, with a coloured clue for every letter you try. Scoring
  repeated letters fairly is a classic puzzle, and you can read how it is done.
sampleRun:
  stdin: ["aeiou", "quit"]
  expectedSubstrings: ["Unused:", "The word was"]
