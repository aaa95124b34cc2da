import pythonPage from "@generated/python.html";
import { createRef, useEffect, type ReactNode } from "react";
import { createStore, useStore } from "zustand";
import type { Services } from "@/services/services";
import { useServices } from "@/services/services-context";
import type { WebViewHandle } from "@/web-view/web-view-host";
import { WebViewRunner } from "./web-view-runner";

/** Creating a WebView blocks the UI thread, so it waits until the first screen has drawn. */
export const PRELOAD_DELAY_MS = 300;

export function createRunnerServices(): Pick<Services, "runner" | "RunnerHost"> {
  const webViewRef = createRef<WebViewHandle>();
  const loadCountStore = createStore<number>(() => 0);
  const runner = new WebViewRunner({
    load: () => loadCountStore.setState((loadCount) => loadCount + 1),
    postMessage: (message) => webViewRef.current?.postMessage(message),
  });

  /** A view can still report between the request for its replacement and its removal. */
  function ignoreIfReplaced<Arguments extends unknown[]>(
    loadCount: number,
    handler: (...handlerArguments: Arguments) => void,
  ): (...handlerArguments: Arguments) => void {
    return (...handlerArguments) => {
      if (loadCount === loadCountStore.getState()) {
        handler(...handlerArguments);
      }
    };
  }

  function RunnerHost(): ReactNode {
    const { WebViewHost } = useServices();
    const loadCount = useStore(loadCountStore);

    useEffect(() => {
      const timer = setTimeout(runner.preload, PRELOAD_DELAY_MS);
      return () => {
        clearTimeout(timer);
        // The page ends with its view, as when an error boundary remounts the app.
        runner.handleLoadError();
        loadCountStore.setState(0);
      };
    }, []);

    if (loadCount === 0) {
      return null;
    }
    return (
      <WebViewHost
        key={loadCount}
        ref={webViewRef}
        page={pythonPage}
        mode="hidden"
        onMessage={ignoreIfReplaced(loadCount, runner.handleMessage)}
        onLoadError={ignoreIfReplaced(loadCount, runner.handleLoadError)}
        onTerminate={ignoreIfReplaced(loadCount, runner.handleTermination)}
      />
    );
  }

  return { runner, RunnerHost };
}
