title: Variables and numbers
topic: Store values in variables, do arithmetic, round numbers and convert between int, float and str.
icon: variable
