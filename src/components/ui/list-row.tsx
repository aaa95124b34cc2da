import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "./icon";
import { Text } from "./text";

interface ListRowProps {
  title: string;
  subtitle?: string;
  onPress: () => void;
  onLongPress?: () => void;
  /** Defaults to the title and subtitle. */
  accessibilityLabel?: string;
  leading?: ReactNode;
  /** Decoration at the end of the press target. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** A control of its own beside the press target, such as the menu button. */
  action?: ReactNode;
  /** Content below the title. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  onPress,
  onLongPress,
  accessibilityLabel = subtitle === undefined ? title : `${title}, ${subtitle}`,
  leading,
  trailing,
  hasChevron = false,
  action,
  children,
}: ListRowProps): ReactNode {
  return (
    <View>
      <Pressable
        role="button"
        aria-label={accessibilityLabel}
        onPress={() => onPress()}
        onLongPress={onLongPress}
        style={({ pressed }) => [
          styles.row,
          action !== undefined && styles.rowWithAction,
          pressed && styles.pressed,
        ]}
      >
        {leading}
        <View style={styles.body}>
          <Text variant="label" numberOfLines={2}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="meta" tone="muted" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
          {children}
        </View>
        {trailing}
        {hasChevron && <Icon icon={ChevronRight} />}
      </Pressable>
      {action !== undefined && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create(({ colors, sizes, spacing }) => ({
  row: {
    minHeight: 64,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing[12],
    paddingVertical: spacing[8],
    paddingLeft: spacing[16],
    paddingRight: spacing[16],
  },
  rowWithAction: { paddingRight: sizes.touchTarget + spacing[12] },
  pressed: { backgroundColor: colors.pressed },
  body: { flex: 1 },
  action: { position: "absolute", top: 0, right: spacing[4], bottom: 0, justifyContent: "center" },
}));
