import assert from "node:assert/strict";
import { setTimeout as sleep } from "node:timers/promises";
import { runCase } from "../../scripts/python/run-case";
import { assertFields, runCode, waitForEvent, type Scenario } from "./scenario";

const NONDETERMINISTIC_PROGRAM = `
import datetime, os, random, secrets, time, uuid
values = []
for _ in range(3):
    values.append([time.time(), time.perf_counter(), datetime.datetime.now(), uuid.uuid4(),
        secrets.token_hex(), id([]), {"x", "y", "z"}, random.random(), os.stat("main.py").st_mtime])
    input(values[-1])
print(*values, sep="\\n")
`;

export const inputScenarios: Scenario[] = [
  {
    name: "clocks, identities and random values are stable across input",
    async run(runner) {
      const result = await runCode(runner, NONDETERMINISTIC_PROGRAM, {
        stdinProvider: async () => "",
      });
      assert.equal(result.prompts.length, 3);
      assertFields(result, { status: "finished", stdout: `${result.prompts.join("\n")}\n` });
    },
  },
  {
    name: "a program can measure how long an answer took",
    async run(runner) {
      const code = "import time\nstart = time.time()\ninput()\nprint(time.time() - start >= 0.15)";
      const result = await runCode(runner, code, { stdinProvider: () => sleep(200, "") });
      assertFields(result, { stdout: "True\n" });
    },
  },
  {
    name: "getpass requests a secret answer",
    async run(runner) {
      const secretRequest = waitForEvent(runner, "inputRequest");
      const plainRequest = waitForEvent(
        runner,
        "inputRequest",
        ({ prompt }) => prompt === "Name? ",
      );
      const code = 'from getpass import getpass\nprint(getpass(), input("Name? "))';
      const result = await runCode(runner, code, { stdinProvider: async () => "x" });
      assertFields(result, { stdout: "x x\n" });
      assert.deepEqual(await secretRequest, { prompt: "Password: ", isSecret: true });
      assert.equal((await plainRequest).isSecret, false);
    },
  },
  {
    name: "input can be read again after end of input",
    async run(runner) {
      const answers = [null, "back"];
      const code = "try:\n    input()\nexcept EOFError as error:\n    print(error, input())";
      const result = await runCode(runner, code, {
        stdinProvider: async () => answers.shift() ?? null,
      });
      assertFields(result, { stdout: "EOF when reading a line back\n" });
    },
  },
  {
    name: "a case that retries for ever after end of input times out",
    async run(runner) {
      const files = { "main.py": "while True:\n    try: input()\n    except: pass" };
      assertFields(await runCase(runner, { files }, { cpuTimeoutMs: 300 }), { status: "timedOut" });
    },
  },
  {
    name: "a long answer arrives whole",
    async run(runner) {
      const result = await runCode(
        runner,
        "import sys\nprint(len(input()), len(sys.stdin.readline()))",
        {
          stdinProvider: async () => "é".repeat(100_000),
        },
      );
      assertFields(result, { stdout: "100000 100001\n" });
    },
  },
  {
    name: "known lines are read without a request, and end of input follows them",
    async run(runner) {
      const result = await runCode(runner, 'print(input("A? "), input("B? "))\ninput()', {
        stdinLines: ["1", "2"],
        stdinProvider: () => assert.fail("stdinProvider was called"),
      });
      assertFields(result, { stdout: "1 2\n", prompts: [], errorType: "EOFError" });
    },
  },
  {
    name: "a trace and a drawing are each sent once across input",
    async run(runner) {
      const code = "import turtle\nturtle.forward(10)\nturtle.forward(int(input()))";
      const known = await runCode(runner, code, { isTraced: true, stdinLines: ["5"] });
      const typed = await runCode(runner, code, { isTraced: true, stdinProvider: async () => "5" });
      assert.ok(known.drawing !== "" && known.trace !== "");
      assertFields(typed, { status: "finished", drawing: known.drawing, trace: known.trace });
    },
  },
];
