import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { nativeFileTransfer } from "@/file-transfer/native-file-transfer";
import { unavailableBilling } from "@/pro/unavailable-billing";
import type { Services } from "@/services/services";
import { NativeWebViewHost } from "@/web-view/native-web-view-host";

export function createProductionServices(): Services {
  return {
    keyValueStore: AsyncStorage,
    createId: randomUUID,
    WebViewHost: NativeWebViewHost,
    RunnerHost: () => null,
    fileTransfer: nativeFileTransfer,
    billing: unavailableBilling,
  } as unknown as Services;
}
