title: Numbers in words
kind: converter
icon: spell-check
summary: Spell out any whole number
description: >-
  Writes a number out in English, all the way up to the trillions. It is a neat example of
  a function that calls itself.
sampleRun:
  stdin: ["1042", "-21", ""]
  expectedSubstrings: ["One thousand and forty-two", "Minus twenty-one"]
