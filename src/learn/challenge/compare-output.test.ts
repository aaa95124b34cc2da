import { expect, test } from "vitest";
import { describeDifference, findFirstDifference } from "./compare-output";

test.each([
  ["a\nb\n", "a  \nb\t\n"],
  ["a\n", "a"],
  ["a\n", "a\r\n\n\n"],
  ["", "\n"],
])("%j equals %j", (expected, actual) => {
  expect(findFirstDifference(expected, actual)).toBeNull();
});

test.each([
  ["a\n", "", "Your program printed nothing."],
  ["a\nb\n", "a\n", "Your output ends too soon: line 2 is missing."],
  ["a\n", "a\nb\n", "Your output is too long: it should end before line 2."],
  ["Hi\n", "hi\n", "Line 1 of your output is nearly right. Check the capital letters."],
  ["a\n", " a\n", "Line 1 of your output is nearly right. Check the spaces."],
  ["Hi, Ana!\n", "Hi Ana\n", "Line 1 of your output is nearly right. Check the punctuation."],
  ["1.5\n", "15\n", "Line 1 of your output is different."],
  ["a\nb\n", "a\n\nb\n", "Line 2 of your output is different."],
])("describes expected %j and actual %j", (expected, actual, description) => {
  expect(describeDifference(findFirstDifference(expected, actual))).toBe(description);
});
