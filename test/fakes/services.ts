import { randomUUID } from "node:crypto";
import type { Services } from "@/services/services";
import { createFakeBilling } from "./billing";
import { createFakeCrashReporter } from "./crash-reporter";
import { createFakeEditorPage } from "./editor-page";
import { createFakeFileTransfer } from "./file-transfer";
import { createFakeKeyValueStore } from "./key-value-store";
import { createFakeRunner } from "./runner";

export function createFakeServices<Overrides extends Partial<Services>>(overrides?: Overrides) {
  const editorPage = createFakeEditorPage();
  return {
    keyValueStore: createFakeKeyValueStore(),
    createId: randomUUID,
    runner: createFakeRunner(),
    RunnerHost: () => null,
    editorPage,
    WebViewHost: editorPage.WebViewHost,
    fileTransfer: createFakeFileTransfer(),
    billing: createFakeBilling(),
    crashReporter: createFakeCrashReporter(),
    ...overrides,
  };
}
