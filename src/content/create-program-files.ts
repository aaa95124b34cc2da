import type { ProgramFile } from "@/runner/python-runner";
import { ENTRY_FILE_NAME } from "./content-types";

/** Returns the files of a program whose only file is `code`. */
export function createProgramFiles(code: string): ProgramFile[] {
  return [{ fileName: ENTRY_FILE_NAME, content: code }];
}
