import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { sizes } from "@/styles/tokens";
import { ToggleIndicator } from "./toggle-indicator";

interface RowText {
  title: string;
  detail?: string;
}

export function SettingsRow({
  title,
  detail,
  children,
}: RowText & { children: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Text>{title}</Text>
        {detail !== undefined && (
          <Text variant="meta" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

export function ValueRow({ title, value }: { title: string; value: string }): ReactNode {
  return (
    <View accessible>
      <SettingsRow title={title}>
        <Text tone="muted">{value}</Text>
      </SettingsRow>
    </View>
  );
}

interface LinkRowProps {
  title: string;
  accessibilityLabel?: string;
  onPress: () => void;
  /** Shown before the chevron. */
  children?: ReactNode;
}

export function LinkRow({
  title,
  accessibilityLabel = title,
  onPress,
  children,
}: LinkRowProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={({ pressed }) => [pressed && styles.pressed]}
    >
      <SettingsRow title={title}>
        <View style={styles.linkEnd}>
          {children}
          <Icon icon={ChevronRight} size={sizes.smallIcon} />
        </View>
      </SettingsRow>
    </Pressable>
  );
}

interface SwitchRowProps extends RowText {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, as a switch alone is smaller than a touch target. */
export function SwitchRow({ title, detail, isOn, onChange }: SwitchRowProps): ReactNode {
  return (
    <Pressable
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      accessibilityHint={detail}
      onPress={() => onChange(!isOn)}
      style={({ pressed }) => [pressed && styles.pressed]}
    >
      <SettingsRow title={title} detail={detail}>
        <ToggleIndicator isOn={isOn} />
      </SettingsRow>
    </Pressable>
  );
}

interface ActionRowProps extends RowText {
  buttonLabel: string;
  isBusy?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function ActionRow({
  title,
  detail,
  buttonLabel,
  ...buttonProps
}: ActionRowProps): ReactNode {
  return (
    <SettingsRow title={title} detail={detail}>
      <Button
        {...buttonProps}
        label={buttonLabel}
        accessibilityLabel={title}
        variant="outline"
        size="compact"
      />
    </SettingsRow>
  );
}

const styles = StyleSheet.create(({ colors, spacing }) => ({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing[12],
    paddingHorizontal: spacing[16],
  },
  text: { flex: 1, paddingVertical: spacing[8] },
  linkEnd: { flexDirection: "row", alignItems: "center", gap: spacing[6] },
  pressed: { backgroundColor: colors.pressed },
}));
