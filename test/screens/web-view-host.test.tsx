// The real react-native-webview JavaScript runs here, so these tests see the native view's props.
import { act, render, screen } from "@testing-library/react-native";
import { Asset } from "expo-asset";
import { createRef } from "react";
import { Linking, Platform, StyleSheet } from "react-native";
import { NativeWebViewHost } from "@/web-view/native-web-view-host";

const PAGE_URI = "file:///cache/python.html";
const mockNativeModule = { shouldStartLoadWithLockIdentifier: jest.fn() };

jest.mock("react-native-webview/lib/NativeRNCWebViewModule", () => ({
  shouldStartLoadWithLockIdentifier: (...parameters) =>
    mockNativeModule.shouldStartLoadWithLockIdentifier(...parameters),
}));

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Asset, "loadAsync").mockResolvedValue([{ localUri: PAGE_URI }]);
});

async function renderHost(mode = "hidden") {
  const listeners = { onMessage: jest.fn(), onLoadError: jest.fn(), onTerminate: jest.fn() };
  render(<NativeWebViewHost ref={createRef()} page={1} mode={mode} {...listeners} />);
  await act(async () => {});
  return listeners;
}

function getNativeView() {
  return screen.UNSAFE_root.findByType("RNCWebView");
}

function emitNativeEvent(propName, nativeEvent = {}) {
  const event = { nativeEvent, persist() {}, preventDefault() {}, isDefaultPrevented: () => true };
  act(() => void getNativeView().props[propName](event));
}

test("the page loads from the asset's local file", async () => {
  await renderHost();

  expect(getNativeView().props).toMatchObject({
    newSource: { uri: PAGE_URI },
    allowFileAccess: true,
    javaScriptEnabled: true,
    messagingEnabled: true,
  });
});

test("the page gets no access to other files", async () => {
  await renderHost();

  const { allowFileAccessFromFileURLs, allowUniversalAccessFromFileURLs } = getNativeView().props;
  expect([allowFileAccessFromFileURLs, allowUniversalAccessFromFileURLs]).toEqual([
    undefined,
    undefined,
  ]);
});

test("the hidden page has a size and is transparent", async () => {
  await renderHost();

  expect(StyleSheet.flatten(screen.toJSON().props.style)).toMatchObject({
    width: 1,
    height: 1,
    opacity: 0,
  });
});

test("the hidden page's user agent names an iPhone on iOS alone", async () => {
  await renderHost();

  expect(/iPhone/.test(getNativeView().props.userAgent)).toBe(Platform.OS === "ios");
});

test("the interactive page can open the keyboard without an accessory bar", async () => {
  await renderHost("interactive");

  expect(getNativeView().props).toMatchObject({
    keyboardDisplayRequiresUserAction: false,
    hideKeyboardAccessoryView: true,
  });
});

test.each([
  [PAGE_URI, true],
  ["https://example.com/", false],
])("navigation to %s is allowed: %s", async (url, isAllowed) => {
  await renderHost();

  emitNativeEvent("onShouldStartLoadWithRequest", { url, lockIdentifier: 7 });

  expect(mockNativeModule.shouldStartLoadWithLockIdentifier).toHaveBeenCalledWith(isAllowed, 7);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test("a message from the page is delivered as text", async () => {
  const { onMessage } = await renderHost();

  emitNativeEvent("onMessage", { data: '{"type":"ready"}' });

  expect(onMessage).toHaveBeenCalledWith('{"type":"ready"}');
});

test("the end of the page's process is reported", async () => {
  const { onTerminate } = await renderHost();

  emitNativeEvent(
    Platform.select({ ios: "onContentProcessDidTerminate", android: "onRenderProcessGone" }),
  );

  expect(onTerminate).toHaveBeenCalledTimes(1);
});

test("a page that fails to load is reported", async () => {
  const { onLoadError } = await renderHost();

  emitNativeEvent("onLoadingError");

  expect(onLoadError).toHaveBeenCalledTimes(1);
});

test("a page that fails to load is copied again by the next load", async () => {
  const asset = { localUri: PAGE_URI, downloaded: true };
  jest.spyOn(Asset, "loadAsync").mockResolvedValue([asset]);
  await renderHost();

  emitNativeEvent("onLoadingError");

  expect(asset.downloaded).toBe(false);
});

test("an asset that cannot be copied is reported as a load error", async () => {
  jest.spyOn(Asset, "loadAsync").mockRejectedValue(new Error("disk full"));

  const { onLoadError } = await renderHost();

  expect(onLoadError).toHaveBeenCalledTimes(1);
});
