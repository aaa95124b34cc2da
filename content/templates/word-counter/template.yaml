title: Word counter
kind: utility
icon: file-text
summary: Length and favourite words of a text
description: >-
  Type or paste some writing to count its words and sentences. It estimates the reading
  time and charts the words you use most.
sampleRun:
  stdin: ["The cat sat. The cat ran!", "", ""]
  expectedSubstrings: ["Words:      6", "Sentences:  2", "cat"]
