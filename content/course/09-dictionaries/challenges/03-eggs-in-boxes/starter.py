def pack_eggs(eggs, size):
    return 0


egg_count = int(input())
box_size = int(input())
print(pack_eggs(egg_count, box_size))
