import { setTimeout as sleep } from "node:timers/promises";
import {
  assertFields,
  assertNextRunWorks,
  runCode,
  stopAfterOutput,
  stopAtPrompt,
  type Scenario,
} from "./scenario";

export const stopScenarios: Scenario[] = [
  {
    name: "Stop works before the program has started",
    async run(runner) {
      const completion = runCode(runner, 'print("late")');
      runner.stop();
      assertFields(await completion, { status: "stopped", stdout: "" });
      await assertNextRunWorks(runner);
    },
  },
  {
    name: "Stop works at a prompt, and runs no finally block",
    async run(runner) {
      const code = 'try:\n    input()\nfinally:\n    print("cleanup")';
      assertFields(await stopAtPrompt(runner, code), { status: "stopped", stdout: "" });
      await assertNextRunWorks(runner);
    },
  },
  {
    name: "Stop works during endless output",
    async run(runner) {
      const result = await stopAfterOutput(
        runner,
        'while True: print("x", end="")',
        "x".repeat(50_000),
      );
      assertFields(result, { status: "stopped" });
      await assertNextRunWorks(runner);
    },
  },
  {
    name: "output appears before one long C call, and Stop works during it",
    async run(runner) {
      const result = await stopAfterOutput(
        runner,
        'print("adding")\nsum(range(10**11))',
        "adding\n",
      );
      assertFields(result, { status: "stopped" });
      await assertNextRunWorks(runner);
    },
  },
  {
    name: "an endless loop after input times out",
    async run(runner) {
      const options = { cpuTimeoutMs: 1000, stdinProvider: async () => "" };
      const result = await runCode(runner, "input()\nwhile True: pass", options);
      assertFields(result, { status: "timedOut", errorType: null });
      await assertNextRunWorks(runner);
    },
  },
  {
    name: "time asleep or awaiting input does not count toward the timeout",
    async run(runner) {
      const code = "import time\nfor _ in range(22): time.sleep(0.1)\ninput()\nprint('awake')";
      const options = { cpuTimeoutMs: 2000, stdinProvider: () => sleep(2200, "") };
      assertFields(await runCode(runner, code, options), { status: "finished", stdout: "awake\n" });
    },
  },
  {
    name: "computation before earlier prompts counts once toward the timeout",
    async run(runner) {
      // A replay repeats the iterations, so five answers cost five times the computation.
      const code = `
import time
deadline = time.perf_counter() + 0.5
while time.perf_counter() < deadline:
    sum(range(20_000))
print(*[input() for _ in range(5)])`;
      const options = { cpuTimeoutMs: 2000, stdinProvider: async () => "a" };
      assertFields(await runCode(runner, code, options), { stdout: "a a a a a\n" });
    },
  },
];
