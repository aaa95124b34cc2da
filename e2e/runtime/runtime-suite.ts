import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { parse } from "yaml";
import { z } from "zod";
import { programCaseSchema, runCase } from "../../scripts/python/run-case";
import { dataFileScenarios } from "./data-file-scenarios";
import { inputScenarios } from "./input-scenarios";
import { isolationScenarios } from "./isolation-scenarios";
import { outputScenarios } from "./output-scenarios";
import { assertFields, type Scenario } from "./scenario";
import { stopScenarios } from "./stop-scenarios";
import { syntaxScenarios } from "./syntax-scenarios";

const CASES_DIRECTORY = path.join(__dirname, "cases");

const casesSchema = z.array(
  programCaseSchema.extend({ name: z.string(), expected: z.record(z.string(), z.unknown()) }),
);

function readCases(fileName: string): Scenario[] {
  const cases = casesSchema.parse(
    parse(readFileSync(path.join(CASES_DIRECTORY, fileName), "utf8")),
  );
  return cases.map((programCase) => ({
    name: programCase.name,
    run: async (runner) => assertFields(await runCase(runner, programCase), programCase.expected),
  }));
}

/** The scenarios share one runner and run in order, so each also tests that no state remains. */
export const runtimeSuite: Scenario[] = [
  ...readdirSync(CASES_DIRECTORY).flatMap(readCases),
  ...inputScenarios,
  ...outputScenarios,
  ...isolationScenarios,
  ...dataFileScenarios,
  ...syntaxScenarios,
  ...stopScenarios,
];
