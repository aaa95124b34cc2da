title: Prime factors
kind: calculator
icon: divide
summary: Break a number into primes
description: >-
  Tells you whether a number is prime and, if not, shows the division ladder you would
  write in class. It also lists every number that divides it.
sampleRun:
  stdin: ["360", "97", ""]
  expectedSubstrings: ["2^3 × 3^2 × 5", "24 divisors", "97 is prime"]
