import { type ReactNode, useEffect, useMemo, useRef, useState } from "react";
import { FlatList, ScrollView, useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { CodeLine } from "@/code-view/code-line";
import { type CodeToken, highlightPython } from "@/code-view/highlight-python";
import { Text } from "@/components/ui/text";
import type { ProgramFile } from "@/runner/python-runner";
import { getCharacterWidth } from "@/styles/code-text-style";
import { CODE_LINE_HEIGHT_RATIO, fontSizes, spacing } from "@/styles/tokens";
import type { StepLocation } from "./describe-step";

/** The width of a row beyond its characters. */
const ROW_PADDING = 56;
const MAX_COLUMN_COUNT = 400;

interface Listing {
  lines: CodeToken[][];
  columnCount: number;
}

// Highlighting a file once serves every step that returns to it.
const listings = new WeakMap<ProgramFile, Listing>();

function getListing(file: ProgramFile): Listing {
  const listing = listings.get(file) ?? createListing(file.content);
  listings.set(file, listing);
  return listing;
}

function createListing(content: string): Listing {
  const lines = content.trimEnd().replaceAll("\t", "    ").split(/\r?\n/);
  const longestLength = lines.reduce((longest, line) => Math.max(longest, line.length), 0);
  const columnCount = Math.min(longestLength, MAX_COLUMN_COUNT);
  return { lines: highlightPython(lines.join("\n")), columnCount };
}

interface CodePaneProps {
  files: ProgramFile[];
  location: StepLocation;
  hasFailed: boolean;
  /** Null makes the pane a column of full height. */
  maxHeight: number | null;
}

/** The current file, scrolled so that the current line is visible. */
export function CodePane({ files, location, hasFailed, maxHeight }: CodePaneProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const rowHeight = Math.ceil(fontSizes.code * CODE_LINE_HEIGHT_RATIO * fontScale);
  // The longest file sets the height, so that a step into another file moves nothing.
  const maxLineCount = useMemo(
    () => Math.max(...files.map(({ content }) => content.trimEnd().split("\n").length)),
    [files],
  );
  const file = files.find(({ fileName }) => fileName === location.fileName);
  const height = maxHeight && Math.min(maxLineCount, Math.floor(maxHeight / rowHeight)) * rowHeight;
  return (
    <View style={height === null ? styles.column : styles.band}>
      {files.length > 1 && (
        <Text variant="meta" tone="muted" numberOfLines={1} style={styles.fileName}>
          {location.fileName}
        </Text>
      )}
      <View style={height === null ? styles.fill : { height }}>
        {file ? (
          <CodeLines
            key={file.fileName}
            listing={getListing(file)}
            currentLine={location.line}
            hasFailed={hasFailed}
            rowHeight={rowHeight}
            characterWidth={getCharacterWidth(fontSizes.code * fontScale)}
          />
        ) : (
          <Text tone="muted" style={styles.fileName}>
            Your program created {location.fileName}, so its code cannot be shown.
          </Text>
        )}
      </View>
    </View>
  );
}

interface CodeLinesProps {
  listing: Listing;
  currentLine: number | null;
  hasFailed: boolean;
  rowHeight: number;
  characterWidth: number;
}

function CodeLines({
  listing: { lines, columnCount },
  currentLine,
  hasFailed,
  rowHeight,
  characterWidth,
}: CodeLinesProps): ReactNode {
  const list = useRef<FlatList<CodeToken[]>>(null);
  const scrollOffset = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const digitCount = String(lines.length).length;
  const minWidth = (columnCount + digitCount) * characterWidth + ROW_PADDING;

  useEffect(() => {
    if (currentLine === null || viewportHeight === 0) {
      return;
    }
    // Scrolling only near an edge keeps a loop still while the learner steps around it.
    const top = (currentLine - 1) * rowHeight;
    const distanceFromTop = top - scrollOffset.current;
    if (distanceFromTop < 0 || distanceFromTop + 2 * rowHeight > viewportHeight) {
      const rowsAbove = Math.floor(viewportHeight / rowHeight / 3);
      const maxOffset = lines.length * rowHeight - viewportHeight;
      scrollOffset.current = Math.max(0, Math.min(top - rowsAbove * rowHeight, maxOffset));
      list.current?.scrollToOffset({ offset: scrollOffset.current, animated: false });
    }
  }, [currentLine, rowHeight, viewportHeight, lines.length]);

  return (
    <ScrollView horizontal contentContainerStyle={{ flexGrow: 1, minWidth }}>
      <FlatList
        ref={list}
        data={lines}
        windowSize={5}
        initialNumToRender={20}
        maxToRenderPerBatch={30}
        getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onScroll={({ nativeEvent }) => {
          scrollOffset.current = nativeEvent.contentOffset.y;
        }}
        renderItem={({ item, index }) => {
          const isCurrent = index + 1 === currentLine;
          const isFailed = isCurrent && hasFailed;
          return (
            <View
              testID={isCurrent ? "current-line" : undefined}
              style={[styles.row, isFailed && styles.failedRow, { height: rowHeight }]}
            >
              <CodeLine
                tokens={item}
                lineNumber={index + 1}
                digitCount={digitCount}
                isCurrent={isCurrent && !isFailed}
              />
              {isCurrent && <View style={[styles.marker, isFailed && styles.failedMarker]} />}
            </View>
          );
        }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  band: { paddingBottom: spacing[12], borderBottomWidth: 1, borderBottomColor: colors.border },
  column: { flex: 1, borderRightWidth: 1, borderRightColor: colors.border },
  fill: { flex: 1 },
  fileName: { paddingHorizontal: spacing[16], paddingBottom: spacing[6] },
  row: { overflow: "hidden" },
  failedRow: { backgroundColor: colors.errorSurface },
  marker: { position: "absolute", width: 3, height: "100%", backgroundColor: colors.accent },
  failedMarker: { backgroundColor: colors.error },
}));
