title: Roman numerals
kind: converter
icon: columns-3
summary: From 1994 to MCMXCIV and back
description: >-
  Converts numbers to Roman numerals and back, and shows how the parts add up. If a
  numeral breaks the rules, it suggests the usual spelling.
sampleRun:
  stdin: ["1994", "mmxxvi", ""]
  expectedSubstrings: ["1994 = MCMXCIV", "2026 = MMXXVI"]
