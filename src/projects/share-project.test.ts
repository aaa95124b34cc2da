import { expect, test } from "vitest";
import { createFakeFileTransfer } from "@test/fakes/file-transfer";
import { shareFile } from "./share-project";

test("a shared file's name has no character that an Android file URI rejects", async () => {
  const fileTransfer = createFakeFileTransfer();
  const file = { fileName: "scores[1]|^.txt", mimeType: "text/plain", bytes: new Uint8Array() };

  await shareFile({ fileTransfer }, file);

  expect(fileTransfer.sharedFiles).toMatchObject([{ fileName: "scores_1___.txt" }]);
});
