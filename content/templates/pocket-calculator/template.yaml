title: Pocket calculator
kind: calculator
icon: calculator
summary: Whole sums, brackets and all
description: >-
  Type a whole sum such as (2 + 3) * sqrt(16) and reuse the result as ans. It reads the
  sum the way Python reads code, without the risky eval function. Add your own functions
  with one line.
sampleRun:
  stdin: ["(2 + 3) * sqrt(16)", "ans / 8", "1/0", ""]
  expectedSubstrings: ["= 20", "= 2.5", "divide by zero"]
