import type { Services } from "@/services/services";
import { browserFileTransfer } from "./browser-file-transfer";
import { IframeHost } from "./iframe-host";

/** The stand-ins for the native modules that a browser lacks. */
export function createBrowserServices(): Partial<Services> {
  // A browser scrolls a sheet's clipped container to reveal its field while the sheet slides in.
  const style = document.createElement("style");
  style.textContent = "[role=dialog] > div { overflow: clip !important }";
  document.head.append(style);
  return { WebViewHost: IframeHost, fileTransfer: browserFileTransfer };
}
