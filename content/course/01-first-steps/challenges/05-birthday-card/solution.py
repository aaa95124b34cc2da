name = input("Name: ")

print("Dear ", name, ",", sep="")
print("Happy birthday,", name, end="")
print("!")
