from collections import Counter

ALPHABET = "abcdefghijklmnopqrstuvwxyz"
line = input("Text: ")

letters = []
for character in line.lower():
    if character in ALPHABET:
        letters.append(character)

top = Counter(letters).most_common(3)
for letter, count in top:
    print(letter, count)
