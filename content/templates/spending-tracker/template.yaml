title: Spending tracker
kind: utility
icon: wallet
summary: See where your money goes
description: >-
  Note what you spend and get a chart of each month by category. Everything is saved in a
  CSV file, the kind that spreadsheets open.
sampleRun:
  stdin: ["1", "12.50", "food", "1", "30", "travel", "2", ""]
  expectedSubstrings: ["Saved", "travel", "42.50"]
