import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { IconTile } from "@/components/ui/icon-tile";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { getContentIcon } from "@/content/bundled-content";
import type { Category } from "@/content/content-types";
import type { Tint } from "@/styles/tokens";
import { getCategoryItems } from "./bundled-course";
import { type Completion, countCompletion } from "./course";
import { formatCompletion } from "./course-labels";
import { getCompletedIds } from "./progress";
import { useProgress } from "./progress-store";

const TINT_CYCLE: Tint[] = ["green", "blue", "yellow", "cyan", "purple", "red"];

export function useCategoryCompletion(categoryId: string): Completion {
  const completedIds = useProgress(getCompletedIds);
  return countCompletion(getCategoryItems(categoryId), completedIds);
}

interface CategorySummaryProps {
  category: Category;
  title?: string;
}

/** A category's icon, title and progress. It fills the width of a row. */
export function CategorySummary({
  category,
  title = category.title,
}: CategorySummaryProps): ReactNode {
  const completion = useCategoryCompletion(category.id);
  const tint = TINT_CYCLE[(category.order - 1) % TINT_CYCLE.length] ?? "green";
  return (
    <View style={styles.summary}>
      <IconTile icon={getContentIcon(category.icon)} tint={tint} />
      <View style={styles.body}>
        <View style={styles.titleRow}>
          <Text variant="label" style={styles.title}>
            {title}
          </Text>
          <Text variant="meta" tone="muted">
            {formatCompletion(completion)}
          </Text>
        </View>
        <ProgressBar
          value={completion.completedCount}
          total={completion.itemCount}
          label={`${category.title} progress`}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  summary: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing[12] },
  body: { flex: 1, gap: spacing[6] },
  titleRow: { flexDirection: "row", alignItems: "baseline", gap: spacing[8] },
  title: { flex: 1 },
}));
