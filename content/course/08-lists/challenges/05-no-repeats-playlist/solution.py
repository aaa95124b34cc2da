def remove_repeats(songs):
    unique = []
    for song in songs:
        if song not in unique:
            unique.append(song)
    return unique


# Leave the code below as it is.
playlist = input("Songs: ").split()
print(remove_repeats(playlist))
print(len(playlist))
