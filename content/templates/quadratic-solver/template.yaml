title: Quadratic solver
kind: calculator
icon: radical
summary: Roots, turning point and a graph
description: >-
  Solves ax² + bx + c = 0, even when the roots are complex numbers. It also finds the
  turning point and sketches the curve in text.
sampleRun:
  stdin: ["1", "-5", "6"]
  expectedSubstrings: ["x = 2", "x = 3", "(2.5, -0.25)"]
