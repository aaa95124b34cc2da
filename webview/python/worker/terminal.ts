import type { EmscriptenModule, FileStream, Pointer, StreamOperations } from "./emscripten";
import { ProgramExit, type PendingLine, type ProgramHost } from "./program-host";

const TERMINAL_ROWS = 24;
const TERMINAL_COLUMNS = 40;
const MAX_PROMPT_LENGTH = 100_000;
const SPACE_BYTE = 0x20;

const encoder = new TextEncoder();
const decoder = new TextDecoder();

function mapLine<Result>(
  line: PendingLine,
  transform: (line: string | null) => Result,
): Result | Promise<Result> {
  return line instanceof Promise ? line.then(transform) : transform(line);
}

function openAsTerminal(stream: FileStream): void {
  stream.seekable = false;
  stream.tty = { ops: { ioctl_tiocgwinsz: () => [TERMINAL_ROWS, TERMINAL_COLUMNS] } };
}

/** The devices behind a program's standard streams and `_pynook.host`, for one execution. */
export class Terminal {
  private unreadInput: Uint8Array = new Uint8Array();
  private isNextInputSecret = false;
  private readonly inputStreams = new WeakSet<object>();

  constructor(
    private readonly module: EmscriptenModule,
    readonly host: ProgramHost,
  ) {}

  createStreamDevice(stream: "stdout" | "stderr"): StreamOperations {
    return {
      open: (fileStream) => {
        openAsTerminal(fileStream);
        this.inputStreams.add(fileStream.node);
      },
      read: (_stream, _heap, offset, length) => {
        const bytes = this.unreadInput.subarray(0, length);
        this.viewHeap(offset, length).set(bytes);
        this.unreadInput = this.unreadInput.subarray(bytes.length);
        return bytes.length;
      },
      write: (_stream, _heap, offset, length) => {
        this.host.write(stream, this.viewHeap(offset, length));
        return length;
      },
    };
  }

  createCommandDevice(): StreamOperations {
    return {
      write: (_stream, _heap, offset, length) => {
        const bytes = this.viewHeap(offset, length);
        const nameLength = bytes.indexOf(SPACE_BYTE);
        const name = decoder.decode(bytes.subarray(0, nameLength));
        this.executeCommand(name, bytes.subarray(nameLength + 1));
        return length;
      },
    };
  }

  /** Calls `read` for `descriptor`, after asking for a line if it is the terminal and has none. */
  readDescriptor(descriptor: number, read: () => number): number | Promise<number> {
    const stream = this.module.FS.streams[descriptor];
    if (!stream || !this.inputStreams.has(stream.node) || this.unreadInput.length > 0) {
      return read();
    }
    return mapLine(this.requestLine(""), (line) => {
      this.unreadInput = encoder.encode(line === null ? "" : `${line}\n`);
      return read();
    });
  }

  /** Implements `PyOS_ReadlineFunctionPointer`, which `input()` calls on a terminal. */
  readPromptedLine(prompt: Pointer): Pointer | Promise<Pointer> {
    const { module } = this;
    return mapLine(this.requestLine(module.UTF8ToString(prompt)), (line) => {
      if (line === null) {
        // An empty result would raise EOFError without its message.
        const lockState = module._PyGILState_Ensure();
        const errorType = module.HEAPU32[module._PyExc_EOFError / 4] ?? 0;
        module._PyErr_SetString(errorType, module.stringToNewUTF8("EOF when reading a line"));
        module._PyGILState_Release(lockState);
        return 0;
      }
      const bytes = encoder.encode(`${line}\n\0`);
      const result = module._PyMem_RawMalloc(bytes.length);
      if (result !== 0) {
        module.HEAPU8.set(bytes, result);
      }
      return result;
    });
  }

  /** Only system calls reach these devices, so their buffer argument is always the heap. */
  private viewHeap(offset: Pointer, length: number): Uint8Array {
    return this.module.HEAPU8.subarray(offset, offset + length);
  }

  private requestLine(prompt: string): PendingLine {
    const isSecret = this.isNextInputSecret;
    this.isNextInputSecret = false;
    return this.host.readLine({ prompt: prompt.slice(-MAX_PROMPT_LENGTH), isSecret });
  }

  private executeCommand(name: string, argument: Uint8Array): void {
    switch (name) {
      case "drawing":
      case "trace":
        return this.host.write(name, argument);
      case "sleep":
        return this.host.sleep(Number(decoder.decode(argument)) * 1000);
      case "secret":
        this.isNextInputSecret = true;
        return;
      case "end":
        throw new ProgramExit(0);
      default:
        throw new this.module.FS.ErrnoError(this.module.ERRNO_CODES.EINVAL);
    }
  }
}
