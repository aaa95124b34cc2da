import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";
import { colors, sizes } from "@/styles/tokens";
import { Icon } from "./icon";
import { Text } from "./text";
import { hideToast, toastStore } from "./toast-store";

const BASE_DURATION_MS = 2000;
const DURATION_PER_CHARACTER_MS = 50;

const TONE_ICONS = {
  info: { icon: Info, color: colors.muted },
  success: { icon: CircleCheck, color: colors.accent },
  error: { icon: CircleAlert, color: colors.error },
};

/** Toasts appear below the header, where neither the keyboard nor a sheet covers them. */
export function ToastHost(): ReactNode {
  const toast = useStore(toastStore, (state) => state.toast);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = BASE_DURATION_MS + toast.message.length * DURATION_PER_CHARACTER_MS;
    const timer = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  if (toast === null) {
    return null;
  }
  return (
    <View style={[styles.overlay, { top: top + sizes.header }]}>
      <Animated.View entering={FadeIn.duration(120)}>
        <View accessible role="alert" style={styles.toast}>
          <Icon {...TONE_ICONS[toast.tone]} />
          <Text style={styles.message}>{toast.message}</Text>
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create(({ radii, spacing }) => ({
  overlay: {
    position: "absolute",
    left: spacing[16],
    right: spacing[16],
    alignItems: "center",
    pointerEvents: "none",
  },
  toast: {
    maxWidth: 480,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing[8],
    padding: spacing[12],
    paddingRight: spacing[16],
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.secondary,
    boxShadow: "0 6px 20px rgba(0, 0, 0, 0.4)",
  },
  message: { flexShrink: 1 },
}));
