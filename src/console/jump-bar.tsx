import ArrowDownToLine from "lucide-react-native/icons/arrow-down-to-line";
import ArrowUpToLine from "lucide-react-native/icons/arrow-up-to-line";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/components/ui/button";

interface JumpBarProps {
  hasErrors: boolean;
  onJumpToTop: () => void;
  onJumpToBottom: () => void;
  onJumpToNextError: () => void;
}

/** Hidden while the keyboard is open, which leaves the space to the program's prompt. */
export function JumpBar(props: JumpBarProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (isKeyboardVisible) {
    return null;
  }
  return (
    <View style={[styles.bar, { marginBottom: bottom }]}>
      <Button
        label="Top"
        accessibilityLabel="Jump to top"
        icon={ArrowUpToLine}
        variant="ghost"
        style={styles.button}
        onPress={props.onJumpToTop}
      />
      <Button
        label="Bottom"
        accessibilityLabel="Jump to bottom"
        icon={ArrowDownToLine}
        variant="ghost"
        style={styles.button}
        onPress={props.onJumpToBottom}
      />
      <Button
        label="Next error"
        accessibilityLabel="Jump to next error"
        icon={CircleAlert}
        variant="ghost"
        style={styles.button}
        isDisabled={!props.hasErrors}
        onPress={props.onJumpToNextError}
      />
    </View>
  );
}

const styles = StyleSheet.create(({ colors, spacing }) => ({
  bar: {
    flexDirection: "row",
    paddingVertical: spacing[4],
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing[4] },
}));
