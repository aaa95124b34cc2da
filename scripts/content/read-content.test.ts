import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { readContent } from "./read-content";

const CATEGORY_PATH = "course/01-loops/category.yaml";
const LESSON_PATH = "course/01-loops/lessons/01-counting.md";
const CHALLENGE_DIRECTORY = "course/01-loops/challenges/01-sum";
const CATEGORY = "title: Loops\ntopic: Repeat things\nicon: repeat\n";
const PROGRAM = "```python\nprint(1)\n```\n\n";
const LESSON = `---\ntitle: Counting\nkeywords: [range]\n---\n${PROGRAM}${PROGRAM}`;
const CHALLENGE = `---
title: Sum
difficulty: easy
hints: [One, Two]
tests:
${'  - { stdin: "1", expectedStdout: "1" }\n'.repeat(4)}---
Add them.
`;
const TEMPLATE = `title: Dice
kind: game
icon: dices
summary: Roll dice
description: Rolls dice.
sampleRun: { stdin: [], expectedSubstrings: [Rolled] }
`;

function readFiles(files) {
  const contentDirectory = mkdtempSync(path.join(tmpdir(), "content-"));
  onTestFinished(() => rmSync(contentDirectory, { recursive: true }));
  for (const [relativePath, text] of Object.entries({ [CATEGORY_PATH]: CATEGORY, ...files })) {
    const filePath = path.join(contentDirectory, relativePath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, text);
  }
  return readContent(contentDirectory);
}

test("accepts a category with no items", () => {
  expect(readFiles({}).categories).toEqual([
    { id: "loops", order: 1, title: "Loops", topic: "Repeat things", icon: "repeat" },
  ]);
});

test("orders lessons by number and leaves the number out of the id", () => {
  const { lessons } = readFiles({
    "course/01-loops/lessons/10-last.md": LESSON,
    "course/01-loops/lessons/9-first.md": LESSON,
  });
  expect(lessons).toMatchObject([
    { id: "first", categoryId: "loops", codeBlocks: ["print(1)", "print(1)"] },
    { id: "last" },
  ]);
});

test("reads a file with a byte order mark and CRLF like a clean one", () => {
  const windowsText = `\uFEFF${LESSON.replaceAll("\n", "\r\n")}`;
  expect(readFiles({ [LESSON_PATH]: windowsText })).toEqual(readFiles({ [LESSON_PATH]: LESSON }));
});

test("lists a template's entry file first", () => {
  const { templates } = readFiles({
    "templates/dice/template.yaml": TEMPLATE,
    "templates/dice/faces.py": "",
    "templates/dice/main.py": "",
  });
  expect(templates[0].files.map((file) => file.fileName)).toEqual(["main.py", "faces.py"]);
});

test.each([
  [{ [CATEGORY_PATH]: CATEGORY.replace("repeat", "nope") }, /category\.yaml: .*no icon named/],
  [{ [LESSON_PATH]: PROGRAM }, /01-counting\.md: file must start with YAML front matter/],
  [{ [LESSON_PATH]: LESSON.replace(PROGRAM, "") }, /01-counting\.md: expected 2 or more/],
  [{ [LESSON_PATH]: LESSON.replace("title", "titel") }, /01-counting\.md: .*"titel"/s],
  [{ "course/01-loops/lessons/counting.md": LESSON }, /counting\.md: name must start with/],
  [
    { [LESSON_PATH]: LESSON, "course/01-loops/lessons/02-counting.md": LESSON },
    /02-counting\.md: id "counting" is already used by .*01-counting\.md/,
  ],
  [{ [`${CHALLENGE_DIRECTORY}/challenge.md`]: CHALLENGE }, /starter\.py: file is missing/],
  [{ "templates/dice/template.yaml": TEMPLATE }, /main\.py: file is missing/],
  [{ "released-ids.txt": "counting\n" }, /released id "counting" has no lesson or challenge/],
])("names the faulty file (case %#)", (files, expectedMessage) => {
  expect(() => readFiles(files)).toThrow(expectedMessage);
});

test("reports every faulty file at once", () => {
  const files = { [LESSON_PATH]: "", [`${CHALLENGE_DIRECTORY}/challenge.md`]: "" };
  expect(() => readFiles(files)).toThrow(/01-counting\.md.*challenge\.md/s);
});
