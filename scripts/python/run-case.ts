import { z } from "zod";
import type { ProgramFile, PythonRunner, RunOptions } from "@/runner/python-runner";
import { runToCompletion, type CompletedRun } from "@/runner/run-to-completion";

export const programCaseSchema = z.object({
  files: z
    .record(z.string(), z.string())
    .refine((files) => "main.py" in files, "files must contain main.py"),
  stdin: z.array(z.string()).optional(),
});

export type ProgramCase = z.infer<typeof programCaseSchema>;

export function listCaseFiles(programCase: ProgramCase): ProgramFile[] {
  return Object.entries(programCase.files).map(([fileName, content]) => ({ fileName, content }));
}

/** Answers each input request with the case's next `stdin` line, then with end of input. */
export function runCase(
  runner: PythonRunner,
  programCase: ProgramCase,
  options: RunOptions = {},
): Promise<CompletedRun> {
  const lines = [...(programCase.stdin ?? [])];
  return runToCompletion(runner, listCaseFiles(programCase), "main.py", {
    ...options,
    stdinProvider: async () => lines.shift() ?? null,
  });
}
