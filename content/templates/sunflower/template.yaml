title: Sunflower
kind: other
icon: flower-2
summary: A turtle plants golden spirals
description: >-
  The turtle sets each seed 137.5 degrees round from the last, just as a real sunflower
  does, and spirals appear by themselves. Nudge the angle by one degree and see what
  happens.
sampleRun:
  stdin: []
  expectedSubstrings: ["500 seeds"]
