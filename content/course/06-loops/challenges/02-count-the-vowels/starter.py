text = input("Text: ")
count = 0
# Look at each letter in turn.
print(count)
