- cause: misspelled-method
  source: |
    xs = []
    xs.apend(1)
    xs.apend(2)
    print(xs)
  fixLine: 2
  fixedStdout: |
    [1, 2]

- cause: misspelled-method
  source: |
    word = (" a "
        .strip()
        .uper())
    print(word)
  fixLine: 3
  fixedStdout: |
    A

- cause: foreign-method
  source: |
    xs = []
    xs.push(1)
    print(xs)
  fixLine: 2
  fixedStdout: |
    [1]

- cause: function-as-method
  source: |
    print([1].length)
  fixLine: 1
  fixedStdout: |
    1

- cause: reversed-join
  source: |
    words = ["a", "b"]
    print(words.join("-"))
  fixLine: 2
  fixedStdout: |
    a-b

- cause: datetime-module
  source: |
    import datetime
    print(datetime.now().year > 2000)
  fixLine: 2
  fixedStdout: |
    True

- cause: doubled-module-name
  source: |
    from datetime import datetime
    print(datetime.datetime(2020, 1, 1).year)
  fixLine: 2
  fixedStdout: |
    2020

- cause: overwritten-module
  source: |
    import random
    random = random.randint(1, 1)
    print(random, random.randint(2, 2))
  fixLine: 2
  fixedStdout: |
    1 2

- cause: dot-on-dictionary
  source: |
    pet = {"name": "Rex"}
    print(f"{pet.name}")
  fixLine: 2
  fixedStdout: |
    Rex

- cause: empty-braces
  source: |
    xs = {}
    xs.append(1)
    print(xs)
  fixLine: 1
  fixedStdout: |
    [1]

- cause: append-to-dictionary
  source: |
    ages = {}
    ages.add("a", 1)
    print(ages)
  fixLine: 2
  fixedStdout: |
    {'a': 1}

- cause: list-method-on-tuple
  source: |
    xs = (1, 2)
    xs.append(3)
    print(xs)
  fixLine: 1
  fixedStdout: |
    [1, 2, 3]

- cause: list-method-on-iterator
  source: |
    xs = range(2)
    xs.reverse()
    print(xs)
  fixLine: 1
  fixedStdout: |
    [1, 0]

- cause: list-method-on-text
  source: |
    word = "a"
    word.append("b")
    print(word)
  fixLine: 2
  fixedStdout: |
    ab

- cause: text-method-on-number
  source: |
    n = int("1")
    n.isdigit()
  fixLine: 2

- cause: text-method-on-list
  source: |
    words = ["a"]
    for word in words:
        print(words.upper())
  fixLine: 3
  fixedStdout: |
    A

- cause: dot-separator
  source: |
    age = 4
    print("Age".age)
  fixLine: 2
  fixedStdout: |
    Age 4

- cause: unknown-module-member
  files:
    main.py: |
      import tools
      tools.triple(1)
    tools.py: |
      def halve(n):
          pass
  fixLine: 2

- cause: method-of-other-type
  source: |
    xs = [1]
    xs.keys()
  fixLine: 2

- cause: in-place-result
  source: |
    xs = []
    for n in [1, 2]:
        xs = xs.append(n)
    print(xs)
  fixLine: 3
  fixedStdout: |
    [1, 2]

- cause: attribute-without-self
  source: |
    class A:
        def __init__(self, x):
            x = x
    print(A(1).x)
  fixLine: 3
  fixedStdout: |
    1

- cause: parameter-not-stored
  source: |
    class A:
        def __init__(self, x, y):
            self.x = x
    print(A(1, 2).y)
  fixLine: 3
  fixedStdout: |
    2

- cause: missing-super-init
  source: |
    class A:
        def __init__(self, x):
            self.x = x
    class B(A):
        def __init__(self, x, y):
            self.y = y
    print(B(1, 2).x)
  fixLine: 6
  fixedStdout: |
    1

- cause: method-outside-class
  source: |
    class A:
        x = 1
    def show(self):
        print(self.x)
    A().show()
  fixLine: 3
  fixedStdout: |
    1

- cause: private-attribute
  source: |
    class A:
        def __init__(self):
            self.__x = 1
    print(A().__x)
  fixLine: 4

- cause: misspelled-attribute
  source: |
    class A:
        def __init__(self):
            self.name = "a"
    print(A().nmae)
  fixLine: 4
  fixedStdout: |
    a

- cause: attribute-set-later
  source: |
    class A:
        def load(self):
            self.size = 1
    print(A().size)
  fixLine: 1

- cause: unknown-attribute
  source: |
    class A:
        size = 1
    A().fly()
  fixLine: 3

- cause: shadowed-module
  files:
    main.py: |
      import random
      print(random.randint(1, 2))
    random.py: |
      x = 1
  fixLine: 2
