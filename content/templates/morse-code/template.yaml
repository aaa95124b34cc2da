title: Morse code
kind: converter
icon: radio
summary: Text to dots and back
description: >-
  Turns a message into Morse code, or Morse code back into text. It works out the
  direction from what you type.
sampleRun:
  stdin: ["SOS", ".... .. / -.-- --- ..-", ""]
  expectedSubstrings: ["... --- ...", "HI YOU"]
