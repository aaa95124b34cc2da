import { expect, test } from "vitest";
import { findSimilarWord } from "./spelling";

test.each([
  ["totl", "total"],
  ["nmae", "name"],
  ["firstName", "first_name"],
  ["temprature", "temperature"],
  ["X", "x"],
])("%s is a misspelling of %s", (word, candidate) => {
  expect(findSimilarWord(word, ["other", candidate])).toBe(candidate);
});

test.each([
  ["x", "y"],
  ["score1", "score2"],
  ["cat", "hat"],
  ["width", "height"],
  ["min_value", "max_value"],
])("%s is not a misspelling of %s", (word, candidate) => {
  expect(findSimilarWord(word, [candidate])).toBeUndefined();
});
