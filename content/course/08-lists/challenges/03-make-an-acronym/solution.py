phrase = input("Phrase: ")

letters = []
for word in phrase.split():
    letters.append(word[0].upper())
print(".".join(letters) + ".")
