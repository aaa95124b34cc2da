saying = input("Saying: ")
author = input("Author: ")

print(f'"{saying.strip()}"')
print(f"  - {author.strip()}")
