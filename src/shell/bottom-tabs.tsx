import { type BottomTabBarProps, Tabs } from "expo-router/js-tabs";
import FolderCode from "lucide-react-native/icons/folder-code";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import Settings from "lucide-react-native/icons/settings";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { ActiveRunBar } from "@/console/active-run-bar";
import { colors, fonts, sizes, spacing } from "@/styles/tokens";

const TABS = [
  { routeName: "index", label: "Workspace", icon: FolderCode },
  { routeName: "learn", label: "Learn", icon: GraduationCap },
  { routeName: "templates", label: "Templates", icon: LayoutGrid },
  { routeName: "settings", label: "Settings", icon: Settings },
];

export function BottomTabs(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const selectedRouteName = state.routeNames[state.index];
  return (
    <View
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <ActiveRunBar />
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ routeName, label, icon }) => {
          const isSelected = routeName === selectedRouteName;
          return (
            <Pressable
              key={routeName}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
            >
              <Icon icon={icon} size={22} color={isSelected ? colors.accent : colors.muted} />
              <Text
                tone={isSelected ? "accent" : "muted"}
                maxFontSizeMultiplier={1.15}
                numberOfLines={1}
                style={[styles.label, isSelected && styles.selectedLabel]}
              >
                {label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.sunken, borderTopWidth: 1, borderTopColor: colors.border },
  tabs: { flexDirection: "row", width: "100%", maxWidth: sizes.maxSheetWidth, alignSelf: "center" },
  tab: { flex: 1, alignItems: "center", gap: spacing[2], paddingVertical: spacing[8] },
  pressed: { opacity: 0.6 },
  label: { fontSize: 12, lineHeight: 16 },
  selectedLabel: { fontFamily: fonts.medium },
});
