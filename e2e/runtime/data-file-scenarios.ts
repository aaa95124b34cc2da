import assert from "node:assert/strict";
import { assertFields, runCode, stopAfterOutput, stopAtPrompt, type Scenario } from "./scenario";

function toDataFiles(contents: Record<string, string>) {
  return Object.entries(contents).map(([fileName, text]) => ({
    fileName,
    base64: Buffer.from(text).toString("base64"),
  }));
}

export const dataFileScenarios: Scenario[] = [
  {
    name: "data files can be read, changed, renamed and deleted",
    async run(runner) {
      const code = `
import os
with open("scores.txt", "a") as file:
    file.write(open("saves/bonus.txt").read())
os.rename("old.txt", "new.txt")
os.remove("unused.txt")`;
      const dataFiles = toDataFiles({
        "scores.txt": "1",
        "saves/bonus.txt": "é",
        "old.txt": "moved",
        "unused.txt": "",
      });
      assertFields(await runCode(runner, code, { dataFiles }), {
        dataFiles: toDataFiles({ "scores.txt": "1é", "saves/bonus.txt": "é", "new.txt": "moved" }),
        systemLines: [],
      });
    },
  },
  {
    name: "binary data is kept unchanged",
    async run(runner) {
      const result = await runCode(runner, 'open("all.bin", "wb").write(bytes(range(256)))');
      const bytes = Buffer.from(Array.from({ length: 256 }, (_, index) => index));
      assertFields(result, {
        dataFiles: [{ fileName: "all.bin", base64: bytes.toString("base64") }],
      });
    },
  },
  ...["", "1 / 0", "exit()"].map((ending): Scenario => ({
    name: `a file that is still open is closed when the program ends with "${ending}"`,
    async run(runner) {
      const code = `file = open("a.txt", "w")\nfile.write("kept")\n${ending}`;
      assertFields(await runCode(runner, code), {
        dataFiles: toDataFiles({ "a.txt": "kept" }),
        systemLines: [],
      });
    },
  })),
  {
    name: "an exception during an overwrite keeps the previous content",
    async run(runner) {
      const dataFiles = toDataFiles({ "a.txt": "good" });
      const code = 'file = open("a.txt", "w")\nfile.write("new" + 1)';
      assertFields(await runCode(runner, code, { dataFiles }), {
        dataFiles,
        systemLines: ["Changes to a.txt were not kept: the program ended before closing the file."],
      });
    },
  },
  {
    name: "Stop at a prompt keeps closed files",
    async run(runner) {
      const code = `
while True:
    line = input()
    with open("list.txt", "a") as file:
        file.write(line)`;
      assertFields(await stopAtPrompt(runner, code, { answers: ["a", "b"] }), {
        status: "stopped",
        dataFiles: toDataFiles({ "list.txt": "ab" }),
        systemLines: [],
      });
    },
  },
  {
    name: "Stop keeps the last closed content of a file that is open, and names the file",
    async run(runner) {
      const code = `
with open("b.txt", "w") as file:
    file.write("closed")
files = [open(name, "w") for name in ["a.txt", "b.txt", "c.txt"]]
input()`;
      const dataFiles = toDataFiles({ "a.txt": "good" });
      assertFields(await stopAtPrompt(runner, code, { dataFiles }), {
        dataFiles: toDataFiles({ "a.txt": "good", "b.txt": "closed" }),
        systemLines: [
          "Changes to a.txt, b.txt, c.txt were not kept: the program ended before closing the file.",
        ],
      });
    },
  },
  {
    name: "Stop during an endless loop keeps closed files",
    async run(runner) {
      const code = 'open("a.txt", "w").write("saved")\nprint("looping")\nwhile True: pass';
      assertFields(await stopAfterOutput(runner, code, "looping"), {
        dataFiles: toDataFiles({ "a.txt": "saved" }),
      });
    },
  },
  {
    name: "a file above 1 MB keeps its previous content",
    async run(runner) {
      const dataFiles = toDataFiles({ "a.txt": "good" });
      const code = 'open("a.txt", "wb").write(bytes(2**20 + 1))';
      assertFields(await runCode(runner, code, { dataFiles }), {
        dataFiles,
        systemLines: ["Changes to a.txt were not kept: a file can hold up to 1 MB."],
      });
    },
  },
  {
    name: "the 21st file is not kept",
    async run(runner) {
      const result = await runCode(runner, 'for n in range(21): open(f"{n}.txt", "w").close()');
      assert.equal(result.dataFiles.length, 20);
      assertFields(result, {
        systemLines: ["Changes to 20.txt were not kept: a project can keep up to 20 data files."],
      });
    },
  },
  {
    name: "a write to a source file is not kept",
    async run(runner) {
      assertFields(await runCode(runner, 'open("main.py", "w").write("gone")'), {
        dataFiles: [],
        systemLines: [
          "Changes to main.py were not kept: a program cannot change the project's code files.",
        ],
      });
    },
  },
];
