name = input("File name: ").lower()
is_jpg = name.endswith(".jpg")
is_png = name.endswith(".png")

if is_jpg or is_png:
    print("Photos")
elif name.endswith(".mp3"):
    print("Music")
else:
    print("Other")
