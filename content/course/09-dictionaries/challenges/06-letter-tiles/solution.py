tiles = input("Tiles: ")
word = input("Word: ")

counts = {}
for tile in tiles:
    so_far = counts.get(tile, 0)
    counts[tile] = so_far + 1

missing = []
for letter in word:
    if counts.get(letter, 0) > 0:
        counts[letter] -= 1
    else:
        missing.append(letter)

if len(missing) == 0:
    print("Yes")
else:
    missing.sort()
    print("Missing:", "".join(missing))
