import { type Asset, useAssets } from "expo-asset";
import { type ReactNode, useEffect, useEffectEvent, useImperativeHandle, useRef } from "react";
import { Platform, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { WebView, type WebViewProps } from "react-native-webview";
import { colors } from "@/styles/tokens";
import type { WebViewHostProps } from "./web-view-host";

// Pyodide avoids a WebKit defect only when the user agent names an iPhone, and an iPad's does not.
const IPHONE_USER_AGENT =
  "Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Mobile/15E148";

const PROPS_BY_MODE: Record<WebViewHostProps["mode"], WebViewProps> = {
  hidden: { userAgent: Platform.select({ ios: IPHONE_USER_AGENT }) },
  interactive: {
    // The page scrolls and scales its own content, and the app draws the bar above the keyboard.
    automaticallyAdjustContentInsets: false,
    bounces: false,
    hideKeyboardAccessoryView: true,
    keyboardDisplayRequiresUserAction: false,
    overScrollMode: "never",
    scrollEnabled: false,
    setBuiltInZoomControls: false,
    textZoom: 100,
  },
};

/** Android can clear the cache that holds the copy while the app runs. The next load copies again. */
function forgetLocalCopy(asset: Asset): void {
  asset.downloaded = false;
}

export function NativeWebViewHost({
  ref,
  page,
  mode,
  onMessage,
  onLoadError,
  onTerminate,
}: WebViewHostProps): ReactNode {
  const webViewRef = useRef<WebView>(null);
  // Resolved at every mount, because the app's directory changes when the app is updated.
  const [assets, assetError] = useAssets(page);
  const asset = assets?.[0];
  const reportLoadError = useEffectEvent(onLoadError);
  const isHidden = mode === "hidden";

  useImperativeHandle(
    ref,
    () => ({
      postMessage: (message) => webViewRef.current?.postMessage(message),
      requestFocus: () => webViewRef.current?.requestFocus(),
    }),
    [],
  );

  useEffect(() => {
    if (assetError) {
      reportLoadError();
    }
  }, [assetError]);

  return (
    <View aria-hidden={isHidden} style={styles[mode]}>
      {asset?.localUri && (
        <WebView
          {...PROPS_BY_MODE[mode]}
          ref={webViewRef}
          source={{ uri: asset.localUri }}
          allowFileAccess
          // A URL outside the whitelist would open in the system browser, so every URL passes it
          // and the callback refuses all but local files.
          originWhitelist={["*"]}
          onShouldStartLoadWithRequest={({ url }) => url.startsWith("file:")}
          onMessage={(event) => onMessage(event.nativeEvent.data)}
          onError={(event) => {
            // Keeps the library from drawing its own error page.
            event.preventDefault();
            forgetLocalCopy(asset);
            onLoadError();
          }}
          onContentProcessDidTerminate={() => onTerminate()}
          onRenderProcessGone={() => onTerminate()}
          style={{ backgroundColor: colors.page }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // iOS does not load a WebView that has `display: none`.
  hidden: { position: "absolute", width: 1, height: 1, opacity: 0, pointerEvents: "none" },
  interactive: { flex: 1 },
});
