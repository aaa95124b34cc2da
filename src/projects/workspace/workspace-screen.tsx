import { router } from "expo-router";
import FileCode from "lucide-react-native/icons/file-code";
import Import from "lucide-react-native/icons/import";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { useStore } from "zustand";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { TabHeader } from "@/components/ui/header";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { importProjects } from "@/projects/import-projects";
import { getProjectStore } from "@/projects/project-store";
import { promptNewProject } from "@/projects/prompt-new-project";
import { useServices } from "@/services/services-context";
import { ProjectList } from "./project-list";

/** Below this width, at the default text size, the title and both actions do not fit. */
const FULL_LABEL_MIN_WIDTH = 360;

/** Counts the renders in which `value` was greater than in the previous render. */
function useIncreaseCount(value: number): number {
  const [state, setState] = useState({ value, increaseCount: 0 });
  if (value !== state.value) {
    setState({ value, increaseCount: state.increaseCount + Number(value > state.value) });
  }
  return state.increaseCount;
}

export function WorkspaceScreen(): ReactNode {
  const services = useServices();
  const summaries = useStore(getProjectStore(services).summaries);
  const { width, fontScale } = useWindowDimensions();
  const [isImporting, setIsImporting] = useState(false);
  // An added project resets the search, the chip and the scroll position, which could hide it.
  const listKey = useIncreaseCount(summaries.length);

  function createProject(): void {
    void promptNewProject(services);
  }

  function importFiles(): void {
    setIsImporting(true);
    void importProjects(services).finally(() => setIsImporting(false));
  }

  if (summaries.length === 0) {
    return (
      <Screen>
        <TabHeader title="Workspace" />
        <EmptyState
          icon={FileCode}
          title="No projects yet"
          message="Write your own Python, or start from something that already works."
        >
          <Button label="New project" variant="primary" icon={Plus} onPress={createProject} />
          <Button label="Browse templates" onPress={() => router.navigate("/templates")} />
          <Button
            label="Import .py or .zip"
            variant="ghost"
            isBusy={isImporting}
            icon={Import}
            onPress={importFiles}
          />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen>
      <TabHeader title="Workspace">
        <IconButton
          isDisabled={isImporting}
          icon={Import}
          label="Import .py or .zip"
          onPress={importFiles}
        />
        <Button
          label={width / fontScale < FULL_LABEL_MIN_WIDTH ? "New" : "New project"}
          accessibilityLabel="New project"
          variant="primary"
          size="compact"
          icon={Plus}
          onPress={createProject}
        />
      </TabHeader>
      <ProjectList key={listKey} summaries={summaries} />
    </Screen>
  );
}
