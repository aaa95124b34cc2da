score = int(input("Score: "))

score += 50
print(score)
score *= 2
print(score)
score = max(score - 120, 0)
print(score)
