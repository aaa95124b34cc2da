import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import Play from "lucide-react-native/icons/play";
import Plus from "lucide-react-native/icons/plus";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { Pressable, ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { colors, spacing } from "@/styles/tokens";
import type { FileOutline } from "./project-outline";

interface FileTabsProps {
  files: FileOutline[];
  activeFileId: string;
  onSelect: (fileId: string) => void;
  onOpenMenu: (fileId: string) => void;
  onAdd: () => void;
}

export function FileTabs({
  files,
  activeFileId,
  onSelect,
  onOpenMenu,
  onAdd,
}: FileTabsProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const [tabOffsets, setTabOffsets] = useState<Record<string, number>>({});
  const activeOffset = tabOffsets[activeFileId] ?? 0;

  // Part of the previous tab stays visible, which shows that the row scrolls.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, activeOffset - spacing[48]) });
  }, [activeOffset]);

  function openMenuWithHaptics(fileId: string): void {
    void impactAsync(ImpactFeedbackStyle.Medium);
    onOpenMenu(fileId);
  }

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
      >
        <View role="tablist" aria-label="Files" style={styles.tabs}>
          {files.map(({ id, fileName, isEntry }) => {
            const isActive = id === activeFileId;
            return (
              <Pressable
                key={id}
                role="tab"
                aria-label={isEntry ? `${fileName}, entry file` : fileName}
                aria-selected={isActive}
                accessibilityHint={isActive ? "Opens this file's menu" : undefined}
                onPress={() => (isActive ? onOpenMenu(id) : onSelect(id))}
                onLongPress={() => openMenuWithHaptics(id)}
                onLayout={({ nativeEvent: { layout } }) =>
                  setTabOffsets((offsets) => ({ ...offsets, [id]: layout.x }))
                }
                style={styles.target}
              >
                {({ pressed }) => (
                  <View style={[styles.tab, isActive && styles.active, pressed && styles.pressed]}>
                    {isEntry && <Icon icon={Play} size={11} color={colors.accent} isFilled />}
                    <Text
                      tone={isActive ? "default" : "muted"}
                      numberOfLines={1}
                      style={styles.name}
                    >
                      {fileName}
                    </Text>
                    {isActive && <Icon icon={ChevronDown} size={14} />}
                  </View>
                )}
              </Pressable>
            );
          })}
        </View>
      </ScrollView>
      <IconButton icon={Plus} label="Add file" onPress={onAdd} />
    </View>
  );
}

const styles = StyleSheet.create(({ radii, sizes }) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: spacing[4],
    paddingBottom: spacing[2],
  },
  scrollView: { flexGrow: 0, flexShrink: 1 },
  tabs: { flexDirection: "row", gap: spacing[2], paddingLeft: spacing[12] },
  target: { minHeight: sizes.touchTarget, justifyContent: "center" },
  tab: {
    minHeight: 32,
    maxWidth: 220,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing[6],
    paddingHorizontal: spacing[12],
    borderRadius: radii.key,
  },
  active: { backgroundColor: colors.secondary },
  pressed: { backgroundColor: colors.pressed },
  name: { flexShrink: 1 },
}));
