import { Fragment, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { highlightPython } from "@/code-view/highlight-python";
import { HighlightedLine } from "@/code-view/highlighted-line";
import { CodeText } from "@/components/ui/code-text";
import { Text } from "@/components/ui/text";
import { fontSizes } from "@/styles/tokens";
import { listDiffRows, type DiffRow } from "./diff-rows";
import type { Fix } from "./fix";

const MAX_VISIBLE_ROWS = 14;
/** 13%. At the usual 16%, keywords fall below a contrast of 4.5 on an added row. */
const ROW_ALPHA = "21";

function DiffLine({ row }: { row: DiffRow }): ReactNode {
  const isAdded = row.kind === "added";
  return (
    <View style={[styles.row, isAdded ? styles.added : styles.removed]}>
      <CodeText aria-hidden>{isAdded ? "+" : "-"}</CodeText>
      <View
        accessible
        role="group"
        aria-label={`${isAdded ? "Add" : "Remove"}: ${row.code}`}
        style={styles.code}
      >
        <HighlightedLine tokens={highlightPython(row.code)[0] ?? []} fontSize={fontSizes.meta} />
      </View>
    </View>
  );
}

export function FixDiff({ fix }: { fix: Fix }): ReactNode {
  const rows = listDiffRows(fix);
  return (
    <View style={styles.diff}>
      {rows.slice(0, MAX_VISIBLE_ROWS).map((row, index) => (
        <Fragment key={index}>
          {row.line !== null && fix.changes.length > 1 && (
            <Text variant="meta" tone="muted" style={styles.note}>
              Line {row.line}
            </Text>
          )}
          <DiffLine row={row} />
        </Fragment>
      ))}
      {rows.length > MAX_VISIBLE_ROWS && (
        <Text variant="meta" tone="muted" style={styles.note}>
          The fix continues further down.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create(({ colors, radii, spacing, tints }) => ({
  diff: { borderRadius: radii.key, overflow: "hidden", backgroundColor: colors.sunken },
  row: {
    flexDirection: "row",
    gap: spacing[8],
    paddingHorizontal: spacing[8],
    paddingVertical: spacing[4],
  },
  removed: { backgroundColor: `${tints.red}${ROW_ALPHA}` },
  added: { backgroundColor: `${tints.green}${ROW_ALPHA}` },
  code: { flex: 1 },
  note: { paddingHorizontal: spacing[8], paddingVertical: spacing[4] },
}));
