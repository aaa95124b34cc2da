class Speaker:
    def __init__(self):
        self.volume = 5

    def turn_up(self):
        return None

    def turn_down(self):
        return None


# Leave the code below as it is.
speaker = Speaker()
for press in input("Presses: "):
    if press == "+":
        speaker.turn_up()
    else:
        speaker.turn_down()
print(speaker.volume)
