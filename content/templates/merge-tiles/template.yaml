title: Merge tiles
kind: game
icon: grid-2x2
summary: Slide and double up to 2048
description: >-
  Slide the tiles so that equal numbers join and double. Reach 2048 before the grid fills
  up. You can type several moves at once.
sampleRun:
  stdin: ["l", "urd", "q"]
  expectedSubstrings: ["Final score:"]
