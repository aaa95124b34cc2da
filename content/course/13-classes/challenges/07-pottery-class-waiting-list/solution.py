class Course:
    def __init__(self, seats):
        self.seats = seats
        self.booked = []
        self.waiting = []

    def add_person(self, name):
        known = self.booked + self.waiting
        if name in known:
            return
        if len(self.booked) < self.seats:
            self.booked.append(name)
        else:
            self.waiting.append(name)

    def remove_person(self, name):
        if name in self.waiting:
            self.waiting.remove(name)
        elif name in self.booked:
            self.booked.remove(name)
            if len(self.waiting) > 0:
                first = self.waiting.pop(0)
                self.booked.append(first)


# Leave the code below as it is.
course = Course(int(input("Seats: ")))
for change in input("Changes: ").split():
    if change[0] == "+":
        course.add_person(change[1:])
    else:
        course.remove_person(change[1:])
print(course.booked)
print(course.waiting)
