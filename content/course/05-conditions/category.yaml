title: Conditions
topic: Make decisions with if, elif and else, using comparisons, booleans, and, or, not and in.
icon: git-branch
