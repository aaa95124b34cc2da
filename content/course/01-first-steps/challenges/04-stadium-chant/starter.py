# This line supplies the value.
# It is explained later, in Input.
team = input("Team: ")

print(team)
