def count_oranges(layers):
    return 0


print(count_oranges(int(input())))
