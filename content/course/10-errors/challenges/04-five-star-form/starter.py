answer = input("Stars: ")

# Keep asking until the rating is valid.
