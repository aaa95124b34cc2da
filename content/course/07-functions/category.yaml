title: Functions
topic: 'Write your own functions with def: parameters, return, None, defaults, scope and docstrings.'
icon: square-function
