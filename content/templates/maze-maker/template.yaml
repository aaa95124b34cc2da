title: Maze maker
kind: other
icon: route
summary: A new maze, and the way out
description: >-
  Digs a different maze every time, with exactly one way from start to end. Trace it with
  your finger, then let the program show you the route.
sampleRun:
  stdin: ["6", ""]
  expectedSubstrings: ["##S ", "E ##", "The way out takes"]
