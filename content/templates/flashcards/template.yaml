title: Flashcards
kind: utility
icon: layers
summary: Revise what you get wrong
description: >-
  Quizzes you on a deck of cards and remembers how well you know each one. Your weakest
  cards come first next time. Swap the Spanish words for anything you need to learn.
sampleRun:
  stdin: ["?", "?", "?", "?", "?"]
  expectedSubstrings: ["The answer is", "Score: 0 of 5"]
