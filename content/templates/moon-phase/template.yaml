title: Moon phase
kind: other
icon: moon
summary: Tonight's moon, drawn in text
description: >-
  Draws the moon for today or any other date, and says when the next full moon is due. It
  uses the average lunar month, so it is accurate to about a day.
sampleRun:
  stdin: ["2024-04-23"]
  expectedSubstrings: ["Full moon", "Next new moon"]
