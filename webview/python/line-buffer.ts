/** Passes one answer at a time from the page to a blocked worker. */

const HEADER_BYTES = 8;
const MAX_BUFFER_BYTES = 64 * 1024 * 1024;
const IS_FULL_INDEX = 0;
const LENGTH_INDEX = 1;
const END_OF_INPUT_LENGTH = -1;

export function createLineBuffer(): SharedArrayBuffer {
  return new SharedArrayBuffer(HEADER_BYTES, { maxByteLength: MAX_BUFFER_BYTES });
}

export function writeSharedLine(buffer: SharedArrayBuffer, line: string | null): void {
  const bytes = new TextEncoder().encode(line ?? "");
  buffer.grow(Math.max(buffer.byteLength, HEADER_BYTES + bytes.length));
  new Uint8Array(buffer).set(bytes, HEADER_BYTES);
  const header = new Int32Array(buffer, 0, 2);
  Atomics.store(header, LENGTH_INDEX, line === null ? END_OF_INPUT_LENGTH : bytes.length);
  Atomics.store(header, IS_FULL_INDEX, 1);
  Atomics.notify(header, IS_FULL_INDEX);
}

export function waitForSharedLine(buffer: SharedArrayBuffer): string | null {
  const header = new Int32Array(buffer, 0, 2);
  while (Atomics.exchange(header, IS_FULL_INDEX, 0) === 0) {
    Atomics.wait(header, IS_FULL_INDEX, 0);
  }
  const length = Atomics.load(header, LENGTH_INDEX);
  if (length === END_OF_INPUT_LENGTH) {
    return null;
  }
  // TextDecoder rejects a view of shared memory, so it receives a copy.
  const bytes = new Uint8Array(buffer, HEADER_BYTES, length).slice();
  return new TextDecoder("utf-8", { ignoreBOM: true }).decode(bytes);
}
