import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { FileTransfer } from "./file-transfer";

export const nativeFileTransfer: FileTransfer = {
  async shareFile({ fileName, mimeType, bytes }) {
    // The receiving app may read the file after the sheet closes, so the system clears it later.
    const file = new File(Paths.cache, "shared", fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },

  async pickFiles({ allowsMultiple }) {
    // No type filter: Android providers report .py under several MIME types, or under none.
    const { assets } = await getDocumentAsync({ multiple: allowsMultiple });
    return (assets ?? []).map(({ name, uri }) => {
      const file = new File(uri);
      return { fileName: name, byteCount: file.size, readBytes: () => file.bytes() };
    });
  },
};
