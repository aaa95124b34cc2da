import { readFile } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";
import { z } from "zod";
import { explainRun, toExplanationReport } from "@/explanations/explain-run";
import type { PythonRunner } from "@/runner/python-runner";
import { buildPythonPage } from "./assets/build-python-page";
import { launchBrowserRunner } from "./browser-runner";
import { INPUT_CHANNEL_NAMES } from "./python/page-setup";
import { listCaseFiles, programCaseSchema, runCase, type ProgramCase } from "./python/run-case";

const USAGE = `Usage: npm run -s run-python -- [--channel ${INPUT_CHANNEL_NAMES.join("|")}] CASES.json`;

async function readCases(casesPath: string): Promise<ProgramCase[]> {
  // npm runs a script in the package's directory, and INIT_CWD is where the user typed it.
  const bytes = await readFile(path.resolve(process.env.INIT_CWD ?? ".", casesPath));
  const parsed = z.array(programCaseSchema).safeParse(JSON.parse(new TextDecoder().decode(bytes)));
  if (!parsed.success) {
    throw new Error(`${casesPath} is not an array of cases:\n${z.prettifyError(parsed.error)}`);
  }
  return parsed.data;
}

async function reportCase(runner: PythonRunner, programCase: ProgramCase): Promise<object> {
  const result = await runCase(runner, programCase);
  result.systemLines.forEach((line) => console.error(line));
  const { status, stdout, stderr, prompts, errorType, errorFile, errorLine } = result;
  const files = listCaseFiles(programCase);
  const explanation = toExplanationReport(
    await explainRun({ files, result, checkSyntax: runner.checkSyntax }),
    files,
  );
  return { status, stdout, stderr, prompts, errorType, errorFile, errorLine, explanation };
}

async function runCases(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { channel: { type: "string" } },
    allowPositionals: true,
  });
  const channel = z.enum(INPUT_CHANNEL_NAMES).optional().safeParse(values.channel);
  const [casesPath] = positionals;
  if (!channel.success || casesPath === undefined || positionals.length > 1) {
    throw new Error(USAGE);
  }
  const cases = await readCases(casesPath);

  await buildPythonPage();
  const { runner, close } = await launchBrowserRunner({ channel: channel.data });
  try {
    const reports = [];
    for (const programCase of cases) {
      reports.push(await reportCase(runner, programCase));
    }
    console.log(JSON.stringify(reports, null, 2));
  } finally {
    await close();
  }
}

runCases().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
