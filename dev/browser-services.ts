import { TextInput } from "react-native";
import type { Services } from "@/services/services";
import { browserFileTransfer } from "./browser-file-transfer";
import { IframeHost } from "./iframe-host";

/** The stand-ins for the native modules that a browser lacks. */
export function createBrowserServices(): Partial<Services> {
  // The sheet's text field calls this on blur, and react-native-web has only its former name.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
  return { WebViewHost: IframeHost, fileTransfer: browserFileTransfer };
}
