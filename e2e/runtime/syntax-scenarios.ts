import assert from "node:assert/strict";
import { assertFields, runCode, waitForOutput, type Scenario } from "./scenario";

export const syntaxScenarios: Scenario[] = [
  {
    name: "checkSyntax accepts valid code without running it",
    async run(runner) {
      for (const source of ["", "while True: pass", 'x = t"{1}"', '\ufeffprint("\\d")\r\n']) {
        assert.equal(await runner.checkSyntax(source), null);
      }
    },
  },
  {
    name: "checkSyntax locates a problem in code points",
    async run(runner) {
      assert.deepEqual(await runner.checkSyntax('x = 1\nprint("🐍é" 5)\n'), {
        message: "invalid syntax. Perhaps you forgot a comma?",
        line: 2,
        column: 7,
        endLine: 2,
        endColumn: 13,
      });
    },
  },
  {
    name: "checkSyntax locates a problem that the compiler finds in code points",
    async run(runner) {
      assert.deepEqual(await runner.checkSyntax('x = "🐍é"; return x'), {
        message: "'return' outside function",
        line: 1,
        column: 11,
        endLine: 1,
        endColumn: 19,
      });
    },
  },
  {
    name: "checkSyntax reports a null character",
    async run(runner) {
      assert.match((await runner.checkSyntax("x = 1\0"))?.message ?? "", /null bytes/);
    },
  },
  {
    name: "checkSyntax does not disturb a run that awaits input",
    async run(runner) {
      const code = "import random\nn = random.random()\nprint(input(n) == str(n))";
      let prompt = "";
      const unsubscribe = runner.subscribe("inputRequest", (request) => (prompt = request.prompt));
      async function stdinProvider() {
        return (await runner.checkSyntax("(")) === null ? "" : prompt;
      }
      assertFields(await runCode(runner, code, { stdinProvider }), { stdout: "True\n" });
      unsubscribe();
    },
  },
  {
    name: "checkSyntax answers during an endless loop",
    async run(runner) {
      const completion = runCode(runner, 'print("looping")\nwhile True: pass');
      await waitForOutput(runner, "looping");
      assert.equal((await runner.checkSyntax("if x"))?.line, 1);
      runner.stop();
      assertFields(await completion, { status: "stopped" });
    },
  },
];
