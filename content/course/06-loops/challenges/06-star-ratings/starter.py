total = 0
count = 0
line = input("Rating, or done: ")
# Keep reading until "done".
