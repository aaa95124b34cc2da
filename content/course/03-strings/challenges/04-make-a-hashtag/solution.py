phrase = input("Phrase: ")

words = phrase.title()
print("#" + words.replace(" ", ""))
