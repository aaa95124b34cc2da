import type { FileTransfer, OutgoingFile, PickedFile } from "@/file-transfer/file-transfer";

export interface FakeFileTransfer extends FileTransfer {
  sharedFiles: OutgoingFile[];
  /** What `pickFiles` resolves with. Empty means that the user cancels. */
  filesToPick: PickedFile[];
}

export function createPickedFile(fileName: string, content: string | Uint8Array): PickedFile {
  const bytes = typeof content === "string" ? new Uint8Array(Buffer.from(content)) : content;
  return { fileName, byteCount: bytes.length, readBytes: async () => bytes };
}

export function createFakeFileTransfer(): FakeFileTransfer {
  const fake: FakeFileTransfer = {
    sharedFiles: [],
    filesToPick: [],
    shareFile: async (file) => void fake.sharedFiles.push(file),
    pickFiles: async () => fake.filesToPick,
  };
  return fake;
}
