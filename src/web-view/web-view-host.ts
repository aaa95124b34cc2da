import type { Ref } from "react";

export interface WebViewHandle {
  /** Delivers `message` to the page's `listenToApp` listener. */
  postMessage(message: string): void;
  /** Gives the view native focus, which Android requires before the page can open the keyboard. */
  requestFocus(): void;
}

/** Shows one built page. To load the page again, remount the host with a new `key`. */
export interface WebViewHostProps {
  ref: Ref<WebViewHandle>;
  /** The imported HTML asset. */
  page: number;
  /** A `hidden` page is invisible and inert. An `interactive` page fills its parent. */
  mode: "hidden" | "interactive";
  onMessage: (message: string) => void;
  onLoadError: () => void;
  /** The system ended the page's process. */
  onTerminate: () => void;
}
