def find_typo(right, typed):
    for index in range(len(right)):
        if right[index] != typed[index]:
            return index
    return None


word = input("Correct word: ")
attempt = input("Typed word: ")
typo = find_typo(word, attempt)
if typo is None:
    print("No typos")
else:
    print("Typo at index", typo)
