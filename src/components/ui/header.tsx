import ArrowLeft from "lucide-react-native/icons/arrow-left";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { IconButton } from "./icon-button";
import { navigateBack } from "./navigate-back";
import { Text } from "./text";

interface HeaderProps {
  title: string;
  subtitle?: string;
  subtitleTone?: "muted" | "error";
  onBack?: () => void;
  /** The trailing actions. */
  children?: ReactNode;
}

/** The header of a pushed screen. */
export function Header({
  title,
  subtitle,
  subtitleTone = "muted",
  onBack = navigateBack,
  children,
}: HeaderProps): ReactNode {
  return (
    <View style={[styles.header, styles.pushedHeader]}>
      <IconButton icon={ArrowLeft} label="Go back" onPress={onBack} />
      <View style={styles.titles}>
        <Text role="heading" variant={subtitle ? "label" : "header"} numberOfLines={1}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="meta" tone={subtitleTone} numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

/** The header of a bottom tab. */
export function TabHeader({ title, children }: Pick<HeaderProps, "title" | "children">): ReactNode {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="title" numberOfLines={1} style={styles.titles}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create(({ sizes, spacing }) => ({
  header: {
    minHeight: sizes.header,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing[16],
    paddingRight: spacing[16],
  },
  pushedHeader: { paddingLeft: spacing[4], paddingRight: spacing[12] },
  titles: { flex: 1, marginRight: spacing[4] },
}));
