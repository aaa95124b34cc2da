declare global {
  interface Window {
    ReactNativeWebView: { postMessage(message: string): void };
  }
}

export function sendToApp(message: object): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

/** `listener` receives parsed JSON, which it must validate. */
export function listenToApp(listener: (message: unknown) => void): void {
  // react-native-webview dispatches on `window` on iOS and on `document` on Android.
  // The capture phase on `window` receives both.
  window.addEventListener("message", (event) => listener(JSON.parse(event.data)), {
    capture: true,
  });
}
