title: Binary and hex
kind: converter
icon: binary
summary: See numbers as computers do
description: >-
  Shows a whole number in decimal, binary, octal and hexadecimal. It also lists the powers
  of two that the binary digits stand for.
sampleRun:
  stdin: ["42", "0xff", ""]
  expectedSubstrings: ["0010 1010", "32 + 8 + 2", "255"]
