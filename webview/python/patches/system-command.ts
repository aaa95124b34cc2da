import type { ProgramHost } from "../worker/program-host";

const CLEAR_SCREEN = "\x1b[H\x1b[2J";
/** The wait status of a shell that did not find its command. */
const COMMAND_NOT_FOUND_STATUS = 127 << 8;

/** Replaces `system()`, which otherwise fails silently. Beginners use it to clear the screen. */
export function executeSystemCommand(command: string, host: ProgramHost): number {
  const encoder = new TextEncoder();
  const names = command.split("||").map((name) => name.trim().toLowerCase());
  if (names.some((name) => name === "clear" || name === "cls")) {
    host.write("stdout", encoder.encode(CLEAR_SCREEN));
    return 0;
  }
  if (command.trim() === "") {
    return 0;
  }
  const message = `${command}: starting other programs is not available on a phone.\n`;
  host.write("stderr", encoder.encode(message));
  return COMMAND_NOT_FOUND_STATUS;
}
