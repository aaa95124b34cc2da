title: Rainbow loops
kind: other
icon: loader-pinwheel
summary: A turtle draws looping gear art
description: >-
  The turtle follows a pen on a small wheel rolling inside a big ring, shifting colour as
  it goes. Change the three numbers at the top for a completely different pattern.
sampleRun:
  stdin: []
  expectedSubstrings: ["32 petals"]
