import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { colors, radii, spacing } from "@/styles/tokens";

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 18;
const THUMB_STYLE = {
  width: THUMB_SIZE,
  height: THUMB_SIZE,
  borderRadius: radii.full,
  backgroundColor: colors.onFill,
};

/** The track and thumb of a switch. The row around it is the control. */
export function ToggleIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 140 }) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[THUMB_STYLE, positionStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * spacing[2],
    padding: spacing[2],
    borderRadius: radii.full,
    backgroundColor: colors.outline,
  },
  activeTrack: { backgroundColor: colors.accentFill },
});
