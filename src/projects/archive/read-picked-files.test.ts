import { randomUUID } from "node:crypto";
import { strToU8, unzipSync, zipSync } from "fflate";
import { describe, expect, test } from "vitest";
import { buildProject } from "@/projects/project";
import { createPickedFile } from "@test/fakes/file-transfer";
import { omitIds, toContents, toFiles } from "@test/project-fixtures";
import { ImportError } from "./import-error";
import { readPickedFiles } from "./read-picked-files";
import { writeArchive } from "./write-archive";

const NOW = "2026-01-01T00:00:00.000Z";
const DIRECTORY_SIGNATURE = Buffer.from("PK\u0001\u0002");

function createZip(contents, level = 6) {
  const entries = Object.entries(contents).map(([path, content]) => [
    path,
    typeof content === "string" ? strToU8(content) : content,
  ]);
  return Buffer.from(zipSync(Object.fromEntries(entries), { level }));
}

function createNumberedFiles(count, extension) {
  return Object.fromEntries(
    Array.from({ length: count }, (_, index) => [`f${index}.${extension}`, ""]),
  );
}

async function importFile(fileName, content) {
  const [{ draft, notes }] = await readPickedFiles([createPickedFile(fileName, content)]);
  return { ...draft, contents: toContents(draft.files), notes };
}

async function getRefusal(...files) {
  const error = await readPickedFiles(files).catch((caughtError) => caughtError);
  expect(error).toBeInstanceOf(ImportError);
  return error.message;
}

describe("a .py file", () => {
  test.each([
    ["a BOM", '\uFEFFprint("é")\n', 'print("é")\n'],
    ["CRLF", "a = 1\r\nb = 2\r\n", "a = 1\nb = 2\n"],
    ["CR", "a = 1\rb = 2", "a = 1\nb = 2"],
    ["tabs", 'if a:\n\tprint("\t")\n', 'if a:\n\tprint("\t")\n'],
    ["nothing", "", ""],
  ])("with %s imports as the same program", async (_kind, content, expectedContent) => {
    expect(await importFile("quiz.py", content)).toMatchObject({
      name: "quiz",
      contents: { "quiz.py": expectedContent },
      notes: [],
    });
  });

  test.each([
    ["My Script.PY", "My_Script.py"],
    ["ex-1.py", "ex_1.py"],
    ["01 intro (1).py", "_01_intro_1.py"],
    ["übung.v2.py", "ubung_v2.py"],
    ["练习.py", "script.py"],
    ["game.py.txt", "game.py"],
    ["clock.pyw", "clock.py"],
  ])("called %s is renamed to %s, with a note", async (fileName, expectedName) => {
    const { files, notes } = await importFile(fileName, "");
    expect(files).toMatchObject([{ fileName: expectedName }]);
    expect(notes).toEqual([`${fileName} is now called ${expectedName}.`]);
  });

  test.each([
    ["Windows-1252", Buffer.from('print("café")', "latin1")],
    ["UTF-16", Buffer.from("\uFEFFprint(1)", "utf16le")],
    ["UTF-16 without a BOM", Buffer.from("print(1)", "utf16le")],
  ])("in %s is refused", async (_encoding, bytes) => {
    expect(await getRefusal(createPickedFile("a.py", bytes))).toMatch(
      /^a\.py isn't saved as UTF-8/,
    );
  });

  test("over 200 KB is refused without being read", async () => {
    const file = { fileName: "big.py", byteCount: 5 * 1024 * 1024, readBytes: expect.unreachable };
    expect(await getRefusal(file)).toBe("big.py is 5120 KB, and a file can be up to 200 KB.");
  });

  test("that is picked with others joins them in one project", async () => {
    const files = ["ex-1.py", "ex_1.py", "words.txt"].map((name) => createPickedFile(name, name));
    const [{ draft }, ...others] = await readPickedFiles(files);
    expect(others).toEqual([]);
    expect(toContents(draft.files)).toEqual({ "ex_1_2.py": "ex-1.py", "ex_1.py": "ex_1.py" });
    expect(draft.dataFiles).toMatchObject([{ fileName: "words.txt" }]);
  });
});

describe("a zip", () => {
  test.each([
    ["no directory", "", "Homework"],
    ["a top directory", "Quiz/", "Quiz"],
    ["nested directories", "Quiz/src/", "Quiz"],
    ["backslashes", "Quiz\\", "Quiz"],
    ["paths that leave the archive", "../../", "Homework"],
  ])("with %s imports its code and data", async (_kind, prefix, expectedName) => {
    const zip = createZip({
      [`${prefix}main.py`]: "import quiz\r\n",
      [`${prefix}quiz.py`]: "",
      [`${prefix}data/words.txt`]: "a",
      [`${prefix}.DS_Store`]: "ignored",
      [`${prefix}__pycache__/quiz.cpython-314.pyc`]: "ignored",
      [`${prefix}.venv/lib/pip.py`]: "ignored",
      "__MACOSX/Quiz/._main.py": new Uint8Array([0, 5, 22, 7]),
    });
    const imported = await importFile("Homework.ZIP", zip);
    expect(imported.contents).toEqual({ "main.py": "import quiz\n", "quiz.py": "" });
    expect(imported).toMatchObject({
      name: expectedName,
      dataFiles: [{ fileName: "data/words.txt", base64: "YQ==" }],
      notes: [],
    });
  });

  test("without main.py starts from the file that imports the others", async () => {
    const zip = createZip({
      "board.py": "",
      "test_board.py": "",
      "play.py": "from board import *",
    });
    expect((await importFile("game.zip", zip)).entryFileName).toBe("play.py");
  });

  test("with a package is flattened, with a note", async () => {
    const { contents, notes } = await importFile(
      "a.zip",
      createZip({ "a.py": "1", "b/a.py": "2" }),
    );
    expect(contents).toEqual({ "a.py": "1", "a_2.py": "2" });
    expect(notes).toEqual(["b/a.py is now called a_2.py.", expect.stringContaining("no folders")]);
  });

  test("names each data file that does not fit", async () => {
    const zip = createZip({
      "main.py": "",
      "song.mp3": new Uint8Array(1024 * 1024 + 1),
      ...createNumberedFiles(21, "txt"),
    });
    const { dataFiles, notes } = await importFile("a.zip", zip);
    expect(dataFiles).toHaveLength(20);
    expect(notes).toEqual([
      "song.mp3 was left out, because a data file can be up to 1 MB.",
      "f20.txt was left out, because a project can keep 20 data files.",
    ]);
  });

  test("leaves out a data file whose path another file has taken", async () => {
    const zip = createZip({ "main.py": "", "main.py/a.txt": "", log: "", "log/a.txt": "" });
    const { dataFiles, notes } = await importFile("a.zip", zip);
    expect(dataFiles).toMatchObject([{ fileName: "log" }]);
    expect(notes).toHaveLength(2);
  });

  function patchZip(patch, content = "print('hello')", level = 0) {
    const zip = createZip({ "main.py": content }, level);
    patch(zip, zip.lastIndexOf(DIRECTORY_SIGNATURE));
    return zip;
  }

  test.each([
    ["no Python files", () => createZip({ "a.txt": "" }), "no Python files in a.zip"],
    ["no entries", () => createZip({}), "no Python files in a.zip"],
    ["21 Python files", () => createZip(createNumberedFiles(21, "py")), "That's 21 Python files"],
    ["a large file", () => createZip({ "a.py": "x".repeat(204_801) }), "a.py is 201 KB"],
    [
      "one file that is not UTF-8",
      () => createZip({ "a.py": "", "b.py": new Uint8Array([233]) }),
      "b.py isn't saved as UTF-8",
    ],
    [
      "a large expanded size",
      () => createZip({ "a.py": "", "zeros.bin": new Uint8Array(33 * 1024 * 1024) }, 1),
      "a.zip unzips to 33 MB, and the limit is 32 MB.",
    ],
    [
      "an understated expanded size",
      () => patchZip((zip, offset) => zip.writeUInt32LE(10, offset + 24), "x".repeat(1_000_000), 6),
      "damaged",
    ],
    ["a changed byte", () => patchZip((zip) => zip.write("j", zip.indexOf("hello"))), "damaged"],
    ["a missing end", () => createZip({ "a.py": "print(1)" }).subarray(0, 60), "damaged"],
    ["text instead of a zip", () => "<html>Sign in</html>", "isn't a zip file"],
    [
      "a password",
      () => patchZip((zip, offset) => zip.writeUInt16LE(1, offset + 8)),
      "has a password",
    ],
    [
      "bzip2",
      () => patchZip((zip, offset) => zip.writeUInt16LE(12, offset + 10)),
      "kind of compression",
    ],
    ["a newer manifest", () => createZip({ "pynook-archive.json": '{"version":2}' }), "newer"],
    ["a corrupt manifest", () => createZip({ "pynook-archive.json": "{" }), "list of projects"],
  ])("with %s is refused, and the message names the cause", async (_kind, create, expectedText) => {
    expect(await getRefusal(createPickedFile("a.zip", create()))).toContain(expectedText);
  });
});

test("an archive of manifest version 1 opens in every later release", async () => {
  const details = {
    name: "Quiz?",
    origin: "blank",
    originRef: null,
    favourite: true,
    createdAt: NOW,
    updatedAt: NOW,
  };
  const project = {
    directory: "Quiz_",
    details,
    entryFileName: "quiz.py",
    files: [{ fileName: "quiz.py", cursorLine: 2 }],
    dataFileNames: ["out.py"],
  };
  const zip = createZip({
    "Quiz_/quiz.py": "a\nb",
    "Quiz_/out.py": "a",
    "pynook-archive.json": JSON.stringify({ version: 1, projects: [project] }),
  });
  expect(await importFile("Quiz_.zip", zip)).toMatchObject({
    ...details,
    files: [{ fileName: "quiz.py", content: "a\nb", cursorLine: 2 }],
    dataFiles: [{ fileName: "out.py", base64: "YQ==" }],
  });
});

test("another kind of file is refused", async () => {
  expect(await getRefusal(createPickedFile("notes.docx", ""))).toContain("isn't a Python file");
});

describe("export then import", () => {
  function createProject(name) {
    const draft = {
      name,
      origin: "lesson",
      originRef: "loops",
      favourite: true,
      files: [
        ...toFiles({ "zebra.py": 'print("🐍")\n', "main.py": "" }),
        { fileName: "start.py", content: "a\n\tb\n", cursorLine: 2 },
      ],
      entryFileName: "start.py",
      dataFiles: ["saves/1.bin", "generated.py", ".hidden", "pynook-archive.json"].map(
        (fileName) => ({ fileName, base64: "AP8NCg==" }),
      ),
    };
    return buildProject(draft, randomUUID, NOW);
  }

  async function importProjects(zip) {
    const imported = await readPickedFiles([createPickedFile("shared.zip", zip)]);
    expect(imported.flatMap(({ notes }) => notes)).toEqual([]);
    return imported.map(({ draft }) => omitIds(buildProject(draft, randomUUID, "")));
  }

  test("returns projects whole, data files included, whatever their names", async () => {
    const names = ["Café ☕", "a/b", "a:b", "..", "venv", "__proto__", "pynook-archive.json"];
    const projects = names.map(createProject);
    expect(await importProjects(writeArchive(projects))).toEqual(projects.map(omitIds));
  });

  test.each(["saves\\1.txt", "C:\\Users\\.scores", "..\\notes.txt"])(
    "keeps the backslashes in the data file name %s",
    async (fileName) => {
      const dataFiles = [{ fileName, base64: "YQ==" }];
      const project = buildProject({ name: "Game", dataFiles }, randomUUID, NOW);

      expect(await importProjects(writeArchive([project]))).toEqual([omitIds(project)]);
    },
  );

  test("never restores a data file name that leaves the project", async () => {
    const dataFiles = [{ fileName: "../a\\b.txt", base64: "YQ==" }];
    const zip = writeArchive([buildProject({ name: "Game", dataFiles }, randomUUID, NOW)]);

    expect(await importProjects(zip)).toMatchObject([{ dataFiles: [{ fileName: "a/b.txt" }] }]);
  });

  test("keeps a null character that was pasted into a file", async () => {
    const files = toFiles({ "main.py": 'print("\0")' });
    const project = buildProject({ name: "Game", files }, randomUUID, NOW);

    expect(await importProjects(writeArchive([project]))).toEqual([omitIds(project)]);
  });

  test("keeps a file that was added on a computer before zipping again", async () => {
    const entries = Object.entries(unzipSync(writeArchive([createProject("Café")])));
    const zip = createZip({
      ...Object.fromEntries(
        entries.map(([path, bytes]) => [`Top/${path.normalize("NFD")}`, bytes]),
      ),
      ["Top/Café/added.py".normalize("NFD")]: "x = 1",
      "Top/Café/.DS_Store": "ignored",
    });
    const [{ files, dataFiles }] = await importProjects(zip);
    expect(files.at(-1)).toMatchObject({ fileName: "added.py", content: "x = 1" });
    expect(dataFiles).toHaveLength(4);
  });
});
