export const GENERIC_TIMEOUT_TEXT =
  "Your program worked for too long, so it was stopped. The usual cause is an endless loop. Check that every ‹while› loop changes the values in its condition, or reaches a ‹break›.";

const NETWORK_TEXT =
  "A network connection failed. Programs in Pynook run offline, so keep the data that you need in a variable or a project file.";
const PROCESS_TEXT =
  "This line works with another running program, which isn't possible on a phone. Do the work in Python functions instead.";
const WARNING_TEXT =
  "Python raised a warning as an error. Read its message above: it names something that may not work as you expect.";
const GROUP_TEXT =
  "Several errors happened together. Each is listed above with its own line. Start with the first.";

const GENERIC_TEXTS: Record<string, string> = {
  ArithmeticError:
    "A calculation had no usable answer. Print the numbers on this line to see which one is unexpected.",
  AssertionError:
    "An ‹assert› checked something that turned out to be false. Print the values that it compares to see which one is wrong.",
  AttributeError:
    "The value before the dot doesn't have the name after the dot. Check the spelling, and use ‹print(type(value))› to see what kind of value it is.",
  BaseException:
    "Your program was stopped by an exception that nothing caught. Read the last line of the message above, then look at the line that it names.",
  BaseExceptionGroup: GROUP_TEXT,
  BlockingIOError:
    "A file or stream wasn't ready, and it was told not to wait. Open it in the ordinary way with ‹open()›.",
  BrokenPipeError:
    "The program wrote to a connection that was already closed. Write before you close it.",
  BufferError:
    "Some raw bytes are in use, so their size can't change. Release the ‹memoryview› first, or work on a copy.",
  ChildProcessError: PROCESS_TEXT,
  ConnectionError: NETWORK_TEXT,
  EOFError:
    "The program asked for more input, but there was none left. Check how many times it calls ‹input()›.",
  Exception:
    "Your program raised an error that nothing caught. Read the last line of the message above. To carry on after it, use ‹try› and ‹except›.",
  ExceptionGroup: GROUP_TEXT,
  FileExistsError:
    'A file or folder with this name already exists. Choose another name, or open the file with ‹"w"› to replace it or ‹"a"› to add to it.',
  FileNotFoundError:
    "There is no file with this name in your project. Check the spelling, or write the file before you read it.",
  FloatingPointError:
    "A calculation with decimal numbers failed. Print the numbers on this line to find one that is extremely large or small.",
  GeneratorExit:
    "A generator was closed while it was still running. Let it finish, and don't raise ‹GeneratorExit› yourself.",
  ImportError:
    "Python couldn't import this name. Check its spelling and capital letters, and that it belongs to this module.",
  IndentationError:
    "The spaces at the start of this line don't fit the lines around it. Indent after a line that ends in ‹:›, and line up lines that belong together.",
  IndexError:
    "The program asked for a position that doesn't exist. Positions start at 0, so the last one is one less than the length.",
  InterruptedError: "The system interrupted this line while it was waiting. Run the program again.",
  IsADirectoryError:
    "This name belongs to a folder, but the line uses it as a file. Add the name of a file inside it.",
  KeyError:
    "The program looked up a key that isn't there. Check its spelling, or test for it first with ‹in›.",
  KeyboardInterrupt:
    "The program was interrupted before it finished. Run it again to start from the top.",
  LookupError:
    "The program looked up something that doesn't exist. Check the name, key or position on this line.",
  MemoryError:
    "The program ran out of memory. Look for a list or text that grows in an endless loop, or for a very large size.",
  ModuleNotFoundError:
    "Python can't find this module. You can import the standard library and your project's own files. Check the spelling.",
  NameError:
    "Python doesn't know this name. Check its spelling and capital letters, and give it a value before this line runs.",
  NotADirectoryError:
    "This name belongs to a file, but the line uses it as a folder. Check each part of the path.",
  NotImplementedError:
    "This function hasn't been written yet, or isn't available on a phone. If it is yours, replace the ‹raise› line with its code.",
  OSError:
    "The system couldn't do what this line asked. Programs here can use their project's files, but not the internet or other apps.",
  OverflowError:
    "A number became too large for this calculation. Check for a power or a loop that grows faster than you meant.",
  PermissionError:
    "The program isn't allowed to use this file. Use a plain file name such as ‹notes.txt›, which is kept in your project.",
  ProcessLookupError: PROCESS_TEXT,
  PythonFinalizationError:
    "This line ran while Python was already shutting down. Move it into the main part of your program.",
  RecursionError:
    "Functions called each other too many times without finishing. A function that calls itself needs a case in which it stops.",
  ReferenceError:
    "A weak reference points to a value that no longer exists. Keep the value in a variable while you need it.",
  RuntimeError:
    "Something went wrong while this line ran. The last line of the message above says what.",
  StopAsyncIteration:
    "‹anext()› asked for another item, but none was left. Use ‹async for›, which stops by itself.",
  StopIteration:
    "‹next()› asked for another item, but none was left. Use a ‹for› loop, which stops by itself.",
  SyntaxError:
    "Python couldn't read this line, so nothing ran. Check its brackets, quotes, commas and colons, and those of the line above.",
  SystemError:
    "Something went wrong inside Python itself. Try writing this line in a different way.",
  SystemExit:
    "The program ended itself with ‹exit()› and reported a problem. Check the condition that led to this line.",
  TabError: "The indentation mixes tabs and spaces. Indent every line with spaces only.",
  TimeoutError:
    "The program waited for something that didn't finish in time. Allow it longer, or give it less to do.",
  TypeError:
    "This line uses a value of the wrong kind, such as text where a number is needed. Use ‹print(type(value))› to see what each value is.",
  UnboundLocalError:
    "The function uses a variable before giving it a value. Set it earlier in the function, or pass it in.",
  UnicodeDecodeError:
    'These bytes aren\'t text in the encoding that was used. Name the right encoding, or read the file with ‹"rb"›.',
  UnicodeEncodeError:
    'The text has a character that this encoding can\'t store. Use ‹"utf-8"›, which can store them all.',
  UnicodeError: 'Text couldn\'t be converted to or from bytes. Use the ‹"utf-8"› encoding.',
  ValueError:
    "This line got the right kind of value, but one that it can't use. Print the value just before this line to see what it is.",
  Warning: WARNING_TEXT,
  ZeroDivisionError:
    "This line divides by zero, which has no answer. Check the number that you divide by with an ‹if› first.",
};

/** `baseTypes` lists the exception's class and bases, nearest first. */
export function getGenericText(errorType: string, baseTypes: string[]): string {
  const knownType = [errorType, ...baseTypes].find((type) => Object.hasOwn(GENERIC_TEXTS, type));
  return GENERIC_TEXTS[knownType ?? "Exception"] ?? "";
}
