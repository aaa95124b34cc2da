import { expect, test } from "vitest";
import { createDataFilePreview, formatFileSize } from "./data-file-preview";

function previewText(text: string) {
  return createDataFilePreview(new TextEncoder().encode(text));
}

test("text is shown without its BOM and carriage returns", () => {
  expect(previewText("\ufeffnamé,1\r\nb,2\r\n")).toEqual({
    kind: "text",
    text: "namé,1\nb,2",
    isTruncated: false,
  });
});

test.each(["line\n".repeat(500), "x".repeat(50_000)])("long text is truncated (%#)", (text) => {
  expect(previewText(text)).toMatchObject({ kind: "text", isTruncated: true });
});

test.each([[[0x80, 0x04, 0x95]], [[0x61, 0x00]]])("bytes %j are not text", (bytes) => {
  expect(createDataFilePreview(new Uint8Array(bytes))).toEqual({ kind: "binary" });
});

test("a file with no bytes is empty", () => {
  expect(previewText("")).toEqual({ kind: "empty" });
});

test.each([
  [1, "1 byte"],
  [1023, "1023 bytes"],
  [1024, "1 KB"],
  [300_000, "293 KB"],
])("%i bytes are written as %s", (byteCount, expected) => {
  expect(formatFileSize(byteCount)).toBe(expected);
});
