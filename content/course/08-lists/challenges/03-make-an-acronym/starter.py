phrase = input()

# Split the phrase into words.
