from collections import Counter

ALPHABET = "abcdefghijklmnopqrstuvwxyz"
line = input("Text: ")

# Count the letters.
