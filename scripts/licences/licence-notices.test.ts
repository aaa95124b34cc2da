import { expect, test } from "vitest";
import packageJson from "../../package.json";
import { ROOT_DIRECTORY } from "../project-paths";
import { listLicenceNotices } from "./licence-notices";

const notices = listLicenceNotices(ROOT_DIRECTORY);
const names = notices.map(({ name }) => name);

test("lists every dependency, the editor's packages and their dependencies", () => {
  const expectedNames = [...Object.keys(packageJson.dependencies), "@codemirror/view", "style-mod"];

  expect(names).toEqual(expect.arrayContaining(expectedNames));
});

test.each(["@expo/cli", "@babel/core", "metro", "vitest"])("omits the build tool %s", (name) => {
  expect(names).not.toContain(name);
});

test.each([
  ["Python", "PYTHON SOFTWARE FOUNDATION LICENSE"],
  ["Pyodide", "Mozilla Public License"],
  ["Inter", "SIL Open Font License"],
  ["JetBrains Mono", "SIL Open Font License"],
])("%s has its own licence text", (name, expectedText) => {
  expect(notices[names.indexOf(name)].text).toContain(expectedText);
});

test("no text keeps a template's copyright line", () => {
  expect(notices.filter(({ text }) => text.includes("<year>")).map(({ name }) => name)).toEqual([]);
});
