import type { ComponentType } from "react";
import type { CrashReporter } from "@/crash-reports/crash-reporter";
import type { FileTransfer } from "@/file-transfer/file-transfer";
import type { Billing } from "@/pro/billing";
import type { PythonRunner } from "@/runner/python-runner";
import type { KeyValueStore } from "@/storage/key-value-store";
import type { WebViewHostProps } from "@/web-view/web-view-host";

/** Everything that differs between a phone, the browser preview and a test. */
export interface Services {
  keyValueStore: KeyValueStore;
  createId: () => string;
  runner: PythonRunner;
  /** Mounted once at the root; hosts the page in which `runner` executes programs. */
  RunnerHost: ComponentType;
  WebViewHost: ComponentType<WebViewHostProps>;
  fileTransfer: FileTransfer;
  billing: Billing;
  crashReporter: CrashReporter;
}
