import { type ReactNode, useState } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { SourceLocation } from "@/code-view/source-location";
import { getCharacterWidth } from "@/styles/code-text-style";
import { spacing } from "@/styles/tokens";
import { OutputText } from "./output-text";
import type { ConsoleLine } from "./output/console-line";
import { splitIntoFrames } from "./output/output-blocks";
import { wrapCaretLines } from "./output/wrap-carets";

const HORIZONTAL_PADDING = spacing[12];

interface TracebackViewProps {
  lines: ConsoleLine[];
  fontSize: number;
  /** Makes each frame of a project file a button. */
  onGoToLine?: (location: SourceLocation) => void;
}

export function TracebackView({ lines, fontSize, onGoToLine }: TracebackViewProps): ReactNode {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState(0);
  // Zero before the first layout, and while another screen covers this one.
  const width = measuredWidth || windowWidth - 2 * spacing[16];
  const columnCount = Math.floor(
    (width - 2 * HORIZONTAL_PADDING) / getCharacterWidth(fontSize * fontScale),
  );
  const wrappedLines = wrapCaretLines(lines, columnCount);
  const frames = splitIntoFrames(wrappedLines);
  return (
    <View
      onLayout={({ nativeEvent }) => setMeasuredWidth(nativeEvent.layout.width)}
      style={styles.traceback}
    >
      {onGoToLine === undefined || frames.length === 0 ? (
        <OutputText lines={wrappedLines} fontSize={fontSize} isSelectable />
      ) : (
        frames.map(({ location, lines: frameLines }, index) => (
          <Pressable
            key={index}
            role="button"
            accessibilityHint={`Opens line ${location.line} of ${location.fileName}`}
            onPress={() => onGoToLine(location)}
            style={({ pressed }) => pressed && styles.pressed}
          >
            <OutputText lines={frameLines} fontSize={fontSize} hasLinks />
          </Pressable>
        ))
      )}
    </View>
  );
}

const styles = StyleSheet.create(({ colors, radii }) => ({
  traceback: {
    marginVertical: spacing[4],
    paddingVertical: spacing[8],
    paddingHorizontal: HORIZONTAL_PADDING,
    borderRadius: radii.card,
    backgroundColor: colors.errorSurface,
  },
  pressed: { opacity: 0.6 },
}));
