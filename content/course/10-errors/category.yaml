title: Errors
topic: "Read a traceback, catch exceptions with try and except, raise your own and debug."
icon: bug
