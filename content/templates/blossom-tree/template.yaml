title: Blossom tree
kind: other
icon: tree-deciduous
summary: A turtle grows a moonlit tree
description: >-
  The turtle draws a cherry tree by moonlight, using a function that calls itself for
  every branch. No two trees are ever the same.
sampleRun:
  stdin: []
  expectedSubstrings: ["blossoms"]
