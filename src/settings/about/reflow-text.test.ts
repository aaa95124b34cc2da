import { expect, test } from "vitest";
import { reflowText } from "./reflow-text";

test("joins the lines of each paragraph", () => {
  expect(reflowText("One\r\n  two\r\n\r\nThree\n")).toEqual(["One two", "Three"]);
});

test("keeps list items apart", () => {
  expect(reflowText("Terms:\n1. One\n   more\n * Two")).toEqual(["Terms:", "1. One more", "* Two"]);
});

test("omits a heading's underline", () => {
  expect(reflowText("Title\n=====\nText")).toEqual(["Title", "Text"]);
});
