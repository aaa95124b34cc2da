title: Loops
topic: Repeat code with for, range and while. Keep totals, use break and continue, and nest loops.
icon: repeat
