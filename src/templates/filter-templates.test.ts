import { createTemplate } from "@test/content-fixtures";
import { expect, test } from "vitest";
import { filterTemplates } from "./filter-templates";

const templates = [
  createTemplate("dice", { kind: "game" }),
  createTemplate("loan", { kind: "calculator", description: "No tip included" }),
  createTemplate("tip", { kind: "calculator" }),
];

test.each([
  ["all", "", ["loan", "dice", "tip"]],
  ["calculator", "", ["loan", "tip"]],
  ["all", "TIP", ["tip", "loan"]],
  ["game", "tip", []],
])("filters by kind %j and query %j", (kind, query, expectedIds) => {
  expect(filterTemplates(templates, kind, query).map(({ id }) => id)).toEqual(expectedIds);
});
