import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { Platform } from "react-native";
import { createSentryReporter } from "@/crash-reports/sentry-reporter";
import { nativeFileTransfer } from "@/file-transfer/native-file-transfer";
import { unavailableBilling } from "@/pro/unavailable-billing";
import { createRunnerServices } from "@/runner/create-runner-services";
import type { Services } from "@/services/services";
import { NativeWebViewHost } from "@/web-view/native-web-view-host";

export function createProductionServices(): Services {
  return {
    keyValueStore: AsyncStorage,
    createId: randomUUID,
    ...createRunnerServices(),
    WebViewHost: NativeWebViewHost,
    fileTransfer: nativeFileTransfer,
    billing: unavailableBilling,
    crashReporter: createSentryReporter({
      dsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
      build: {
        release: `pynook@${Constants.expoConfig?.version}`,
        osName: Platform.OS,
        osVersion: String(Platform.Version),
      },
      loadSdk: () => import("@sentry/react-native"),
    }),
  };
}
