title: Savings goal
kind: calculator
icon: piggy-bank
summary: When will you have enough?
description: >-
  Find out how long it takes to save for something, with interest added every month. A bar
  chart shows your savings growing towards the goal.
sampleRun:
  stdin: ["5000", "500", "150", "4"]
  expectedSubstrings: ["2 years and 5 months"]
