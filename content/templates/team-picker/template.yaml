title: Team picker
kind: utility
icon: users
summary: Fair random teams in a moment
description: >-
  Shuffles a list of names into teams that differ in size by one player at most. Nobody
  gets picked last.
sampleRun:
  stdin: ["Ana, Ben, Chen, Dara, Eli", "2"]
  expectedSubstrings: ["Team 1", "Team 2", "Chen"]
