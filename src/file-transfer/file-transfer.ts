export interface OutgoingFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface PickedFile {
  fileName: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

/** The system share sheet and document picker. */
export interface FileTransfer {
  shareFile(file: OutgoingFile): Promise<void>;
  /** Resolves with an empty array when the user cancels. */
  pickFiles(options: { allowsMultiple: boolean }): Promise<PickedFile[]>;
}
