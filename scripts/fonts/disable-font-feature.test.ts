import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import {
  computeChecksum,
  disableFontFeature,
  findLookupCountOffsets,
} from "./disable-font-feature";

const source = readFileSync(
  require.resolve("@expo-google-fonts/jetbrains-mono/400Regular/JetBrainsMono_400Regular.ttf"),
);

function countLookups(font, featureTag) {
  return findLookupCountOffsets(font, featureTag).reduce(
    (total, offset) => total + font.readUInt16BE(offset),
    0,
  );
}

test("the disabled feature has no lookups", () => {
  expect(countLookups(source, "calt")).toBeGreaterThan(0);
  expect(countLookups(disableFontFeature(source, "calt"), "calt")).toBe(0);
});

test("the feature that composes accents keeps its lookups", () => {
  expect(countLookups(disableFontFeature(source, "calt"), "ccmp")).toBeGreaterThan(0);
});

test("the file's checksum is the value that OpenType requires", () => {
  const font = disableFontFeature(source, "calt");

  expect(computeChecksum(font, 0, font.length)).toBe(0xb1b0afba);
});
