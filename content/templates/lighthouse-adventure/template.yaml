title: The lighthouse
kind: game
icon: compass
summary: A text adventure you can extend
description: >-
  A ship is heading for the rocks and the lighthouse is dark. Explore, collect what you
  need and light the lamp. The whole world lives in world.py, so you can write your own
  story.
sampleRun:
  stdin: ["east", "take", "west", "north", "east", "take", "west", "down", "take", "up", "up"]
  expectedSubstrings: ["You take the key", "== Lamp room =="]
