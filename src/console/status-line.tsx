import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleStop from "lucide-react-native/icons/circle-stop";
import CircleX from "lucide-react-native/icons/circle-x";
import Hourglass from "lucide-react-native/icons/hourglass";
import TextCursorInput from "lucide-react-native/icons/text-cursor-input";
import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { LiveText } from "@/components/ui/live-text";
import { useServices } from "@/services/services-context";
import { colors, sizes, tints } from "@/styles/tokens";
import type { RunSession, RunStatus } from "./run-session";
import { getRunStore } from "./run-store";
import { getStatusText } from "./status-text";

const STATUS_ICONS = {
  idle: null,
  starting: null,
  running: null,
  awaitingInput: { icon: TextCursorInput, color: tints.blue },
  finished: { icon: CircleCheck, color: colors.accent },
  error: { icon: CircleX, color: colors.error },
  stopped: { icon: CircleStop, color: colors.muted },
  timedOut: { icon: Hourglass, color: tints.yellow },
};

export function StatusIcon({ status }: { status: RunStatus }): ReactNode {
  const iconProps = STATUS_ICONS[status];
  if (iconProps === null) {
    return (
      <ActivityIndicator aria-hidden color={colors.accent} size="small" style={styles.spinner} />
    );
  }
  return <Icon {...iconProps} size={sizes.smallIcon} />;
}

export function StatusLine({ status, result }: Pick<RunSession, "status" | "result">): ReactNode {
  const runs = getRunStore(useServices());
  return (
    <View style={styles.line}>
      <StatusIcon status={status} />
      <LiveText role="status" variant="meta" tone="muted" style={styles.text}>
        {getStatusText(status, result?.durationMs)}
      </LiveText>
      {status === "awaitingInput" && (
        <Button
          label="End input"
          variant="ghost"
          size="compact"
          onPress={() => runs.submitInput(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  line: { minHeight: 36, flexDirection: "row", alignItems: "center", gap: spacing[8] },
  spinner: { width: sizes.smallIcon, height: sizes.smallIcon, transform: [{ scale: 0.75 }] },
  text: { flex: 1 },
}));
