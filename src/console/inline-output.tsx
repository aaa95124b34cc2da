import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { fontSizes } from "@/styles/tokens";
import { groupIntoBlocks } from "./output/output-blocks";
import { OutputBlockView, SystemLine } from "./output-block-view";
import { type ErrorActions, SessionFooter } from "./session-footer";
import { getDroppedLinesText, getInlineLines, getVisibleLines } from "./session-lines";
import { useRunSession } from "./use-run-session";

interface InlineOutputProps extends ErrorActions {
  sessionId: string;
}

/** The end of a session's output, for a page that scrolls itself. Empty before the first run. */
export function InlineOutput({ sessionId, ...errorActions }: InlineOutputProps): ReactNode {
  const session = useRunSession(sessionId);
  if (session.status === "idle") {
    return null;
  }
  const allLines = getVisibleLines(session);
  const lines = getInlineLines(allLines);
  const droppedLineCount = session.droppedLineCount + allLines.length - lines.length;
  return (
    <View role="log" aria-label="Output" style={styles.output}>
      {droppedLineCount > 0 && <SystemLine text={getDroppedLinesText(droppedLineCount)} />}
      {groupIntoBlocks(lines).map((block) => (
        <OutputBlockView
          key={block.id}
          block={block}
          fontSize={fontSizes.meta}
          onGoToLine={errorActions.onGoToLine}
        />
      ))}
      <SessionFooter session={session} fontSize={fontSizes.meta} {...errorActions} />
    </View>
  );
}

const styles = StyleSheet.create(({ colors, spacing }) => ({
  output: {
    paddingHorizontal: spacing[16],
    paddingVertical: spacing[12],
    backgroundColor: colors.sunken,
  },
}));
