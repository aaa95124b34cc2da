import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import CircleX from "lucide-react-native/icons/circle-x";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { colors } from "@/styles/tokens";

const STATUS_APPEARANCES = {
  waiting: { label: "Waiting", icon: CircleDashed, color: colors.muted },
  running: { label: "Running…", icon: CircleDashed, color: colors.text },
  passed: { label: "Passed", icon: CircleCheck, color: colors.accent },
  failed: { label: "Failed", icon: CircleX, color: colors.error },
};

export type TestStatus = keyof typeof STATUS_APPEARANCES;

export function TestRow({ index, status }: { index: number; status: TestStatus }): ReactNode {
  const { label, icon, color } = STATUS_APPEARANCES[status];
  const name = `Test ${index + 1}`;
  return (
    <View accessible role="group" aria-label={`${name}, ${label}`} style={styles.row}>
      <Icon icon={icon} color={color} />
      <Text variant="label" style={styles.name}>
        {name}
      </Text>
      <Text variant="meta" tone="muted">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  row: {
    minHeight: 40,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing[8],
    paddingHorizontal: spacing[12],
  },
  name: { flex: 1 },
}));
