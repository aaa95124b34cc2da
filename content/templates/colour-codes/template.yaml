title: Colour codes
kind: converter
icon: palette
summary: Hex, RGB and HSL colours
description: >-
  Converts a colour between the codes used on the web. It also measures contrast, so you
  know whether black or white text is easier to read on it.
sampleRun:
  stdin: ["#ff8800", "0, 0, 128", ""]
  expectedSubstrings: ["255, 136, 0", "#000080", "Best text: white"]
