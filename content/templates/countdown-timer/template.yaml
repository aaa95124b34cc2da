title: Countdown timer
kind: utility
icon: timer
summary: A live timer with a progress bar
description: >-
  Counts down for a cup of tea, a plank or a study session, redrawing one line as it goes.
  Keep the app open while it runs.
sampleRun:
  stdin: ["0:01"]
  expectedSubstrings: ["00:01", "Time is up!"]
