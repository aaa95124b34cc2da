import { memo, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "@/components/ui/text";
import { joinLines } from "./output/console-line";
import {
  hasSameLines,
  type OutputBlock,
  type SourceLocation,
  splitIntoFrames,
} from "./output/output-blocks";
import { OutputText } from "./output-text";

interface OutputBlockViewProps {
  block: OutputBlock;
  fontSize: number;
  onGoToLine?: (location: SourceLocation) => void;
}

function UnmemoizedBlockView({ block, fontSize, onGoToLine }: OutputBlockViewProps): ReactNode {
  if (block.kind === "system") {
    return <SystemLine text={joinLines(block.lines)} />;
  }
  const frames = splitIntoFrames(block.lines);
  if (frames.length === 0) {
    return <OutputText lines={block.lines} fontSize={fontSize} isSelectable />;
  }
  return (
    <View style={styles.traceback}>
      {onGoToLine === undefined && (
        <OutputText lines={block.lines} fontSize={fontSize} isSelectable />
      )}
      {onGoToLine !== undefined &&
        frames.map(({ location, lines }, index) => (
          <Pressable
            key={index}
            role="button"
            accessibilityHint={`Opens line ${location.line} of ${location.fileName}`}
            onPress={() => onGoToLine(location)}
            style={({ pressed }) => pressed && styles.pressed}
          >
            <OutputText lines={lines} fontSize={fontSize} />
          </Pressable>
        ))}
    </View>
  );
}

export const OutputBlockView = memo(
  UnmemoizedBlockView,
  (previous, next) =>
    hasSameLines(previous.block, next.block) &&
    previous.fontSize === next.fontSize &&
    previous.onGoToLine === next.onGoToLine,
);

export function SystemLine({ text }: { text: string }): ReactNode {
  return (
    <Text variant="meta" tone="muted" style={styles.systemLine}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create(({ colors, radii, spacing }) => ({
  traceback: {
    marginVertical: spacing[4],
    paddingVertical: spacing[8],
    paddingHorizontal: spacing[12],
    borderRadius: radii.card,
    backgroundColor: colors.errorSurface,
  },
  pressed: { opacity: 0.6 },
  systemLine: { paddingVertical: spacing[6] },
}));
