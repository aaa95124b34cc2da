title: Input
topic: Ask questions with input, read numbers, tidy up answers and plan a whole program.
icon: text-cursor-input
