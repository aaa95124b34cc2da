import { Asset } from "expo-asset";
import {
  type CSSProperties,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from "react";
import type { WebViewHostProps } from "@/web-view/web-view-host";

// Defines the object that react-native-webview injects before a page's own scripts run.
const BRIDGE_PRELUDE = `<!doctype html><meta charset="utf-8"><script>
window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, "*") };
</script>`;

const STYLES: Record<WebViewHostProps["mode"], CSSProperties> = {
  hidden: { position: "absolute", width: 1, height: 1, border: 0, opacity: 0 },
  interactive: { flex: 1, width: "100%", minHeight: 0, border: 0 },
};

const pageUrls = new Map<number, Promise<string>>();

async function createPageUrl(page: number): Promise<string> {
  const response = await fetch(Asset.fromModule(page).uri);
  if (!response.ok) {
    throw new Error(`Fetching page asset ${response.url} returned status ${response.status}`);
  }
  const blob = new Blob([BRIDGE_PRELUDE, await response.blob()], { type: "text/html" });
  return URL.createObjectURL(blob);
}

/** Fetches each page once, so that, as on a phone, a remount needs no network. */
function getPageUrl(page: number): Promise<string> {
  const pageUrl = pageUrls.get(page) ?? createPageUrl(page);
  pageUrls.set(page, pageUrl);
  pageUrl.catch(() => pageUrls.delete(page));
  return pageUrl;
}

/**
 * The browser's stand-in for the native WebView, running the same built pages. A `terminate` event
 * dispatched on the iframe simulates the end of the WebView's process.
 */
export function IframeHost({ ref, page, mode, ...listeners }: WebViewHostProps): ReactNode {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const [pageUrl, setPageUrl] = useState<string | null>(null);
  const reportLoadError = useEffectEvent(listeners.onLoadError);
  const reportMessage = useEffectEvent(listeners.onMessage);
  const reportTermination = useEffectEvent(listeners.onTerminate);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: (message) => iframeRef.current?.contentWindow?.postMessage(message, "*"),
      requestFocus: () => iframeRef.current?.focus(),
    }),
    [],
  );

  useEffect(() => {
    getPageUrl(page).then(setPageUrl, () => reportLoadError());
  }, [page]);

  useEffect(() => {
    const abortController = new AbortController();
    const options = { signal: abortController.signal };
    const terminationMessage = `terminate ${pageUrl}`;
    function forwardMessage(event: MessageEvent<string>): void {
      if (event.source === iframeRef.current?.contentWindow) {
        reportMessage(event.data);
      } else if (event.data === terminationMessage) {
        reportTermination();
      }
    }
    // Queued behind the messages that the page has already sent, which outlive a WebView's process.
    function queueTermination(): void {
      window.postMessage(terminationMessage, "*");
    }
    window.addEventListener("message", forwardMessage, options);
    iframeRef.current?.addEventListener("terminate", queueTermination, options);
    return () => abortController.abort();
  }, [pageUrl]);

  if (pageUrl === null) {
    return null;
  }
  const isHidden = mode === "hidden";
  return (
    <iframe
      ref={iframeRef}
      title={isHidden ? "Python runtime" : "Code editor"}
      inert={isHidden}
      src={pageUrl}
      style={STYLES[mode]}
    />
  );
}
