import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import type { SourceLocation } from "@/code-view/source-location";
import { Text } from "@/components/ui/text";
import { joinLines } from "./output/console-line";
import { hasSameLines, type OutputBlock } from "./output/output-blocks";
import { OutputText } from "./output-text";
import { TracebackView } from "./traceback-view";

interface OutputBlockViewProps {
  block: OutputBlock;
  fontSize: number;
  onGoToLine?: (location: SourceLocation) => void;
}

function UnmemoizedBlockView({ block, fontSize, onGoToLine }: OutputBlockViewProps): ReactNode {
  if (block.kind === "system") {
    return <SystemLine text={joinLines(block.lines)} />;
  }
  if (block.lines.some((line) => line.fileName !== null)) {
    return <TracebackView lines={block.lines} fontSize={fontSize} onGoToLine={onGoToLine} />;
  }
  return <OutputText lines={block.lines} fontSize={fontSize} isSelectable />;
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

const styles = StyleSheet.create(({ spacing }) => ({
  systemLine: { paddingVertical: spacing[6] },
}));
