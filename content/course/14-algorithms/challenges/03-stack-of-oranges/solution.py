def count_oranges(layers):
    if layers == 0:
        return 0
    above = count_oranges(layers - 1)
    return layers * layers + above


print(count_oranges(int(input())))
