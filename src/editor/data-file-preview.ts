import { decodeUtf8 } from "@/text/decode-utf8";
import { formatCount } from "@/text/format-number";

/** One native text view lays out its whole content at once, so a long file is cut. */
const MAX_PREVIEW_LINE_COUNT = 200;
const MAX_PREVIEW_LENGTH = 10_000;
const BYTES_PER_KILOBYTE = 1024;

export type DataFilePreview =
  | { kind: "empty" | "binary" }
  | { kind: "text"; text: string; isTruncated: boolean };

export function createDataFilePreview(bytes: Uint8Array): DataFilePreview {
  if (bytes.length === 0) {
    return { kind: "empty" };
  }
  const decodedText = bytes.includes(0) ? null : decodeUtf8(bytes);
  if (decodedText === null) {
    return { kind: "binary" };
  }
  const wholeText = decodedText.replace(/\r\n?/g, "\n").replace(/\n$/, "");
  const text = wholeText
    .slice(0, MAX_PREVIEW_LENGTH)
    .split("\n", MAX_PREVIEW_LINE_COUNT)
    .join("\n");
  return { kind: "text", text, isTruncated: text.length < wholeText.length };
}

export function formatFileSize(byteCount: number): string {
  return byteCount < BYTES_PER_KILOBYTE
    ? formatCount(byteCount, "byte")
    : `${Math.round(byteCount / BYTES_PER_KILOBYTE)} KB`;
}
