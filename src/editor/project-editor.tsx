import { useFocusEffect } from "expo-router";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import Play from "lucide-react-native/icons/play";
import {
  memo,
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from "react";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/components/ui/button";
import { Header } from "@/components/ui/header";
import { IconButton } from "@/components/ui/icon-button";
import { navigateBack } from "@/components/ui/navigate-back";
import { Screen } from "@/components/ui/screen";
import { ActiveRunBar } from "@/console/active-run-bar";
import { runProject } from "@/console/run-project";
import { getEntryFile, type Project } from "@/projects/project";
import { getProjectStore, type SaveState } from "@/projects/project-store";
import { useServices } from "@/services/services-context";
import { getStorage } from "@/storage/storage";
import { CodeEditor, type CodeEditorHandle } from "./code-editor";
import { openEditorMenu, openFileMenu, type MenuContext } from "./editor-menus";
import { promptAddFile } from "./file-actions";
import { createFileDocument } from "./file-document";
import { FileTabs } from "./file-tabs";
import { useIsLandscape } from "./use-is-landscape";

export interface LocationRequest {
  /** Defaults to the entry file. */
  fileName?: string;
  line?: number;
  /** A new value repeats the request for the same file and line. */
  requestId?: string;
}

interface ProjectEditorProps {
  project: Project;
  saveState: SaveState;
  location: LocationRequest;
}

const SAVE_STATE_LABELS: Record<SaveState, string> = {
  saved: "Saved",
  saving: "Saving…",
  failed: "Not saved",
};

// `project` changes on each keystroke, and the editor's props do not.
const MemoizedCodeEditor = memo(CodeEditor);

export function ProjectEditor({ project, saveState, location }: ProjectEditorProps): ReactNode {
  const services = useServices();
  const projects = getProjectStore(services);
  const projectId = project.id;
  const editorRef = useRef<CodeEditorHandle>(null);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const areTabsHidden = useIsLandscape() && isKeyboardVisible;

  // The cursor moves in an effect, which runs after the editor has switched to the file.
  const [selection, setSelection] = useState<{ fileId?: string; line?: number }>({});
  const activeFile =
    project.files.find(({ id }) => id === selection.fileId) ?? getEntryFile(project);
  const document = useMemo(
    () => createFileDocument(projects, projectId, activeFile.id),
    [projects, projectId, activeFile.id],
  );

  const selectLocation = useEffectEvent(({ fileName, line }: LocationRequest) => {
    const file =
      fileName === undefined
        ? getEntryFile(project)
        : project.files.find((candidate) => candidate.fileName === fileName);
    if (file !== undefined) {
      // An empty file has nothing to read, so it opens with the keyboard.
      setSelection({ fileId: file.id, line: file.content === "" ? 1 : line });
    }
  });
  const { fileName, line, requestId } = location;
  useEffect(() => selectLocation({ fileName, line, requestId }), [fileName, line, requestId]);

  useEffect(() => {
    if (selection.line !== undefined) {
      editorRef.current?.goToLine(selection.line);
    }
  }, [selection]);

  useFocusEffect(useCallback(() => () => void getStorage(services).flush(), [services]));

  const run = useCallback(async () => {
    await editorRef.current?.finishEditing();
    await runProject(services, projectId);
  }, [services, projectId]);
  const handleRun = useCallback(() => void run(), [run]);

  async function goBack(): Promise<void> {
    await editorRef.current?.finishEditing();
    navigateBack();
  }

  async function addFile(): Promise<void> {
    const file = await promptAddFile(projects, project);
    if (file !== undefined) {
      setSelection({ fileId: file.id, line: 1 });
    }
  }

  /** Menu items copy, share and run the code, so they get the project after the last keystroke. */
  async function showMenu(fileId: string, open: (context: MenuContext) => void): Promise<void> {
    await editorRef.current?.finishEditing();
    const currentProject = projects.getProject(projectId);
    const file = currentProject?.files.find(({ id }) => id === fileId);
    if (currentProject && file) {
      open({ services, project: currentProject, file });
    }
  }

  function showEditorMenu(): void {
    const actions = {
      onFind: () => editorRef.current?.openFind(),
      onAddFile: () => void addFile(),
    };
    void showMenu(activeFile.id, (context) => openEditorMenu(context, actions));
  }

  return (
    <Screen isFullWidth>
      <View style={styles.top}>
        <Header
          title={project.name}
          subtitle={SAVE_STATE_LABELS[saveState]}
          subtitleTone={saveState === "failed" ? "error" : "muted"}
          onBack={() => void goBack()}
        >
          <IconButton icon={EllipsisVertical} label="More options" onPress={showEditorMenu} />
          <Button
            label="Run"
            variant="primary"
            size="compact"
            icon={Play}
            isIconFilled
            onPress={handleRun}
          />
        </Header>
        {!areTabsHidden && (
          <FileTabs
            files={project.files}
            activeFileId={activeFile.id}
            onSelect={(fileId) => setSelection({ fileId })}
            onOpenMenu={(fileId) => void showMenu(fileId, openFileMenu)}
            onAdd={() => void addFile()}
          />
        )}
      </View>
      <ActiveRunBar />
      <MemoizedCodeEditor ref={editorRef} document={document} onRun={handleRun} />
    </Screen>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  top: { borderBottomWidth: 1, borderBottomColor: colors.border },
}));
