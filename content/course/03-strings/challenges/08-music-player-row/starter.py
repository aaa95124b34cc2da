# These lines supply the values.
# They are explained later, in Input.
track = int(input("Track: "))
title = input("Title: ")
seconds = int(input("Seconds: "))

print(track, title, seconds)
