class Speaker:
    def __init__(self):
        self.volume = 5

    def turn_up(self):
        if self.volume < 10:
            self.volume += 1

    def turn_down(self):
        if self.volume > 0:
            self.volume -= 1


speaker = Speaker()
for press in input():
    if press == "+":
        speaker.turn_up()
    else:
        speaker.turn_down()
print(speaker.volume)
