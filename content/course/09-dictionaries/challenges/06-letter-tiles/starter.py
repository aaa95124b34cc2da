tiles = input()
word = input()

# Can the tiles spell the word?
