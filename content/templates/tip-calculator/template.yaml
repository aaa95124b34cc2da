title: Tip calculator
kind: calculator
icon: receipt
summary: Split a bill and add a tip
description: >-
  Adds a tip to a bill and shares the total between friends. It counts in whole cents, so
  the shares always add up exactly.
sampleRun:
  stdin: ["80", "15", "4"]
  expectedSubstrings: ["12.00", "92.00", "23.00"]
