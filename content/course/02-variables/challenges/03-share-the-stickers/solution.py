stickers = int(input("Stickers: "))
children = int(input("Children: "))

print("Each:", stickers // children)
print("Spare:", stickers % children)
