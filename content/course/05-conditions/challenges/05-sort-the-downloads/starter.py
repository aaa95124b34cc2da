name = input("File name: ")
print("Other")
