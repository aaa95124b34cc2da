import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "./icon";
import { closeSheet, openSheet, sheetStore } from "./sheet-store";
import { Text } from "./text";

export interface MenuItem {
  label: string;
  icon: LucideIcon;
  /** Muted text at the end of the row, such as the current value. */
  detail?: string;
  /** Called after the menu has closed, so it may open another sheet. */
  onPress: () => void;
}

export function openMenu({ title, items }: { title: string; items: MenuItem[] }): void {
  openSheet({
    title,
    content: (
      <View style={styles.menu}>
        {items.map((item) => (
          <MenuRow key={item.label} item={item} />
        ))}
      </View>
    ),
  });
}

function MenuRow({ item }: { item: MenuItem }): ReactNode {
  function selectItem(): void {
    const isRepeatedTap = !sheetStore.getState().isOpen;
    if (!isRepeatedTap) {
      closeSheet();
      item.onPress();
    }
  }
  return (
    <Pressable
      role="button"
      aria-label={item.detail === undefined ? item.label : `${item.label}, ${item.detail}`}
      onPress={selectItem}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Icon icon={item.icon} />
      <Text style={styles.label}>{item.label}</Text>
      {item.detail !== undefined && (
        <Text variant="meta" tone="muted">
          {item.detail}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create(({ colors, spacing }) => ({
  menu: { marginHorizontal: -spacing[16] },
  row: {
    minHeight: spacing[48],
    flexDirection: "row",
    alignItems: "center",
    gap: spacing[12],
    paddingHorizontal: spacing[16],
  },
  pressed: { backgroundColor: colors.pressed },
  label: { flex: 1 },
}));
