def count_oranges(layers):
    if layers == 0:
        return 0
    above = count_oranges(layers - 1)
    return layers * layers + above


# Leave the code below as it is.
layer_count = int(input("Layers: "))
print(count_oranges(layer_count))
