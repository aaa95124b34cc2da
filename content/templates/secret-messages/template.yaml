title: Secret messages
kind: converter
icon: lock-keyhole
summary: Scramble text with a keyword
description: >-
  Scrambles a message with a keyword, using the Vigenère cipher. A friend with the same
  keyword can read it again. It is great for puzzles, but too easy to crack for real
  secrets.
sampleRun:
  stdin: ["1", "lemon", "Attack at dawn", "2", "lemon", "Lxfopv ef rnhr", ""]
  expectedSubstrings: ["Lxfopv ef rnhr", "Attack at dawn"]
