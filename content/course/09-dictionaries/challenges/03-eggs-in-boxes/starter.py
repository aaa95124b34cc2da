def pack_eggs(eggs, size):
    return 0


# Leave the code below as it is.
egg_count = int(input("Eggs: "))
box_size = int(input("Box size: "))
print(pack_eggs(egg_count, box_size))
