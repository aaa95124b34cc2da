title: Melting snowman
kind: game
icon: snowflake
summary: Guess the word before it melts
description: >-
  Guess the hidden word one letter at a time. Every miss melts a little more of the
  snowman. Add your own topics and words in words.py.
sampleRun:
  stdin: ["e", "a", "quit"]
  expectedSubstrings: ["Topic:", "The word was"]
