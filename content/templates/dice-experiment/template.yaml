title: Dice experiment
kind: other
icon: dices
summary: Roll thousands, see the curve
description: >-
  Rolls a handful of dice thousands of times and charts the totals next to the exact odds.
  Add more dice and watch a bell curve appear.
sampleRun:
  stdin: ["2", "1000"]
  expectedSubstrings: ["16.7%", "Expected average: 7.00"]
