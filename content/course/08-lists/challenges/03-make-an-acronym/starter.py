phrase = input("Phrase: ")

# Split the phrase into words.
