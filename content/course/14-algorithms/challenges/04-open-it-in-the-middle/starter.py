page_count = int(input("Pages: "))
target = int(input("Find page: "))

# Print each page that you open.
