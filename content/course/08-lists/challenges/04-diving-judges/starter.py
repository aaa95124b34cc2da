words = input("Scores: ").split()
scores = [int(word) for word in words]

print(sum(scores))
