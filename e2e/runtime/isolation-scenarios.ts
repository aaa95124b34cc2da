import assert from "node:assert/strict";
import { assertFields, runCode, type Scenario } from "./scenario";

const CHANGE_EVERYTHING = `
import decimal, gc, os, signal, sys
os.environ["LEFT"] = "behind"
decimal.getcontext().prec = 3
sys.setrecursionlimit(77)
gc.disable()
for path in ["notes.txt", "/tmp/notes.txt", "/dev/shm/notes.txt"]:
    os.open(path, os.O_CREAT | os.O_WRONLY)
os.chmod("/lib", 0o777)
os.chmod("/lib/python314.zip", 0o777)
try:
    os.write(os.open("/lib/python314.zip", os.O_WRONLY), bytes(3_000_000))
except OSError:
    pass
os.remove("/lib/python314.zip")
os.chdir("/tmp")
os.close(0)
os.dup2(2, 1)
sys.modules.clear()
`;

const DESCRIBE_STATE = `
import calendar, decimal, gc, os, sys
print(dict(os.environ), decimal.getcontext(), sys.getrecursionlimit(), gc.isenabled(), os.getcwd())
print([(path, sorted(names), sorted(files)) for path, names, files in os.walk("/")])
print(os.stat("/lib").st_mode, os.open("main.py", os.O_RDONLY), input())
`;

export const isolationScenarios: Scenario[] = [
  {
    name: "no interpreter or file system state passes to the next run",
    async run(runner) {
      const before = await runCode(runner, DESCRIBE_STATE, { stdinLines: ["line"] });
      assertFields(await runCode(runner, CHANGE_EVERYTHING), { status: "finished" });
      const after = await runCode(runner, DESCRIBE_STATE, { stdinLines: ["line"] });
      assertFields(after, { status: "finished", stdout: before.stdout });
    },
  },
  {
    name: "each run has new random values",
    async run(runner) {
      const outputs = new Set<string>();
      for (let index = 0; index < 4; index++) {
        outputs.add((await runCode(runner, "import random\nprint(random.random())")).stdout);
      }
      assert.equal(outputs.size, 4);
    },
  },
  {
    name: "an interpreter that aborts ends the run with a system line, and the next run works",
    async run(runner) {
      assertFields(await runCode(runner, 'import os\nprint("before")\nos.abort()'), {
        status: "error",
        stdout: "before\n",
        errorType: null,
        systemLines: ["Python stopped unexpectedly. Your code is safe. Run it again."],
      });
      assertFields(await runCode(runner, "print(1)"), { stdout: "1\n" });
    },
  },
];
