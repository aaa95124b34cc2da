import editorPage from "@generated/editor.html";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useState,
  type ReactNode,
  type Ref,
} from "react";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { LoadingState } from "@/components/ui/loading-state";
import { useKeyboardHeight } from "@/components/ui/use-keyboard-height";
import { useServices } from "@/services/services-context";
import { getStorage } from "@/storage/storage";
import type { EditorDocument } from "./editor-document";
import type { ShortcutAction } from "./editor-messages";
import type { EditorSession } from "./editor-session";
import { FindBar } from "./find-bar";
import { SymbolBar } from "./symbol-bar";
import { useEditorSession } from "./use-editor-session";

export interface CodeEditorHandle {
  /** Hides the keyboard, and resolves when the last keystroke has reached the document. */
  finishEditing(): Promise<void>;
  /** Moves the cursor to `line`, which starts at 1, and focuses the editor. */
  goToLine(line: number): void;
  openFind(): void;
}

interface CodeEditorProps {
  ref?: Ref<CodeEditorHandle>;
  document: EditorDocument;
  /** Called for Ctrl+Enter or Cmd+Enter on a hardware keyboard. */
  onRun: () => void;
}

/** Fills its parent, which must reach the bottom of the window. Clears the keyboard and the inset. */
export function CodeEditor({ ref, document, onRun }: CodeEditorProps): ReactNode {
  const services = useServices();
  const session = useEditorSession(document);
  // Zero while the find bar is closed.
  const [findRequestCount, setFindRequestCount] = useState(0);
  const openFind = useCallback(() => setFindRequestCount((count) => count + 1), []);
  const [isFindFocused, setIsFindFocused] = useState(false);
  const hasFailed = useStore(session.state, ({ status }) => status === "failed");
  const bottomInset = useSafeAreaInsets().bottom;
  const keyboardHeight = useKeyboardHeight();

  useImperativeHandle(
    ref,
    () => ({
      finishEditing() {
        session.sendInput({ type: "command", command: "blur" });
        return session.flush();
      },
      goToLine: (line) => session.sendInput({ type: "goToLine", line }),
      openFind,
    }),
    [session, openFind],
  );

  useEffect(() => {
    const shortcuts: Record<ShortcutAction, () => void> = {
      run: onRun,
      find: openFind,
      save: () => void getStorage(services).flush(),
    };
    session.setShortcutListener((action) => shortcuts[action]());
  }, [session, services, onRun, openFind]);

  function closeFind(): void {
    setFindRequestCount(0);
    setIsFindFocused(false);
    session.sendInput({ type: "command", command: "focus" });
  }

  // The page is resized once per keyboard transition, because a WebView lays out slowly.
  // Only the symbol bar follows the keyboard on each frame, by a transform.
  return (
    <View style={styles.fill}>
      {findRequestCount > 0 && (
        <FindBar
          session={session}
          requestCount={findRequestCount}
          onFocusChange={setIsFindFocused}
          onClose={closeFind}
        />
      )}
      <View style={[styles.fill, { marginBottom: Math.max(0, keyboardHeight - bottomInset) }]}>
        <EditorPage session={session} />
      </View>
      <KeyboardStickyView offset={{ opened: Math.min(bottomInset, keyboardHeight) }}>
        <View style={[styles.barSurface, { paddingBottom: bottomInset }]}>
          {/* The keys edit the code, so they would mislead while a find field has the cursor. */}
          {!isFindFocused && !hasFailed && (
            <SymbolBar onInput={session.sendInput} onFind={openFind} />
          )}
        </View>
      </KeyboardStickyView>
    </View>
  );
}

function EditorPage({ session }: { session: EditorSession }): ReactNode {
  const { WebViewHost } = useServices();
  const status = useStore(session.state, (state) => state.status);
  const loadCount = useStore(session.state, (state) => state.loadCount);
  if (status === "failed") {
    return (
      <EmptyState
        icon={TriangleAlert}
        tint="red"
        title="The editor couldn't start"
        message="Your code is safe. Try again, or close other apps to free some memory."
      >
        <Button label="Try again" onPress={session.reloadPage} />
      </EmptyState>
    );
  }
  return (
    <>
      <WebViewHost
        key={loadCount}
        ref={session.setHost}
        page={editorPage}
        mode="interactive"
        onMessage={session.receiveMessage}
        onLoadError={session.handleLoadError}
        onTerminate={session.handleTermination}
      />
      {status === "loading" && (
        <View style={styles.cover}>
          <LoadingState label="Opening the editor…" />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  fill: { flex: 1 },
  cover: { position: "absolute", inset: 0, backgroundColor: colors.page },
  barSurface: { backgroundColor: colors.page },
}));
