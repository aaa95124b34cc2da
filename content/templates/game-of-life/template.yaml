title: Game of life
kind: other
icon: sprout
summary: Watch cells live, die and glide
description: >-
  Two simple rules make patterns that blink, grow and crawl across the screen. Start from
  a famous shape or a random soup, or draw your own in patterns.py.
sampleRun:
  stdin: ["glider", "4"]
  expectedSubstrings: ["Generation 4", "5 alive"]
