import type { EmscriptenModule } from "../worker/emscripten";
import { listNodes } from "../worker/file-system";

const STORAGE_LIMIT_BYTES = 96 * 1024 * 1024;
/** Charged for every node, so that the number of files is bounded too. */
const NODE_BYTES = 4096;

function measureStorage({ FS }: EmscriptenModule): number {
  const linkedNodes = FS.root === null ? [] : listNodes(FS.root).values();
  const openNodes = FS.streams.flatMap((stream) => stream?.node ?? []);
  const nodes = [...new Set([...linkedNodes, ...openNodes])];
  return nodes.reduce((total, node) => total + NODE_BYTES + (node.usedBytes || 0), 0);
}

/** Files live outside the limited heap. An endless writing loop gets "No space left on device". */
export function limitFileStorage(module: EmscriptenModule): void {
  const { FS, MEMFS } = module;
  // Deleted files are not subtracted, so usage is measured again when this reaches the limit.
  let estimatedBytes = 0;

  function reserveBytes(byteCount: number): void {
    if (estimatedBytes + byteCount > STORAGE_LIMIT_BYTES) {
      estimatedBytes = measureStorage(module);
    }
    if (estimatedBytes + byteCount > STORAGE_LIMIT_BYTES) {
      throw new FS.ErrnoError(module.ERRNO_CODES.ENOSPC);
    }
    estimatedBytes += Math.max(byteCount, 0);
  }

  const { createNode } = FS;
  FS.createNode = (...nodeArguments) => {
    reserveBytes(NODE_BYTES);
    return createNode(...nodeArguments);
  };

  const { resizeFileStorage } = MEMFS;
  MEMFS.resizeFileStorage = (node, size) => {
    reserveBytes(size - node.usedBytes);
    resizeFileStorage(node, size);
  };

  const fileOperations = MEMFS.ops_table.file.stream;
  const { write } = fileOperations;
  fileOperations.write = (stream, buffer, offset, length, position, canOwn) => {
    reserveBytes(position + length - stream.node.usedBytes);
    return write(stream, buffer, offset, length, position, canOwn);
  };
}
