import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { DividedCard } from "@/components/ui/card";
import { CodeText } from "@/components/ui/code-text";
import { Icon } from "@/components/ui/icon";
import { SectionLabel } from "@/components/ui/section-label";
import { Text } from "@/components/ui/text";
import { getCharacterWidth } from "@/styles/code-text-style";
import { fontSizes, sizes, spacing } from "@/styles/tokens";
import { formatNumber } from "@/text/format-number";
import { formatValue } from "./trace-value";
import { describeRow, isExpandable, type ValueRow, type VariableRow } from "./variable-rows";

/** A longer previous value would push the new one out of sight. */
const MAX_PREVIOUS_TEXT_LENGTH = 16;
const MIN_LABEL_WIDTH = 64;
const INDENT_WIDTH = spacing[12];

interface VariableTableProps {
  title: string;
  rows: VariableRow[];
  onToggle: (path: string) => void;
}

/** One width for every label and its indent, so that the values form a column. */
function getLabelWidth(rows: VariableRow[], fontScale: number): number {
  const characterWidth = getCharacterWidth(fontSizes.meta * fontScale);
  const widths = rows.map((row) =>
    row.kind === "value" ? row.depth * INDENT_WIDTH + row.label.length * characterWidth : 0,
  );
  // The extra point absorbs rounding, which would wrap the longest label.
  return Math.ceil(Math.max(MIN_LABEL_WIDTH, ...widths)) + 1;
}

export function VariableTable({ title, rows, onToggle }: VariableTableProps): ReactNode {
  const labelWidth = getLabelWidth(rows, useWindowDimensions().fontScale);
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <DividedCard>
        {rows.length === 0 && (
          <View style={styles.row}>
            <Text variant="meta" tone="muted">
              No variables yet
            </Text>
          </View>
        )}
        {rows.map((row) => (
          <RowView key={row.path} row={row} labelWidth={labelWidth} onToggle={onToggle} />
        ))}
      </DividedCard>
    </>
  );
}

interface RowViewProps extends Pick<VariableTableProps, "onToggle"> {
  row: VariableRow;
  labelWidth: number;
}

function RowView({ row, labelWidth, onToggle }: RowViewProps): ReactNode {
  const isNested = row.depth > 0;
  if (row.kind === "omitted") {
    return (
      <View style={[styles.row, styles.nested]}>
        <Text variant="meta" tone="muted" style={styles.indent(row.depth)}>
          and {formatNumber(row.count)} more
        </Text>
      </View>
    );
  }
  if (!isExpandable(row.value)) {
    return (
      <View
        accessible
        role="group"
        aria-label={describeRow(row)}
        style={[styles.row, isNested && styles.nested]}
      >
        <RowCells row={row} labelWidth={labelWidth} />
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={describeRow(row)}
      aria-expanded={row.isExpanded}
      onPress={() => onToggle(row.path)}
      style={({ pressed }) => [styles.row, isNested && styles.nested, pressed && styles.pressed]}
    >
      <RowCells row={row} labelWidth={labelWidth} />
      <Icon icon={row.isExpanded ? ChevronDown : ChevronRight} size={sizes.smallIcon} />
    </Pressable>
  );
}

function RowCells({ row, labelWidth }: { row: ValueRow; labelWidth: number }): ReactNode {
  const { label, value, change, depth } = row;
  const previousText = change.kind === "changed" ? formatValue(change.previousValue) : "";
  const isPreviousShown = previousText !== "" && previousText.length <= MAX_PREVIOUS_TEXT_LENGTH;
  const isMarked = change.kind !== "unchanged";
  return (
    <>
      <CodeText
        tone={depth > 0 ? "muted" : "default"}
        style={[styles.label(labelWidth), styles.indent(depth)]}
      >
        {label}
      </CodeText>
      <CodeText
        tone={isMarked ? "accent" : "default"}
        numberOfLines={isExpandable(value) ? 2 : undefined}
        style={styles.value}
      >
        {isMarked && (
          <CodeText tone="muted">{isPreviousShown ? `${previousText} → ` : "→ "}</CodeText>
        )}
        {formatValue(value)}
      </CodeText>
      <Text variant="meta" tone="muted" numberOfLines={1} style={styles.typeName}>
        {value.typeName}
      </Text>
    </>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing[8],
    paddingHorizontal: spacing[12],
    paddingVertical: spacing[8],
  },
  nested: { backgroundColor: colors.page },
  pressed: { backgroundColor: colors.pressed },
  indent: (depth: number) => ({ paddingLeft: INDENT_WIDTH * depth }),
  label: (width: number) => ({ width, maxWidth: "35%" }),
  value: { flex: 1 },
  typeName: { maxWidth: "25%" },
}));
