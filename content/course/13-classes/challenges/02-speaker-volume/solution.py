class Speaker:
    def __init__(self):
        self.volume = 5

    def turn_up(self):
        if self.volume < 10:
            self.volume += 1

    def turn_down(self):
        if self.volume > 0:
            self.volume -= 1


# Leave the code below as it is.
speaker = Speaker()
for press in input("Presses: "):
    if press == "+":
        speaker.turn_up()
    else:
        speaker.turn_down()
print(speaker.volume)
