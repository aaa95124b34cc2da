# These lines supply the values.
# They are explained later, in Input.
saying = input("Saying: ")
author = input("Author: ")

print(saying)
print(author)
