title: Temperature
kind: converter
icon: thermometer
summary: Celsius, Fahrenheit and Kelvin
description: >-
  Type a temperature such as 21C or 70F and see it on all three scales. It knows that
  nothing is colder than absolute zero.
sampleRun:
  stdin: ["100C", ""]
  expectedSubstrings: ["212.00 °F", "373.15 K"]
