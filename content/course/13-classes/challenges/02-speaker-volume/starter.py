class Speaker:
    def __init__(self):
        self.volume = 5

    def turn_up(self):
        return None

    def turn_down(self):
        return None


speaker = Speaker()
for press in input():
    if press == "+":
        speaker.turn_up()
    else:
        speaker.turn_down()
print(speaker.volume)
