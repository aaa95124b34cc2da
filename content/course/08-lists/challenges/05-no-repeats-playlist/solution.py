def remove_repeats(songs):
    unique = []
    for song in songs:
        if song not in unique:
            unique.append(song)
    return unique


playlist = input().split()
print(remove_repeats(playlist))
print(len(playlist))
