class Course:
    def __init__(self, seats):
        self.seats = seats
        self.booked = []
        self.waiting = []

    def add_person(self, name):
        return None

    def remove_person(self, name):
        return None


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
