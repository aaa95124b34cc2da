def count_oranges(layers):
    return 0


# Leave the code below as it is.
layer_count = int(input("Layers: "))
print(count_oranges(layer_count))
