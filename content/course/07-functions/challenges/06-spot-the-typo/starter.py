def find_typo(right, typed):
    return None


# Leave the code below as it is.
word = input("Correct word: ")
attempt = input("Typed word: ")
typo = find_typo(word, attempt)
if typo is None:
    print("No typos")
else:
    print("Typo at index", typo)
