# This line supplies the value.
# It is explained later, in Input.
phrase = input("Phrase: ")

print("#" + phrase)
