import Check from "lucide-react-native/icons/check";
import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import Animated, {
  Easing,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "@/components/ui/icon";
import { colors, tints } from "@/styles/tokens";

const BADGE_SIZE = 64;
const SHEET_OPENING_MS = 150;
const BURST_TIMING = { duration: 700, easing: Easing.out(Easing.cubic) };
const PARTICLE_COLORS = [...Object.values(tints), ...Object.values(tints)];

// Plain objects, because Unistyles and Reanimated must not both write to one view.
const BADGE_STYLE = {
  width: BADGE_SIZE,
  height: BADGE_SIZE,
  borderRadius: BADGE_SIZE / 2,
  alignItems: "center",
  justifyContent: "center",
  backgroundColor: colors.accentFill,
} as const;
const PARTICLE_STYLE = { position: "absolute", width: 10, height: 4, borderRadius: 2 } as const;

/** With reduced motion, Reanimated skips to the last frame, which is the badge alone. */
export function SolvedBurst(): ReactNode {
  const progress = useSharedValue(0);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(progress.get(), [0, 0.6, 1], [0.5, 1.15, 1]) }],
  }));

  useEffect(() => {
    progress.set(withDelay(SHEET_OPENING_MS, withTiming(1, BURST_TIMING)));
  }, [progress]);

  return (
    <View aria-hidden style={styles.burst}>
      {PARTICLE_COLORS.map((color, index) => (
        <Particle key={index} index={index} color={color} progress={progress} />
      ))}
      <Animated.View style={[BADGE_STYLE, scaleStyle]}>
        <Icon icon={Check} color={colors.onFill} size={BADGE_SIZE / 2} />
      </Animated.View>
    </View>
  );
}

interface ParticleProps {
  index: number;
  color: string;
  progress: SharedValue<number>;
}

function Particle({ index, color, progress }: ParticleProps): ReactNode {
  const angle = (index / PARTICLE_COLORS.length) * 360;
  const distance = BADGE_SIZE * (index % 2 === 0 ? 0.85 : 0.7);
  const motionStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.2, 0.85, 1], [0, 1, 1, 0]),
    transform: [{ rotate: `${angle}deg` }, { translateX: progress.get() * distance }],
  }));
  return <Animated.View style={[PARTICLE_STYLE, { backgroundColor: color }, motionStyle]} />;
}

const styles = StyleSheet.create(({ spacing }) => ({
  burst: { alignItems: "center", justifyContent: "center", paddingVertical: spacing[12] },
}));
