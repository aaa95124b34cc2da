def remove_repeats(songs):
    return songs


# Leave the code below as it is.
playlist = input("Songs: ").split()
print(remove_repeats(playlist))
print(len(playlist))
