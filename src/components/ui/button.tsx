import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { ActivityIndicator, Pressable, type StyleProp, type ViewStyle } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { colors, sizes, spacing } from "@/styles/tokens";
import { Icon } from "./icon";
import { Text } from "./text";

type ButtonVariant = "primary" | "secondary" | "outline" | "ghost" | "destructive";

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Use `primary` once on a screen or sheet, and `destructive` only to confirm. */
  variant?: ButtonVariant;
  /** `compact` is for headers and rows; hit slop keeps its touch target at 44. */
  size?: "regular" | "compact";
  icon?: LucideIcon;
  isIconFilled?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonVariant, string> = {
  primary: colors.onFill,
  secondary: colors.text,
  outline: colors.text,
  ghost: colors.muted,
  destructive: colors.onFill,
};

export function Button({
  label,
  onPress,
  variant = "secondary",
  size = "regular",
  icon,
  isIconFilled = false,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const color = LABEL_COLORS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      hitSlop={size === "compact" ? spacing[4] : 0}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        styles[size],
        styles[variant],
        pressed && styles.pressed,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={color} size="small" />}
      {!isBusy && icon && (
        <Icon icon={icon} color={color} size={sizes.smallIcon} isFilled={isIconFilled} />
      )}
      <Text variant="label" numberOfLines={2} style={[styles.label, { color }]}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create(({ radii }) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing[6],
    paddingVertical: spacing[4],
    borderRadius: radii.full,
  },
  regular: { minHeight: sizes.touchTarget, paddingHorizontal: spacing[16] },
  compact: { minHeight: 36, paddingHorizontal: 14 },
  primary: { backgroundColor: colors.accentFill },
  secondary: { backgroundColor: colors.secondary },
  outline: { borderWidth: 1, borderColor: colors.outline },
  ghost: { backgroundColor: "transparent" },
  destructive: { backgroundColor: colors.destructiveFill },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1, textAlign: "center" },
}));
