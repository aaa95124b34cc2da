def pack_eggs(eggs, size):
    return eggs // size, eggs % size


egg_count = int(input())
box_size = int(input())
print(pack_eggs(egg_count, box_size))
