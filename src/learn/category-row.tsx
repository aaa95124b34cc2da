import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "@/components/ui/icon";
import type { Category } from "@/content/content-types";
import { colors } from "@/styles/tokens";
import { CategorySummary, useCategoryCompletion } from "./category-summary";
import { formatCompletion } from "./course-labels";

export function CategoryRow({ category }: { category: Category }): ReactNode {
  const completion = useCategoryCompletion(category.id);
  const isComplete = completion.itemCount > 0 && completion.completedCount === completion.itemCount;
  return (
    <Pressable
      role="button"
      aria-label={`${category.title}, ${formatCompletion(completion)} done`}
      onPress={() => router.navigate(`/category/${category.id}`)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <CategorySummary category={category} />
      {isComplete ? (
        <Icon icon={CircleCheck} color={colors.accent} />
      ) : (
        <Icon icon={ChevronRight} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing[12],
    paddingVertical: spacing[12],
    paddingHorizontal: spacing[16],
  },
  pressed: { backgroundColor: colors.pressed },
}));
