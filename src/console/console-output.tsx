import { type ReactNode, useMemo, useRef } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { usePreferences } from "@/preferences/preferences-store";
import { JumpBar } from "./jump-bar";
import { getBlockWindow, sumHeights } from "./output/block-window";
import { findNextErrorIndex, groupIntoBlocks } from "./output/output-blocks";
import { OutputBlockView, SystemLine } from "./output-block-view";
import { type ErrorActions, SessionFooter } from "./session-footer";
import { getDroppedLinesText, getVisibleLines } from "./session-lines";
import { useBlockHeights } from "./use-block-heights";
import { useOutputScroll } from "./use-output-scroll";
import { useRunSession } from "./use-run-session";

/**
 * The native scroll view keeps its anchor, the first visible child from this index on, in the same
 * position. While the view follows the end, the anchor is child 0, which never moves. Removing the
 * prop instead would make iOS reuse an outdated anchor when it returns.
 */
const FIXED_ANCHOR = { minIndexForVisible: 0 };
const VISIBLE_BLOCK_ANCHOR = { minIndexForVisible: 1 };

interface ConsoleOutputProps extends ErrorActions {
  sessionId: string;
}

/** A session's whole output. Only the blocks near the viewport are mounted. */
export function ConsoleOutput({ sessionId, ...errorActions }: ConsoleOutputProps): ReactNode {
  const session = useRunSession(sessionId);
  const { lines, status, droppedLineCount } = session;
  // Output is one point smaller than code, so that more of a traceback fits on a line.
  const fontSize = usePreferences().fontSize - 1;
  const { height: windowHeight } = useWindowDimensions();
  const blocks = useMemo(
    () => groupIntoBlocks(getVisibleLines({ lines, status })),
    [lines, status],
  );
  const { heights, recordHeight } = useBlockHeights(blocks, fontSize);
  const { scrollViewRef, scrollOffset, scrollTo, trackScroll, followEnd } = useOutputScroll(
    session.files,
  );
  const blockWindow = getBlockWindow(heights, scrollOffset, windowHeight);
  const visitedErrorIndexRef = useRef(-1);

  function jumpTo(offset: number | "end", errorIndex = -1): void {
    visitedErrorIndexRef.current = errorIndex;
    scrollTo(offset);
  }

  function jumpToNextError(): void {
    const errorIndex = findNextErrorIndex(blocks, visitedErrorIndexRef.current);
    jumpTo(sumHeights(heights.slice(0, errorIndex)), errorIndex);
  }

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        role="log"
        aria-label="Output"
        contentContainerStyle={styles.content}
        indicatorStyle="white"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={
          scrollOffset === "end" ? FIXED_ANCHOR : VISIBLE_BLOCK_ANCHOR
        }
        scrollEventThrottle={16}
        onScroll={trackScroll}
        onContentSizeChange={followEnd}
        onLayout={followEnd}
      >
        <View style={styles.fixedAnchor} />
        <View>
          {droppedLineCount > 0 && <SystemLine text={getDroppedLinesText(droppedLineCount)} />}
          <View style={{ height: blockWindow.heightBefore }} />
        </View>
        {blocks.slice(blockWindow.startIndex, blockWindow.endIndex).map((block) => (
          <View
            key={block.id}
            onLayout={(event) => recordHeight(block, event.nativeEvent.layout.height)}
          >
            <OutputBlockView
              block={block}
              fontSize={fontSize}
              onGoToLine={errorActions.onGoToLine}
            />
          </View>
        ))}
        {/* A spacer here would become the anchor after a jump, and it moves as blocks mount. */}
        <View style={{ marginTop: blockWindow.heightAfter }}>
          <SessionFooter session={session} fontSize={fontSize} {...errorActions} />
        </View>
      </ScrollView>
      <JumpBar
        hasErrors={blocks.some((block) => block.kind === "error")}
        onJumpToTop={() => jumpTo(0)}
        onJumpToBottom={() => jumpTo("end")}
        onJumpToNextError={jumpToNextError}
      />
    </>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  content: { paddingHorizontal: spacing[16], paddingTop: spacing[4], paddingBottom: spacing[16] },
  fixedAnchor: { position: "absolute", top: 0, bottom: 0, width: 0 },
}));
