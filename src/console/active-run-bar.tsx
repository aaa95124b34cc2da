import CircleStop from "lucide-react-native/icons/circle-stop";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { getProjectStore } from "@/projects/project-store";
import { useServices } from "@/services/services-context";
import { colors } from "@/styles/tokens";
import { openConsole } from "./run-project";
import { getRunStore } from "./run-store";
import { StatusIcon } from "./status-line";
import { getStatusText } from "./status-text";
import { useRunStatus } from "./use-run-session";

/** Leads back to the Console of a project that is still running. Empty when none is. */
export function ActiveRunBar(): ReactNode {
  const runs = getRunStore(useServices());
  const projectId = useStore(runs.activeRun, ({ request }) => request?.projectId);
  return projectId !== undefined && <ProjectRunBar projectId={projectId} />;
}

function ProjectRunBar({ projectId }: { projectId: string }): ReactNode {
  const services = useServices();
  const status = useRunStatus(projectId);
  const projectName = useStore(getProjectStore(services).getOpenState(projectId), (state) =>
    state.status === "ready" ? state.project.name : "",
  );
  const statusText = getStatusText(status);
  return (
    <View style={styles.bar}>
      <Pressable
        role="button"
        aria-label={`Open Console. ${statusText} ${projectName}`}
        onPress={() => openConsole(projectId)}
        style={({ pressed }) => [styles.link, pressed && styles.pressed]}
      >
        <StatusIcon status={status} />
        <Text variant="meta">{statusText}</Text>
        <Text variant="meta" tone="muted" numberOfLines={1} style={styles.name}>
          {projectName}
        </Text>
        <Text variant="meta" tone="accent">
          Console
        </Text>
      </Pressable>
      <IconButton
        icon={CircleStop}
        color={colors.text}
        label="Stop program"
        onPress={getRunStore(services).stop}
      />
    </View>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  bar: { flexDirection: "row", paddingRight: spacing[4], backgroundColor: colors.input },
  link: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing[8],
    paddingLeft: spacing[16],
    paddingRight: spacing[8],
  },
  pressed: { backgroundColor: colors.pressed },
  name: { flex: 1 },
}));
