- cause: misspelled-name
  source: |
    größe = 5
    print(f"é {gröse} {gröse}")  # gröse
  fixLine: 2
  fixedStdout: |
    é 5 5

- cause: misspelled-name
  source: |
    pirnt("hi")
  fixLine: 1
  fixedStdout: |
    hi

- cause: misspelled-name
  source: |
    totl = 0
    for n in [1, 2]:
        total += n
    print(total)
  fixLine: 1
  fixedStdout: |
    3

- cause: misspelled-name
  source: |
    names = ["a"]
    for n in names:
        print(name)
  fixLine: 3
  fixedStdout: |
    a

- cause: wrong-capitalisation
  source: |
    Print("a")
    Print("b")
  fixLine: 1
  fixedStdout: |
    a
    b

- cause: renamed-variable
  source: |
    def double(number):
        return num * 2
    print(double(2))
  fixLine: 2
  fixedStdout: |
    4

- cause: foreign-constant
  source: |
    a = true
    b = false
    print(a, b, null)
  fixLine: 1
  fixedStdout: |
    True False None

- cause: python2-function
  source: |
    print(raw_input())
  stdin:
    - a
  fixLine: 1
  fixedStdout: |
    a

- cause: foreign-function
  source: |
    console.log("hi")
  fixLine: 1
  fixedStdout: |
    hi

- cause: this-keyword
  source: |
    class A:
        def __init__(self):
            this.x = 1
    print(A().x)
  fixLine: 3
  fixedStdout: |
    1

- cause: self-outside-method
  source: |
    print(self.name)
  fixLine: 1

- cause: missing-self-parameter
  source: |
    class A:
        x = 1
        def show(slef):
            print(self.x)
    A().show()
  fixLine: 3
  fixedStdout: |
    1

- cause: missing-self-prefix
  source: |
    class A:
        def __init__(self):
            self.w = 2
            self.h = 3
        def area(self):
            return w * h
    print(A().area())
  fixLine: 6
  fixedStdout: |
    6

- cause: end-keyword
  source: |
    if True:
        print(1)
    end
  fixLine: 3
  fixedStdout: |
    1

- cause: misspelled-keyword
  source: |
    while True:
        Break
    print(1)
  fixLine: 2
  fixedStdout: |
    1

- cause: method-as-function
  source: |
    print(upper("a"))
  fixLine: 1
  fixedStdout: |
    A

- cause: missing-quotes
  source: |
    ages = {"bo": 1}
    print(ages[bo])
  fixLine: 2
  fixedStdout: |
    1

- cause: missing-quotes
  source: |
    answer = input()
    if answer == stop:
        print(1)
  stdin:
    - stop
  fixLine: 2
  fixedStdout: |
    1

- cause: missing-quotes
  source: |
    pets = [cat, dog]
    print(pets)
  fixLine: 1
  fixedStdout: |
    ['cat', 'dog']

- cause: undefined-variable
  source: |
    price = 1
    print(price * quantity)
  fixLine: 2

- cause: undefined-variable
  source: |
    score1 = 1
    print(score2)
  fixLine: 2

- cause: undefined-variable
  source: |
    x = 1
    print(y)
  fixLine: 2

- cause: undefined-function
  source: |
    greet()
  fixLine: 1

- cause: method-without-object
  source: |
    class A:
        def bark(self):
            pass
    bark()
  fixLine: 4

- cause: comparison-as-assignment
  source: |
    age == 5
    print(age)
  fixLine: 1
  fixedStdout: |
    5

- cause: colon-as-assignment
  source: |
    age: 5
    print(age)
  fixLine: 1
  fixedStdout: |
    5

- cause: missing-start-value
  source: |
    for n in [2, 3]:
        total = total + n
    print(total)
  fixLine: 1
  fixedStdout: |
    5

- cause: missing-start-value
  source: |
    def f():
        for n in [2, 3]:
            product *= n
        return product
    print(f())
  fixLine: 2
  fixedStdout: |
    6

- cause: missing-start-value
  source: |
    for n in [2, 3]:
        found.append(n)
    print(found)
  fixLine: 1
  fixedStdout: |
    [2, 3]

- cause: loop-variable-unset
  source: |
    while word != "q":
        word = input()
    print(word)
  stdin:
    - a
    - q
  fixLine: 1
  fixedStdout: |
    q

- cause: call-before-definition
  source: |
    greet()

    def greet():
        print("hi")
  fixLine: 1
  fixedStdout: |
    hi

- cause: use-before-assignment
  source: |
    print(age)
    age = 4
  fixLine: 1
  fixedStdout: |
    4

- cause: skipped-assignment
  source: |
    if 1 > 2:
        grade = "A"
    print(grade)
  fixLine: 1

- cause: deleted-variable
  source: |
    x = 1
    del x
    print(x)
  fixLine: 3

- cause: temporary-variable
  source: |
    xs = [n for n in range(2)]
    print(n)
  fixLine: 2

- cause: local-used-outside
  source: |
    def add(a, b):
        total = a + b
        return total
    add(1, 2)
    print(total)
  fixLine: 4
  fixedStdout: |
    3

- cause: local-used-outside
  source: |
    def add(a, b):
        total = a + b

    add(1, 2)
    print(total)
  fixLine: 4
  fixedStdout: |
    3

- cause: local-used-outside
  source: |
    def show():
        print(name)
    def main():
        name = "Bo"
        show()
    main()
  fixLine: 1
  fixedStdout: |
    Bo

- cause: missing-global
  source: |
    score = 0
    lives = 3
    def hit():
        """Scores."""
        score += 1
        lives = lives - 1
    hit()
    print(score, lives)
  fixLine: 5
  fixedStdout: |
    1 2

- cause: missing-nonlocal
  source: |
    def outer():
        n = 0
        def inner():
            n += 1
        inner()
        return n
    print(outer())
  fixLine: 4
  fixedStdout: |
    1

- cause: local-shadows-function
  source: |
    def f(xs):
        sum = sum(xs)
        return sum
    print(f([1, 2]))
  fixLine: 2
  fixedStdout: |
    3

- cause: missing-import
  source: |
    """Dice."""
    print(random.randint(1, 1))
  fixLine: 2
  fixedStdout: |
    1

- cause: module-name-not-imported
  source: |
    from math import sqrt
    print(math.floor(sqrt(5)))
  fixLine: 1
  fixedStdout: |
    2

- cause: import-alias-ignored
  source: |
    import math as m
    print(math.floor(1.5))
  fixLine: 2
  fixedStdout: |
    1

- cause: missing-module-prefix
  source: |
    import math
    print(sqrt(4), sqrt(9))
  fixLine: 2
  fixedStdout: |
    2.0 3.0

- cause: missing-member-import
  source: |
    print(sqrt(4))
  fixLine: 1
  fixedStdout: |
    2.0

- cause: missing-member-import
  files:
    main.py: |
      print(double(2))
    tools.py: |
      def double(n):
          return n * 2
  fixLine: 1
  fixedStdout: |
    4

- cause: variable-in-other-file
  files:
    main.py: |
      import tools
      rate = 2
      tools.show()
    tools.py: |
      def show():
          print(rate)
  fixLine: 2

- cause: third-party-alias
  source: |
    print(np.array([1]))
  fixLine: 1
