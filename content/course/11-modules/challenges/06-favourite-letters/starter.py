from collections import Counter

ALPHABET = "abcdefghijklmnopqrstuvwxyz"
line = input()

# Count the letters.
