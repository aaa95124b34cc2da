title: Small algorithms
topic: "Classic ways to solve problems: searching, sorting, stacks, queues, recursion and speed."
icon: route
