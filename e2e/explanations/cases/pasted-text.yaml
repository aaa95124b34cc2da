- cause: curly-quotes
  source: |
    print(“hi”, ‘there’)
  fixLine: 1
  fixedStdout: |
    hi there

- cause: curly-quotes
  source: |
    print("hi”)
    print(“it’s me”)
  fixLine: 1
  fixedStdout: |
    hi
    it’s me

- cause: curly-quotes
  source: |
    name = "Ana"
    print(f“Hi {name}”)  # “greeting”
  fixLine: 2
  fixedStdout: |
    Hi Ana

- cause: invisible-character
  source: |
    if True:
        print("a b")
  fixLine: 2
  fixedStdout: |
    a b

- cause: lookalike-symbol
  source: |
    print(6 × 2 – 1, "a × b")
  fixLine: 1
  fixedStdout: |
    11 a × b

- cause: lookalike-symbol
  source: |
    print（1，2）
  fixLine: 1
  fixedStdout: |
    1 2

- cause: invalid-character
  source: |
    x = 5 😀
  fixLine: 1

- cause: shell-prompt
  source: |
    >>> x = 2
    >>> print(x)
  fixLine: 1
  fixedStdout: |
    2

- cause: code-fence
  source: |
    ```python
    print(1)
    ```
  fixLine: 1
  fixedStdout: |
    1

- cause: pasted-line-numbers
  source: |
    1 for n in [1]:
    2     print(n)
  fixLine: 1
  fixedStdout: |
    1

- cause: terminal-command
  source: |
    pip install requests
  fixLine: 1

- cause: backtick-quotes
  source: |
    name = "Ana"
    print(`Hi ${name}`)
  fixLine: 2
  fixedStdout: |
    Hi Ana

- cause: unit-in-number
  source: |
    price = £5.50
    print(price)
  fixLine: 1
  fixedStdout: |
    5.5
