title: Unit converter
kind: converter
icon: ruler
summary: Length, weight, volume and speed
description: >-
  Type an amount such as 5 km and see it in every related unit. The units live in a table
  of their own, so adding one takes a single line.
sampleRun:
  stdin: ["5 km", "2lb", ""]
  expectedSubstrings: ["3.106856 mi", "0.9071847 kg"]
