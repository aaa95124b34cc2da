import { useEffect, useState } from "react";
import { AppState, Platform, useWindowDimensions } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";
import { showToast } from "@/components/ui/toast-store";
import { usePreferences } from "@/preferences/preferences-store";
import { FILE_TOO_LARGE_MESSAGE, MAX_FILE_BYTES } from "@/projects/file-rules";
import { useServices } from "@/services/services-context";
import { getStorage } from "@/storage/storage";
import type { EditorDocument } from "./editor-document";
import { createEditorSession, type EditorSession } from "./editor-session";

/** Creates a session and keeps it in step with `document`, the preferences and the system. */
export function useEditorSession(document: EditorDocument): EditorSession {
  const services = useServices();
  const { fontSize, tabWidth, wrapsLines } = usePreferences();
  const { fontScale } = useWindowDimensions();
  const [session] = useState(() =>
    createEditorSession({
      checkSyntax: (source) => services.runner.checkSyntax(source),
      // Android's Back hides the keyboard but keeps focus, and focusing again would not reopen it.
      mustRenewFocus: () => Platform.OS === "android" && !KeyboardController.isVisible(),
      onSizeLimitReached: () => showToast(FILE_TOO_LARGE_MESSAGE, "error"),
    }),
  );

  useEffect(() => {
    session.configure({
      fontSize: fontSize * fontScale,
      tabWidth,
      wrapsLines,
      maxContentBytes: MAX_FILE_BYTES,
    });
  }, [session, fontSize, fontScale, tabWidth, wrapsLines]);

  useEffect(() => session.showDocument(document), [session, document]);
  useEffect(() => session.closeDocuments, [session]);

  // The app saves when it leaves the foreground, but a keystroke may still be in transit then.
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState !== "active") {
        void session.flush().then(() => getStorage(services).flush());
      }
    });
    return () => subscription.remove();
  }, [session, services]);

  return session;
}
