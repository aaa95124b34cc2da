page_count = int(input())
target = int(input())

# Print each page that you open.
