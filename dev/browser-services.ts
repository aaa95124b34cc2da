import type { Services } from "@/services/services";
import { browserFileTransfer } from "./browser-file-transfer";
import { IframeHost } from "./iframe-host";

/** The stand-ins for the native modules that a browser lacks. */
export function createBrowserServices(): Partial<Services> {
  return { WebViewHost: IframeHost, fileTransfer: browserFileTransfer };
}
