title: Silly stories
kind: other
icon: book-open
summary: Your words in a surprise tale
description: >-
  Asks for a few words, then drops them into a story you have not seen. Write a new story
  with blanks in curly brackets and the program works out what to ask.
sampleRun:
  stdin: ["wobbly", "llama", "noodles", "Zed", "Paris"]
  expectedSubstrings: ["wobbly", "llama", "noodles", "Zed", "Paris"]
