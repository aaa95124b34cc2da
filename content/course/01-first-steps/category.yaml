title: First steps
topic: Run your first program, print text, write comments and read an error message.
icon: footprints
