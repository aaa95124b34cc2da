import Copy from "lucide-react-native/icons/copy";
import Eraser from "lucide-react-native/icons/eraser";
import SquareTerminal from "lucide-react-native/icons/square-terminal";
import { type ReactNode, useEffect } from "react";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useStore } from "zustand";
import { copyText } from "@/components/ui/copy-text";
import { EmptyState } from "@/components/ui/empty-state";
import { Header } from "@/components/ui/header";
import { IconButton } from "@/components/ui/icon-button";
import { NotFoundScreen } from "@/components/ui/not-found-screen";
import { Screen } from "@/components/ui/screen";
import { useProjectState } from "@/projects/use-project-state";
import { useServices } from "@/services/services-context";
import { ConsoleOutput } from "./console-output";
import { type ConsoleLine, joinLines } from "./output/console-line";
import { applyFixToProject, returnToEditor } from "./project-error-actions";
import { RunButton } from "./run-button";
import { startProjectRun } from "./run-project";
import { findLastRun, getRunRecords } from "./run-records";
import { getRunStore } from "./run-store";
import { getStatusText } from "./status-text";
import { useRunStatus } from "./use-run-session";

function copyOutput(lines: ConsoleLine[]): Promise<void> {
  return copyText(joinLines(lines), {
    success: "Output copied",
    failure: "The output couldn't be copied. It may be too long.",
  });
}

export function ConsoleScreen({ projectId }: { projectId: string }): ReactNode {
  const services = useServices();
  const runs = getRunStore(services);
  const projectState = useProjectState(projectId);
  const isIdle = useRunStatus(projectId) === "idle";

  if (projectState.status === "notFound") {
    return <NotFoundScreen subject="Project" />;
  }
  const projectName = projectState.status === "ready" ? projectState.project.name : "";
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <Screen isFullWidth>
        <Header title="Console" subtitle={projectName}>
          <IconButton
            icon={Copy}
            label="Copy"
            isDisabled={isIdle}
            onPress={() => void copyOutput(runs.getSession(projectId).getState().lines)}
          />
          <IconButton
            icon={Eraser}
            label="Clear"
            isDisabled={isIdle}
            onPress={() => runs.clearOutput(projectId)}
          />
          <RunButton
            sessionId={projectId}
            onRun={() => void startProjectRun(services, projectId)}
          />
        </Header>
        {isIdle ? (
          <EmptyConsole projectId={projectId} />
        ) : (
          <ConsoleOutput
            sessionId={projectId}
            onGoToLine={(location) => returnToEditor(services, projectId, location)}
            onApplyFix={(fix) => applyFixToProject(services, projectId, fix)}
          />
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}

function EmptyConsole({ projectId }: { projectId: string }): ReactNode {
  const runRecords = getRunRecords(useServices());
  const lastRun = findLastRun(useStore(runRecords.store), projectId);
  // An interrupted run has no measured duration.
  const lastRunText = lastRun
    ? `\nLast run: ${getStatusText(lastRun.status, lastRun.durationMs || undefined)}`
    : "";

  useEffect(() => void runRecords.load(), [runRecords]);

  return (
    <EmptyState
      icon={SquareTerminal}
      title="Nothing here yet"
      message={`Tap Run to see what your program prints.${lastRunText}`}
    />
  );
}
