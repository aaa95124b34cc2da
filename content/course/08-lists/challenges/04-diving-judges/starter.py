words = input().split()
scores = [int(word) for word in words]

print(sum(scores))
