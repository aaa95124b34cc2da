import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Header } from "@/components/ui/header";
import { LoadingState } from "@/components/ui/loading-state";
import { NotFoundScreen } from "@/components/ui/not-found-screen";
import { Screen } from "@/components/ui/screen";
import { getProjectStore } from "@/projects/project-store";
import { useProjectState } from "@/projects/use-project-state";
import { useServices } from "@/services/services-context";
import { ProjectEditor } from "./project-editor";
import type { LocationRequest } from "./use-active-file";

interface EditorScreenProps {
  projectId: string;
  location: LocationRequest;
}

export function EditorScreen({ projectId, location }: EditorScreenProps): ReactNode {
  const projects = getProjectStore(useServices());
  const state = useProjectState(projectId);
  switch (state.status) {
    case "ready":
      return (
        <ProjectEditor
          key={projectId}
          project={state.project}
          saveState={state.saveState}
          location={location}
        />
      );
    case "notFound":
      return <NotFoundScreen subject="Project" />;
    case "loading":
      return (
        <Screen isFullWidth>
          <Header title="Editor" />
          <LoadingState label="Opening the editor…" />
        </Screen>
      );
    case "unreadable":
      return (
        <Screen isFullWidth>
          <Header title="Editor" />
          <EmptyState
            icon={TriangleAlert}
            tint="red"
            title="Couldn't open this project"
            message="Your phone's storage didn't answer. Nothing has been changed."
          >
            <Button
              label="Try again"
              variant="primary"
              onPress={() => void projects.open(projectId)}
            />
          </EmptyState>
        </Screen>
      );
  }
}
