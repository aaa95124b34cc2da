- cause: missing-indent
  source: |
    for n in [1, 2]:
    print(n)
    print(n * 2)
    print("done")
  fixLine: 2
  fixedStdout: |
    1
    2
    2
    4
    done

- cause: missing-indent
  source: |
    def area(w):
    result = w * w
    return result
    print(area(2))
  fixLine: 2
  fixedStdout: |
    4

- cause: missing-indent
  source: |
    def f():
    	for n in [1]:
    	print(n)
    f()
  fixLine: 3
  fixedStdout: |
    1

- cause: missing-indent
  source: |
    n = 0
    while n < 2:
    print(n)
    n += 1
    print("end", n)
  fixLine: 3
  fixedStdout: |
    0
    1
    end 2

- cause: missing-indent
  source: |
    if True:
    print(1)
    print(2)
    else:
    print(3)
  fixLine: 2
  fixedStdout: |
    1
    2

- cause: missing-indent
  source: |
    for n in [1, 2]:
    if n > 1:
        print(n)
  fixLine: 2
  fixedStdout: |
    2

- cause: empty-block
  source: |
    if True:
        # later
    else:
        print(1)
  fixLine: 1
  fixedStdout: ""

- cause: unexpected-indent
  source: |
    x = 1
        print(x)
        print(2)
    print(3)
  fixLine: 2
  fixedStdout: |
    1
    2
    3

- cause: unexpected-indent
  source: |2
     x = 1
    print(x)
  fixLine: 1
  fixedStdout: |
    1

- cause: line-left-block
  source: |
    for n in [1, 2]:
        a = n
    b = a
        print(b)
  fixLine: 3
  fixedStdout: |
    1
    2

- cause: mixed-tabs
  source: |
    if True:
        print(1)
    	print(2)
  fixLine: 3
  fixedStdout: |
    1
    2

- cause: misaligned-clause
  source: |
    if False:
        print(1)
        else:
            print(2)
  fixLine: 3
  fixedStdout: |
    2

- cause: misaligned-clause
  source: |
    for n in [1]:
        if n > 1:
            print(1)
          else:
            print(2)
  fixLine: 4
  fixedStdout: |
    2

- cause: inconsistent-indent
  source: |
    for n in [1, 2]:
        a = n
       print(a)
  fixLine: 3
  fixedStdout: |
    1
    2

- cause: inconsistent-indent
  source: |
    for n in [1, 2]:
         a = n
        print(a)
  fixLine: 2
  fixedStdout: |
    1
    2

- cause: interrupted-clause
  source: |
    if True:
        print(1)
    print(2)
    else:
        print(3)
  fixLine: 3
  fixedStdout: |
    1
    2
