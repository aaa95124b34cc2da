import { useFocusEffect, useNavigation } from "expo-router";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import Play from "lucide-react-native/icons/play";
import { memo, useCallback, useRef, type ReactNode } from "react";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/components/ui/button";
import { Header } from "@/components/ui/header";
import { IconButton } from "@/components/ui/icon-button";
import { navigateBack } from "@/components/ui/navigate-back";
import { Screen } from "@/components/ui/screen";
import { useIsLandscape } from "@/components/ui/use-is-landscape";
import { ActiveRunBar } from "@/console/active-run-bar";
import { runProject } from "@/console/run-project";
import { getProjectStore, type SaveState } from "@/projects/project-store";
import { useServices } from "@/services/services-context";
import { getStorage } from "@/storage/storage";
import { CodeEditor, type CodeEditorHandle } from "./code-editor";
import { openEditorMenu, openFileMenu, type MenuContext } from "./editor-menus";
import { promptAddFile } from "./file-actions";
import { FileTabs } from "./file-tabs";
import { isSameOutline, type ProjectOutline } from "./project-outline";
import { useActiveFile, type LocationRequest } from "./use-active-file";

interface ProjectEditorProps {
  project: ProjectOutline;
  saveState: SaveState;
  location: LocationRequest;
}

const SAVE_STATE_LABELS: Record<SaveState, string> = {
  saved: "Saved",
  saving: "Saving…",
  failed: "Not saved",
};

function arePropsEqual(left: ProjectEditorProps, right: ProjectEditorProps): boolean {
  return (
    isSameOutline(left.project, right.project) &&
    left.saveState === right.saveState &&
    left.location === right.location
  );
}

/** Does not render for a keystroke. Actions read the project from the store when they need it. */
export const ProjectEditor = memo(function ProjectEditor({
  project,
  saveState,
  location,
}: ProjectEditorProps): ReactNode {
  const services = useServices();
  const projects = getProjectStore(services);
  const navigation = useNavigation();
  const projectId = project.id;
  const editorRef = useRef<CodeEditorHandle>(null);
  const isLeavingRef = useRef(false);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const areTabsHidden = useIsLandscape() && isKeyboardVisible;
  const { document, selectFile } = useActiveFile(project, location, editorRef);

  useFocusEffect(useCallback(() => () => void getStorage(services).flush(), [services]));

  /** Ignores the second tap of a double tap, which can arrive before the next screen is drawn. */
  async function leaveEditor(navigate: () => void | Promise<void>): Promise<void> {
    if (isLeavingRef.current || !navigation.isFocused()) {
      return;
    }
    isLeavingRef.current = true;
    try {
      await editorRef.current?.finishEditing();
      await navigate();
    } finally {
      isLeavingRef.current = false;
    }
  }

  function runCode(): void {
    void leaveEditor(() => runProject(services, projectId));
  }

  async function addFile(): Promise<void> {
    const currentProject = projects.getProject(projectId);
    const file = currentProject && (await promptAddFile(projects, currentProject));
    if (file) {
      selectFile({ fileId: file.id });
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
    void showMenu(document.id, (context) => openEditorMenu(context, actions));
  }

  return (
    <Screen isFullWidth>
      <View style={styles.top}>
        <Header
          title={project.name}
          subtitle={SAVE_STATE_LABELS[saveState]}
          subtitleTone={saveState === "failed" ? "error" : "muted"}
          onBack={() => void leaveEditor(navigateBack)}
        >
          <IconButton icon={EllipsisVertical} label="More options" onPress={showEditorMenu} />
          <Button
            label="Run"
            variant="primary"
            size="compact"
            icon={Play}
            isIconFilled
            onPress={runCode}
          />
        </Header>
        {!areTabsHidden && (
          <FileTabs
            files={project.files}
            activeFileId={document.id}
            onSelect={(fileId) => selectFile({ fileId })}
            onOpenMenu={(fileId) => void showMenu(fileId, openFileMenu)}
            onAdd={() => void addFile()}
          />
        )}
      </View>
      <ActiveRunBar />
      <CodeEditor ref={editorRef} document={document} onRun={runCode} />
    </Screen>
  );
}, arePropsEqual);

const styles = StyleSheet.create(({ colors }) => ({
  top: { borderBottomWidth: 1, borderBottomColor: colors.border },
}));
