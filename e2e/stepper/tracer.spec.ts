import { expect, test } from "@playwright/test";
import type { PythonRunner } from "@/runner/python-runner";
import { type CompletionOptions, runToCompletion } from "@/runner/run-to-completion";
import { getStepLocation } from "@/stepper/describe-step";
import type { Step } from "@/stepper/trace";
import { MAX_STEP_COUNT, TraceBuilder } from "@/stepper/trace-builder";
import { formatValue } from "@/stepper/trace-value";
import { type BrowserRunner, launchBrowserRunner } from "../../scripts/browser-runner";

let browserRunner: BrowserRunner;

test.beforeAll(async () => {
  browserRunner = await launchBrowserRunner();
});

test.afterAll(() => browserRunner.close());

interface RecordOptions extends CompletionOptions {
  /** The content of shapes.py. */
  importedCode?: string;
  runner?: PythonRunner;
}

async function record(code: string, recordOptions: RecordOptions = {}) {
  const { importedCode = "", runner = browserRunner.runner, ...options } = recordOptions;
  const files = [
    { fileName: "main.py", content: code },
    { fileName: "shapes.py", content: importedCode },
  ];
  const run = await runToCompletion(runner, files, "main.py", { isTraced: true, ...options });
  const builder = new TraceBuilder();
  builder.appendSteps(run.trace);
  const steps: Step[] = builder.finish(run)?.steps ?? [];
  return { run, steps, finalVariables: formatVariables(steps.at(-1)?.stack[0].frame) };
}

function formatVariables(frame?: Step["module"]) {
  const variables = frame?.variables ?? [];
  return Object.fromEntries(variables.map(({ name, value }) => [name, formatValue(value)]));
}

function formatStep(step: Step) {
  const { fileName, line } = getStepLocation(step);
  return `${step.event.kind} ${fileName}:${line}`;
}

test("follows calls across project files and skips library code", async () => {
  const { steps } = await record(
    "import json, shapes\narea = shapes.measure(3)\njson.dumps([area])",
    { importedCode: "SCALE = 2\ndef measure(side):\n    return side * SCALE" },
  );
  expect(steps.map(formatStep)).toEqual([
    "line main.py:1",
    "line shapes.py:1",
    "line shapes.py:2",
    "line main.py:2",
    "line shapes.py:3",
    "return shapes.py:3",
    "line main.py:3",
    "end main.py:null",
  ]);
  expect(steps[5]?.event).toMatchObject({ value: { text: "6" } });
  expect(formatVariables(steps[5]?.stack[0].frame)).toEqual({ side: "3" });
  expect(formatVariables(steps[5]?.module)).toEqual({ SCALE: "2" });
});

test("keeps each step's own copy of a list that a function mutates", async () => {
  const { steps } = await record(
    "def add(items):\n    items.append(2)\nnumbers = [1]\nadd(numbers)",
  );
  const history = steps.map((step) => formatVariables(step.module).numbers);
  expect(history).toEqual([undefined, undefined, "[1]", "[1]", "[1, 2]", "[1, 2]"]);
});

test("formats the values that a learner meets", async () => {
  const { finalVariables } = await record(`from collections import OrderedDict, namedtuple
from dataclasses import dataclass
from decimal import Decimal
from enum import Enum
@dataclass(slots=True)
class Dog:
    name: str
ordered = OrderedDict(a=1, b=2)
ordered.move_to_end("a")
dog = Dog("Rex")
point = namedtuple("Point", "x y")(1, 2)
colour = Enum("Colour", "RED").RED
mixed = (1, True, 1.0, None, b"a", {3}, range(3))
others = [Decimal("1.10"), len, (0,), set(), "é\\n"]`);
  expect(finalVariables).toEqual({
    ordered: "{'b': 2, 'a': 1}",
    dog: "Dog(name='Rex')",
    point: "Point(x=1, y=2)",
    colour: "Colour.RED",
    mixed: "(1, True, 1.0, None, b'a', {3}, range(0, 3))",
    others: "[Decimal('1.10'), function len, (0,), set(), 'é\\n']",
  });
});

test("cuts cyclic and huge values short", async () => {
  const { run, finalVariables } = await record(`cycle = [1]
cycle.append(cycle)
numbers = list(range(1_000_000))
text = "x" * 10_000_000
power = 10 ** 50_000
cube = [[[0] * 500] * 500] * 500`);
  expect(finalVariables.cycle).toBe("[1, (the same list again)]");
  expect(finalVariables.numbers).toMatch(/^\[0, 1, 2, .*, …\]$/);
  expect(finalVariables.text).toMatch(/^'x{200}'… \(10,000,000 long\)$/);
  expect(finalVariables.power).toBe("a number with about 50,001 digits");
  expect(run.trace.length).toBeLessThan(10_000);
});

test("calls no user-defined method, property or metaclass", async () => {
  const { run, finalVariables } = await record(`def report(*arguments):
    print("called")
    raise RuntimeError
NAMES = "repr str len iter getitem getattribute eq hash bool format".split()
traps = {f"__{name}__": report for name in NAMES} | {"items": report, "area": property(report)}
Meta = type("Meta", (type,), traps | {"__name__": property(report)})
traps["__class__"] = property(report)
values = [Meta("Trap", (base,), dict(traps))() for base in (object, list, dict, int, str, set)]
try:
    raise type("Failure", (Exception,), {"__str__": report, "args": property(report)})(values)
except Exception as error:
    pass`);
  expect(run).toMatchObject({ status: "finished", stdout: "", stderr: "" });
  expect(finalVariables.values).toBe("[Trap(), [], {}, 0, '', Trap()]");
});

test("is unaffected by a program that replaces builtins", async () => {
  const code = "import builtins\nbuiltins.len = builtins.id = None\nnumbers = [1]\nprint(numbers)";
  const { run, finalVariables } = await record(code);
  expect(run).toMatchObject({ status: "finished", stdout: "[1]\n" });
  expect(finalVariables).toEqual({ numbers: "[1]" });
});

test("shows a turtle by its position and heading", async () => {
  const { finalVariables } = await record(`import turtle
class Bug(turtle.Turtle):
    def __init__(self):
        super().__init__()
bug = Bug()
bug.right(90)
bug.forward(5)`);
  expect(finalVariables.bug).toMatch(/^Bug\(position=\(0.00,-5.00\), heading=270.0, /);
});

test("does not delay finalisers or consume iterators", async () => {
  const { run } = await record(`class Noisy:
    def __del__(self):
        print("deleted")
def use():
    item = [Noisy()]
use()
numbers = iter([1, 2])
print(list(numbers))`);
  expect(run.stdout).toBe("deleted\n[1, 2]\n");
});

test("shows a caught exception, and ends on the failing line with its variables", async () => {
  const { steps, finalVariables } = await record(`try:
    {}["a"]
except KeyError:
    pass
def divide(count):
    return 1 / count
divide(0)`);
  expect(steps[2]?.event).toEqual({ kind: "raise", exceptionText: "KeyError: 'a'" });
  expect(steps.slice(-2).map(formatStep)).toEqual(["line main.py:6", "end main.py:6"]);
  expect(finalVariables).toEqual({ count: "0" });
});

test("ends on the line of a syntax error in an imported file", async () => {
  const { steps } = await record("import shapes", { importedCode: "x = 1\nif x\n" });
  expect(steps.map(formatStep)).toEqual(["line main.py:1", "end shapes.py:2"]);
});

test("keeps a generator's variables between its yields", async () => {
  const { steps } = await record(
    "def count():\n    n = 1\n    yield n\n    yield n + 1\nlist(count())",
  );
  const yields = steps.filter(({ event }) => event.kind === "yield");
  expect(yields.map(({ event }) => event)).toMatchObject([
    { value: { text: "1" } },
    { value: { text: "2" } },
  ]);
  expect(yields[1]?.stack[0].frame).toBe(yields[0]?.stack[0].frame);
});

test("records endless recursion up to its RecursionError, and goes on if that is caught", async () => {
  const definition = "def descend(n):\n    descend(n + 1)\n";
  const failed = await record(`${definition}descend(0)`);
  expect(failed.run).toMatchObject({ errorType: "RecursionError", errorLine: 2 });
  expect(failed.run.stderr).not.toContain("trace");
  expect(failed.steps.at(-1)?.omittedFrameCount).toBeGreaterThan(900);
  const caught = await record(
    `${definition}try:\n    descend(0)\nexcept RecursionError:\n    x = 1\n    y = 2`,
  );
  expect(caught.steps.slice(-2).map(formatStep)).toEqual(["line main.py:7", "end main.py:null"]);
});

for (const code of [
  "while True: pass",
  "while True:\n    try:\n        x = 1\n    except:\n        pass",
]) {
  test(`stops at the step limit in ${JSON.stringify(code)}`, async () => {
    const { run, steps } = await record(code);
    expect(run.status).toBe("finished");
    expect(steps).toHaveLength(MAX_STEP_COUNT);
    expect(steps.at(-1)?.event.kind).toBe("limit");
  });
}

test("an ordinary run does not load the tracer", async () => {
  const code = "import sys\nprint('_pynook.tracer' in sys.modules, sys.monitoring.get_tool(4))";
  const { run } = await record(code, { isTraced: false });
  expect(run).toMatchObject({ stdout: "False None\n", trace: "" });
});

test("records each step once when input() replays the program", async () => {
  const answers = ["2", "3"];
  const { runner, close } = await launchBrowserRunner({ channel: "replay" });
  const { steps, finalVariables } = await record("a = [int(input())]\nb = a + [int(input())]", {
    runner,
    stdinProvider: async () => answers.shift() ?? null,
  }).finally(close);
  expect(steps.map(formatStep)).toEqual(["line main.py:1", "line main.py:2", "end main.py:null"]);
  expect(finalVariables).toEqual({ a: "[2]", b: "[2, 3]" });
});
