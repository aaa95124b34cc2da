import { getDocumentAsync } from "expo-document-picker";
import type { FileTransfer, PickedFile } from "@/file-transfer/file-transfer";

function toPickedFile(file: File): PickedFile {
  return {
    fileName: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

/** Replaces the share sheet with a download, and the document picker with a file input. */
export const browserFileTransfer: FileTransfer = {
  async shareFile({ fileName, mimeType, bytes }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  async pickFiles({ allowsMultiple }) {
    const { assets } = await getDocumentAsync({ multiple: allowsMultiple, base64: false });
    return (assets ?? []).flatMap(({ file }) => (file ? [toPickedFile(file)] : []));
  },
};
