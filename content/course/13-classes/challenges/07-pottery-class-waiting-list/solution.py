class Course:
    def __init__(self, seats):
        self.seats = seats
        self.booked = []
        self.waiting = []

    def add_person(self, name):
        if name in self.booked:
            return
        if name in self.waiting:
            return
        taken = len(self.booked)
        if taken < self.seats:
            self.booked.append(name)
        else:
            self.waiting.append(name)

    def remove_person(self, name):
        if name in self.waiting:
            self.waiting.remove(name)
        elif name in self.booked:
            self.booked.remove(name)
            self.fill_seat()

    def fill_seat(self):
        if len(self.waiting) > 0:
            first = self.waiting.pop(0)
            self.booked.append(first)


# Leave the code below as it is.
course = Course(int(input("Seats: ")))
changes = input("Changes: ").split()
for change in changes:
    if change[0] == "+":
        course.add_person(change[1:])
    else:
        course.remove_person(change[1:])
print(course.booked)
print(course.waiting)
