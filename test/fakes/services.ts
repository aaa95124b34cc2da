import { randomUUID } from "node:crypto";
import { unavailableBilling } from "@/pro/unavailable-billing";
import type { Services } from "@/services/services";
import { createFakeFileTransfer } from "./file-transfer";
import { createFakeKeyValueStore } from "./key-value-store";
import { createFakeRunner } from "./runner";

export function createFakeServices<Overrides extends Partial<Services>>(overrides?: Overrides) {
  return {
    keyValueStore: createFakeKeyValueStore(),
    createId: randomUUID,
    runner: createFakeRunner(),
    RunnerHost: () => null,
    WebViewHost: () => null,
    fileTransfer: createFakeFileTransfer(),
    billing: unavailableBilling,
    crashReporter: { start() {}, stop() {}, reportError() {} },
    ...overrides,
  };
}
