import { expect, test } from "vitest";
import { revertSmartPunctuation } from "./smart-punctuation";

test.each([
  ["a curly apostrophe", "it", "it’", "it'"],
  ["a curly quote in the middle", "ab", "a“b", 'a"b'],
  ["a dash made of two hyphens", "a-", "a—", "a--"],
  ["a full stop made of two spaces", "hi ", "hi. ", "hi  "],
])("%s is reverted", (_name, previousText, text, expectedText) => {
  expect(revertSmartPunctuation(previousText, text)).toBe(expectedText);
});

test.each([
  ["pasted text", "", "“quoted”"],
  ["a typed full stop", "hi", "hi."],
  ["a space after a full stop", "hi.", "hi. "],
  ["a dash chosen from the keyboard", "a", "a—"],
  ["a deletion", "“a”", "“a"],
])("%s is kept", (_name, previousText, text) => {
  expect(revertSmartPunctuation(previousText, text)).toBe(text);
});
