import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { expect, test } from "vitest";
import { ROOT_DIRECTORY } from "../scripts/project-paths";

function readSourceFiles(directoryName: string) {
  const directory = path.join(ROOT_DIRECTORY, directoryName);
  return readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((filePath) => /\.tsx?$/.test(filePath) && !filePath.includes(".test."))
    .map((filePath) => ({ filePath, text: readFileSync(path.join(directory, filePath), "utf8") }));
}

function listMatchingFiles(directoryName: string, pattern: RegExp) {
  const files = readSourceFiles(directoryName);
  return files.filter(({ text }) => pattern.test(text)).map(({ filePath }) => filePath);
}

/** Maps each directory of src/ to those that it imports. */
function getDirectoryImports() {
  const imports = new Map<string, Set<string>>();
  for (const { filePath, text } of readSourceFiles("src")) {
    const [directory] = filePath.split(path.sep);
    // The Services type names each feature's interface, which is not a runtime dependency.
    const targets = directory === "services" ? [] : [...text.matchAll(/from "@\/([\w-]+)\//g)];
    const otherTargets = targets.map((match) => match[1]).filter((target) => target !== directory);
    imports.set(directory, new Set([...(imports.get(directory) ?? []), ...otherTargets]));
  }
  return imports;
}

function findCycle(imports: Map<string, Set<string>>, chain: string[]): string[] | undefined {
  for (const target of imports.get(chain.at(-1)) ?? []) {
    const cycle = chain.includes(target)
      ? [...chain, target]
      : findCycle(imports, [...chain, target]);
    if (cycle) {
      return cycle;
    }
  }
  return undefined;
}

test("the directories of src form no import cycle", () => {
  expect(
    findCycle(getDirectoryImports(), ["root.tsx"]) ?? findCycle(getDirectoryImports(), ["app"]),
  ).toBeUndefined();
});

test.each(["components", "styles", "storage", "text"])("%s imports no feature", (directory) => {
  const sharedDirectories = ["components", "styles", "services", "text"];

  const targets = [...getDirectoryImports().get(directory)];

  expect(targets.filter((target) => !sharedDirectories.includes(target))).toEqual([]);
});

test("src has no development or browser branch", () => {
  expect(
    listMatchingFiles("src", /__DEV__|"web"|\bweb:|from "(@test|[./]*\/(dev|test))\//),
  ).toEqual([]);
});

test("src calls no method that Hermes lacks", () => {
  const missingMethods =
    /\.toSorted\(|Object\.groupBy|Map\.groupBy|Array\.fromAsync|Intl\.(RelativeTimeFormat|Segmenter|ListFormat|PluralRules)\(/;

  expect(listMatchingFiles("src", missingMethods)).toEqual([]);
});

test("the WebView pages import no React Native", () => {
  expect(listMatchingFiles("webview", /from "(react|expo)/)).toEqual([]);
});
