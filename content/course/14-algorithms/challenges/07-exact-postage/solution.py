words = input("Stamps: ").split()
stamps = [int(word) for word in words]
postage = int(input("Postage: "))

best = {0: 0}
for amount in range(1, postage + 1):
    options = []
    for stamp in stamps:
        rest = amount - stamp
        if rest in best:
            count = best[rest] + 1
            options.append(count)
    if len(options) > 0:
        best[amount] = min(options)

print(best.get(postage, "Impossible"))
