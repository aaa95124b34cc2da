import { z } from "zod";
import { DEFAULT_CPU_TIMEOUT_MS } from "@/runner/page-protocol";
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
export async function runCase(
  runner: PythonRunner,
  programCase: ProgramCase,
  options: RunOptions = {},
): Promise<CompletedRun> {
  const lines = [...(programCase.stdin ?? [])];
  let endOfInputDeadline: number | null = null;

  // A program that retries for ever after end of input is always awaiting input, which the CPU
  // timer does not count.
  async function stdinProvider(): Promise<string | null> {
    if (lines.length === 0) {
      endOfInputDeadline ??= performance.now() + (options.cpuTimeoutMs ?? DEFAULT_CPU_TIMEOUT_MS);
      if (performance.now() > endOfInputDeadline) {
        runner.stop();
      }
    }
    return lines.shift() ?? null;
  }

  const files = listCaseFiles(programCase);
  const result = await runToCompletion(runner, files, "main.py", { ...options, stdinProvider });
  return result.status === "stopped" ? { ...result, status: "timedOut" } : result;
}
