stamps = [int(n) for n in input().split()]
postage = int(input())

# Find the fewest stamps.
