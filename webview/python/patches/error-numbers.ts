import type { EmscriptenModule, Pointer } from "../worker/emscripten";

const PY_TP_STR = 70;

/** The text makes each key specific to an error from the C library. */
const DESKTOP_NUMBERS = new Map([
  ["44] No such file or directory", 2],
  ["8] Bad file descriptor", 9],
  ["2] Permission denied", 13],
  ["20] File exists", 17],
  ["54] Not a directory", 20],
  ["31] Is a directory", 21],
  ["28] Invalid argument", 22],
  ["51] No space left on device", 28],
  ["55] Directory not empty", 39],
]);

function findDesktopMessage(message: string): string | null {
  for (const [key, desktopNumber] of DESKTOP_NUMBERS) {
    if (message.startsWith(`[Errno ${key}`)) {
      return message.replace(/\d+/, String(desktopNumber));
    }
  }
  return null;
}

/**
 * Emscripten numbers errors differently from every desktop, so a missing file would read
 * "[Errno 44]" where books show "[Errno 2]". This changes `str(OSError)` only, so comparisons with
 * the `errno` module's constants still hold.
 */
export function showDesktopErrorNumbers(module: EmscriptenModule, osErrorType: Pointer): void {
  const tableIndex = module._PyType_GetSlot(osErrorType, PY_TP_STR);
  const formatError: (error: Pointer) => Pointer = module.wasmTable.get(tableIndex);

  function formatDesktopError(error: Pointer): Pointer {
    const original = formatError(error);
    if (original === 0) {
      return original;
    }
    const utf8 = module._PyUnicode_AsUTF8(original);
    // A message with a lone surrogate has no UTF-8 form, and stays as it is.
    module._PyErr_Clear();
    const message = findDesktopMessage(module.UTF8ToString(utf8));
    if (message === null) {
      return original;
    }
    const messagePointer = module.stringToNewUTF8(message);
    const result = module._PyUnicode_FromString(messagePointer);
    module._free(messagePointer);
    module._Py_DecRef(original);
    return result;
  }

  const replacement = module.wasmTable.get(module.addFunction(formatDesktopError, "ii"));
  module.wasmTable.set(tableIndex, replacement);
}
