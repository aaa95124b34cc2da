import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { expect, test } from "@playwright/test";
import { parse } from "yaml";
import { explainRun, toExplanationReport } from "@/explanations/explain-run";
import { getGenericText } from "@/explanations/generic-explanations";
import { openBrowserRunner, type BrowserRunner } from "../../scripts/browser-runner";
import { listCaseFiles, runCase } from "../../scripts/python/run-case";

const CASES_DIRECTORY = path.join(__dirname, "cases");
const ENDLESS_LOOP_TIMEOUT_MS = 200;

let browserRunner: BrowserRunner;

test.beforeAll(async ({ browser }) => {
  browserRunner = await openBrowserRunner(browser);
});
test.afterAll(() => browserRunner.close());

async function explainProgram(programCase, knownResult = null) {
  const { runner } = browserRunner;
  const files = listCaseFiles(programCase);
  const result = knownResult ?? (await runCase(runner, programCase));
  const explanation = await explainRun({
    files,
    result,
    checkSyntax: runner.checkSyntax,
    onRuleError(error) {
      throw error;
    },
  });
  return { result, explanation, report: toExplanationReport(explanation, files) };
}

async function checkCase(
  { source, files = { "main.py": source }, stdin, ...expected },
  knownResult,
) {
  const { result, explanation, report } = await explainProgram({ files, stdin }, knownResult);
  const fixedRun =
    report.fixedFiles && (await runCase(browserRunner.runner, { files: report.fixedFiles, stdin }));
  const actual = {
    cause: explanation.cause,
    errorType: expected.errorType && result.errorType,
    expectedSubstrings: expected.expectedSubstrings?.filter((text) =>
      report.cardText.includes(text),
    ),
    fixLine: report.fixLine,
    fixedStdout: fixedRun ? fixedRun.stdout + (fixedRun.errorType ?? "") : undefined,
  };
  expect.soft(actual, files["main.py"]).toEqual(expected);
}

function runEndlessLoop() {
  const files = { "main.py": "while True: pass" };
  return runCase(browserRunner.runner, { files }, { cpuTimeoutMs: ENDLESS_LOOP_TIMEOUT_MS });
}

// One test for each file keeps the per-test overhead out of several hundred short cases.
for (const fileName of readdirSync(CASES_DIRECTORY)) {
  test(`each case in ${fileName} gets its cause, line and fix`, async () => {
    // A timeout carries no facts and costs a worker restart, so those cases share one result.
    const knownResult = fileName === "timeouts.yaml" ? await runEndlessLoop() : null;
    for (const programCase of parse(readFileSync(path.join(CASES_DIRECTORY, fileName), "utf8"))) {
      await checkCase(programCase, knownResult);
    }
  });
}

test("a run that finishes has no explanation", async () => {
  const { report } = await explainProgram({ files: { "main.py": "print(1)" } });
  expect(report).toBeNull();
});

test("every built-in exception type has its own or its family's generic explanation", async () => {
  const source = `
import builtins, json
types = [x for x in vars(builtins).values() if isinstance(x, type) and issubclass(x, BaseException)]
print(json.dumps([[base.__name__ for base in x.__mro__] for x in types if x is not Exception]))`;
  const { stdout } = await runCase(browserRunner.runner, { files: { "main.py": source } });
  const hierarchies = JSON.parse(stdout).filter(([name]) => !name.startsWith("_"));
  const fallbackText = getGenericText("Exception", []);

  expect(hierarchies.length).toBeGreaterThan(60);
  expect(hierarchies.filter((bases) => getGenericText(bases[0], bases) === fallbackText)).toEqual(
    [],
  );
});

test("capturing facts calls none of the program's code", async () => {
  const source = `
def report_call(*arguments):
    print("called")
    return 0
class Meta(type):
    __eq__ = __getattr__ = __repr__ = report_call
    __hash__ = type.__hash__
class Noisy(list, metaclass=Meta):
    __repr__ = __len__ = __iter__ = __getitem__ = __eq__ = __index__ = report_call
    __hash__ = object.__hash__
    size = __class__ = property(report_call)
noisy = Noisy()
table = {noisy: [noisy]}
1 / 0 + noisy.size + len(noisy) + noisy[0] + table[noisy] + int(noisy) + report_call()`;
  const { result, explanation } = await explainProgram({ files: { "main.py": source } });

  expect(result.stdout).toBe("");
  expect(result.errorFacts.expressions.map(({ code }) => code)).toContain("noisy");
  expect(explanation.cause).toBe("zero-divisor");
});

test("facts stay small when the program's values are huge or cyclic", async () => {
  const source = `
text = "x" * 5_000_000
numbers = list(range(1_000_000))
huge = 10 ** 100_000
cycle = []
cycle.append(cycle)
print(numbers[len(text)])`;
  const { result, report } = await explainProgram({ files: { "main.py": source } });

  expect(JSON.stringify(result.errorFacts).length).toBeLessThan(20_000);
  expect(report.cardText).toContain("numbers has 1000000 items");
});

test("a fix keeps CRLF line endings", async () => {
  const { report } = await explainProgram({ files: { "main.py": "total = 5\r\nprint(totl)\r\n" } });
  expect(report.fixedFiles).toEqual({ "main.py": "total = 5\r\nprint(total)\r\n" });
});
