title: Grade planner
kind: calculator
icon: graduation-cap
summary: The mark you need in the final
description: >-
  Enter your marks so far and how much each one counts. It works out your weighted average
  and the mark you need in the rest of the course for every grade.
sampleRun:
  stdin: ["72", "30", "85", "30", ""]
  expectedSubstrings: ["Average so far: 78.5%", "82.3%"]
