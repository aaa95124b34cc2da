title: Days between
kind: calculator
icon: calendar-range
summary: Count the days from date to date
description: >-
  Counts the days, weeks and weekdays between two dates, leap years included. Use it to
  count down to a holiday, or to find out how many days old you are.
sampleRun:
  stdin: ["2024-01-01", "2024-12-25"]
  expectedSubstrings: ["Wednesday 25 December 2024", "359", "257"]
