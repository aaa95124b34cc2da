- cause: foreign-comment
  source: |
    // it's a note
    print(1)
  fixLine: 1
  fixedStdout: |
    1

- cause: foreign-comment
  source: |
    x = 5 // the first value
    print(x)
  fixLine: 1
  fixedStdout: |
    5

- cause: block-comment
  source: |
    /* a note
       over two lines */
    print(1)
  fixLine: 1
  fixedStdout: |
    1

- cause: print-statement
  source: |
    print "a", 1  # note
    if True:
        print "b"
  fixLine: 1
  fixedStdout: |
    a 1
    b

- cause: brace-block
  source: |
    x = 2
    if (x > 1) {
        print("big")
    } else {
        print("small")
    }
  fixLine: 2
  fixedStdout: |
    big

- cause: else-if
  source: |
    x = 2
    if x == 1:
        print(1)
    else if x == 2:
        print(2)
  fixLine: 4
  fixedStdout: |
    2

- cause: symbolic-logic-operator
  source: |
    x = 2
    if x > 1 && x < 3 || x == 9:
        print("a && b")
  fixLine: 2
  fixedStdout: |
    a && b

- cause: exclamation-not
  source: |
    done = False
    if !done:
        print("go!")
  fixLine: 2
  fixedStdout: |
    go!

- cause: increment-operator
  source: |
    count = 0
    count++
    print(count)
  fixLine: 2
  fixedStdout: |
    1

- cause: variable-declaration
  source: |
    int age = 5
    let name = "Bo"
    print(name, age)
  fixLine: 1
  fixedStdout: |
    Bo 5

- cause: foreign-function-keyword
  source: |
    function greet(name):
        print(name)
    greet("Bo")
  fixLine: 1
  fixedStdout: |
    Bo

- cause: c-style-for
  source: |
    for (i = 0; i < 2; i++):
        print(i)
  fixLine: 1
  fixedStdout: |
    0
    1

- cause: for-to-loop
  source: |
    for i = 1 to 2:
        print(i)
  fixLine: 1
  fixedStdout: |
    1
    2

- cause: foreach-loop
  source: |
    for (n in [1, 2]):
        print(n)
  fixLine: 1
  fixedStdout: |
    1
    2

- cause: new-keyword
  source: |
    class Dog:
        legs = 4
    dog = new Dog()
    print(dog.legs)
  fixLine: 3
  fixedStdout: |
    4

- cause: catch-keyword
  source: |
    try:
        int("a")
    catch ValueError:
        print("no")
  fixLine: 3
  fixedStdout: |
    no

- cause: throw-keyword
  source: |
    if False:
        throw ValueError("no")
    print(1)
  fixLine: 2
  fixedStdout: |
    1

- cause: then-keyword
  source: |
    if 1 < 2 then
        print("yes")
  fixLine: 1
  fixedStdout: |
    yes

- cause: question-mark-conditional
  source: |
    age = 20
    kind = age > 17 ? "adult" : "child"
    print(kind)
  fixLine: 2
  fixedStdout: |
    adult

- cause: dollar-variable
  source: |
    $name = "Bo"
    print($name)
  fixLine: 1
  fixedStdout: |
    Bo

- cause: extends-keyword
  source: |
    class Pet:
        legs = 4
    class Dog extends Pet:
        pass
    print(Dog.legs)
  fixLine: 3
  fixedStdout: |
    4

- cause: python2-raise
  source: |
    if False:
        raise ValueError, "no"
    print(1)
  fixLine: 2
  fixedStdout: |
    1

- cause: reversed-import
  source: |
    import sqrt from math
    print(sqrt(4))
  fixLine: 1
  fixedStdout: |
    2.0

- cause: foreign-print
  source: |
    echo "hi"
  fixLine: 1
  fixedStdout: |
    hi

- cause: switch-statement
  source: |
    x = 1
    switch x:
        case 1:
            print(1)
  fixLine: 2

- cause: do-while-loop
  source: |
    do:
        print(1)
    while False
  fixLine: 1
