title: Loan payments
kind: calculator
icon: landmark
summary: Monthly cost of a loan
description: >-
  Works out the monthly payment on a fixed-rate loan and how much of it is interest. A
  table shows the debt shrinking year by year.
sampleRun:
  stdin: ["200000", "6", "30"]
  expectedSubstrings: ["1,199.10", "231,676.38"]
