import type { Completion } from "@codemirror/autocomplete";
import type { TokenKind } from "@/code-view/token-tags";

/** `boost` ranks the names that beginners use most above the rest. */
function listCompletions(type: TokenKind, boost: number, names: string): Completion[] {
  return names.split(/\s+/).map((label) => ({ label, type, boost }));
}

export const GLOBAL_COMPLETIONS: Completion[] = [
  ...listCompletions("function", 40, "print input range len"),
  ...listCompletions(
    "keyword",
    30,
    `and as break class continue def elif else except finally for from if import in is not or
    pass return try while with`,
  ),
  ...listCompletions("number", 30, "False None True"),
  ...listCompletions(
    "function",
    20,
    `abs bool dict enumerate float int isinstance list max min open reversed round set sorted str
    sum super tuple type zip`,
  ),
  ...listCompletions(
    "keyword",
    10,
    "assert async await case del global lambda match nonlocal raise yield",
  ),
  ...listCompletions(
    "function",
    0,
    `aiter all anext any ascii bin bytearray bytes callable chr classmethod compile complex delattr
    dir divmod eval exec exit filter format frozenset getattr globals hasattr hash help hex id
    issubclass iter locals map memoryview next object oct ord pow property repr setattr slice
    staticmethod vars`,
  ),
  ...listCompletions(
    "class",
    -10,
    `ArithmeticError AssertionError AttributeError BaseException EOFError Exception ExceptionGroup
    FileExistsError FileNotFoundError ImportError IndexError KeyError KeyboardInterrupt LookupError
    MemoryError ModuleNotFoundError NameError NotImplemented NotImplementedError OSError
    OverflowError PermissionError RecursionError RuntimeError StopIteration SyntaxError SystemExit
    TimeoutError TypeError UnicodeDecodeError ValueError ZeroDivisionError`,
  ),
  ...listCompletions("plain", -10, "__file__ __name__"),
];

/** Methods of strings, lists, dictionaries, sets and files. The receiver's type is not inferred. */
export const METHOD_COMPLETIONS: Completion[] = [
  ...listCompletions("function", 20, "append get items join lower replace split strip upper"),
  ...listCompletions(
    "function",
    0,
    `add capitalize clear close copy count discard endswith extend find format index insert
    isalnum isalpha isdigit islower isspace isupper keys lstrip pop read readline readlines remove
    reverse rstrip setdefault sort splitlines startswith title update values write`,
  ),
];
