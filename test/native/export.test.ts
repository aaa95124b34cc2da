import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { runExpo } from "../../scripts/expo-cli";
import { ROOT_DIRECTORY } from "../../scripts/project-paths";

const outputDirectory = mkdtempSync(path.join(tmpdir(), "pynook-export-"));

function readJson(relativePath: string) {
  return JSON.parse(readFileSync(path.join(outputDirectory, relativePath), "utf8"));
}

beforeAll(async () => {
  const platformArguments = ["--platform", "android", "--platform", "ios"];
  // Hermes ships its Linux compiler for x64 only.
  const canCompile = process.platform !== "linux" || process.arch === "x64";
  await runExpo({
    arguments: [
      "export",
      ...platformArguments,
      "--source-maps",
      "--output-dir",
      outputDirectory,
    ].concat(canCompile ? [] : ["--no-bytecode"]),
    projectDirectory: ROOT_DIRECTORY,
    isQuiet: true,
  });
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe.each(["android", "ios"])("the %s export", (platform) => {
  function listOwnModules() {
    const { sources } = readJson(`${readJson("metadata.json").fileMetadata[platform].bundle}.map`);
    return sources.filter((source: string) => !source.includes("node_modules/"));
  }

  test("holds the app's routes", () => {
    expect(listOwnModules()).toContain("/src/app/console/[projectId].tsx");
  });

  test("holds no dev or test module", () => {
    expect(
      listOwnModules().filter((source: string) => /^\/?(dev|test|e2e)\/|\.test\./.test(source)),
    ).toEqual([]);
  });

  test("holds the editor and runner pages as assets", () => {
    const { assets } = readJson("metadata.json").fileMetadata[platform];

    expect(assets.filter(({ ext }) => ext === "html")).toHaveLength(2);
  });
});
