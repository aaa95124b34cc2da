score = input("Score: ")
dash = score.find("-")
home = int(score[:dash])
away = int(score[dash + 1:])

print("Points:", home + away)
print("Margin:", abs(home - away))
