words = input("Scores: ").split()
scores = [int(word) for word in words]

scores.sort()
print(sum(scores[1:-1]))
