total = 0
count = 0
# Read lines until one is "done".
