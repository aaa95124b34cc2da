title: Habit streak
kind: utility
icon: flame
summary: Tick off a habit every day
description: >-
  Run it once a day to tick off your habit and keep your streak alive. It remembers every
  day you did it and marks them on a calendar.
sampleRun:
  stdin: ["y"]
  expectedSubstrings: ["Current streak: 1", "Best streak:"]
