# These lines supply the values.
# They are explained later, in Input.
stickers = int(input("Stickers: "))
children = int(input("Children: "))

print("Each:", stickers / children)
