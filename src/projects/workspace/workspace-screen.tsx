import { router } from "expo-router";
import FileCode from "lucide-react-native/icons/file-code";
import Import from "lucide-react-native/icons/import";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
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

export function WorkspaceScreen(): ReactNode {
  const services = useServices();
  const summaries = useStore(getProjectStore(services).summaries);
  const { width, fontScale } = useWindowDimensions();

  function createProject(): void {
    void promptNewProject(services);
  }

  function importFiles(): void {
    void importProjects(services);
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
          <Button label="Import .py or .zip" variant="ghost" icon={Import} onPress={importFiles} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen>
      <TabHeader title="Workspace">
        <IconButton icon={Import} label="Import .py or .zip" onPress={importFiles} />
        <Button
          label={width / fontScale < FULL_LABEL_MIN_WIDTH ? "New" : "New project"}
          accessibilityLabel="New project"
          variant="primary"
          size="compact"
          icon={Plus}
          onPress={createProject}
        />
      </TabHeader>
      <ProjectList summaries={summaries} />
    </Screen>
  );
}
