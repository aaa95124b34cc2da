tiles = input("Tiles: ")
word = input("Word: ")

# Can the tiles spell the word?
