import assert from "node:assert/strict";
import { assertFields, runCode, stopAfterOutput, type Scenario } from "./scenario";

export const outputScenarios: Scenario[] = [
  {
    name: "stdout, stderr and prompts arrive in program order",
    async run(runner) {
      let transcript = "";
      const unsubscribers = [
        runner.subscribe("stdout", (text) => (transcript += text)),
        runner.subscribe("stderr", (text) => (transcript += text.toUpperCase())),
        runner.subscribe("inputRequest", ({ prompt }) => (transcript += prompt)),
      ];
      const code = `
import sys
for _ in range(2):
    for _ in range(1000):
        sys.stdout.write("o")
        sys.stderr.write("e")
    input("?")`;
      await runCode(runner, code, { stdinProvider: async () => "" });
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      assert.equal(transcript, `${"oE".repeat(1000)}?`.repeat(2));
    },
  },
  {
    name: "a burst of output appears before a long sleep",
    async run(runner) {
      const code =
        'import time\nfor n in range(5000): print(n)\nprint("zzz", end="")\ntime.sleep(600)';
      assertFields(await stopAfterOutput(runner, code, "zzz"), { status: "stopped" });
    },
  },
  {
    name: "a burst of output appears before an endless loop",
    async run(runner) {
      const code = 'for n in range(5000): print(n)\nprint("busy", end="")\nwhile True: pass';
      assertFields(await stopAfterOutput(runner, code, "busy"), { status: "stopped" });
    },
  },
  {
    name: "100,000 lines arrive complete",
    async run(runner) {
      const result = await runCode(runner, "for n in range(100_000): print(n)");
      const expected = Array.from({ length: 100_000 }, (_, index) => `${index}\n`).join("");
      assert.ok(result.stdout === expected && result.droppedLineCount === 0);
    },
  },
  {
    name: "a flood keeps its latest lines and counts those that it drops",
    async run(runner) {
      const code = 'for n in range(150): print((str(n).rjust(99) + "\\n") * 1000, end="")';
      const { stdout, droppedLineCount } = await runCode(runner, code);
      assert.equal(stdout.split("\n").length - 1 + droppedLineCount, 150_000);
      assert.ok(stdout.endsWith(`${"149".padStart(99)}\n`));
    },
  },
];
