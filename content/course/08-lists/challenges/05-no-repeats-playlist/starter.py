def remove_repeats(songs):
    return songs


playlist = input().split()
print(remove_repeats(playlist))
print(len(playlist))
