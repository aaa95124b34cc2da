title: Password maker
kind: utility
icon: key-round
summary: Strong random passwords
description: >-
  Makes passwords with the secrets module, which is built for the job. Each one mixes
  capitals, small letters and digits, and leaves out lookalikes such as O and 0.
sampleRun:
  stdin: ["16", "y"]
  expectedSubstrings: ["Pick one", "Strength: very strong"]
