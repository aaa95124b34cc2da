import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { closeSheet } from "@/components/ui/sheet-store";
import { Text } from "@/components/ui/text";
import { CategorySummary, useCategoryCompletion } from "@/learn/category-summary";
import type { ChallengeItem } from "@/learn/course";
import { getNextAction } from "@/learn/course-navigation";
import { colors, sizes } from "@/styles/tokens";
import { openSolutionSheet } from "./hint-sheet";
import { SolvedBurst } from "./solved-burst";

export function SolvedSummary({ challenge }: { challenge: ChallengeItem }): ReactNode {
  const { completedCount, itemCount } = useCategoryCompletion(challenge.categoryId);
  const nextAction = getNextAction(challenge);

  function openNextItem(): void {
    closeSheet();
    nextAction.onPress();
  }

  return (
    <View style={styles.content}>
      <SolvedBurst />
      <Text role="heading" variant="title" style={styles.title}>
        {completedCount === itemCount ? "Category complete!" : "Solved!"}
      </Text>
      <View style={styles.tests}>
        {challenge.tests.map((_, index) => (
          <View
            key={index}
            accessible
            role="group"
            aria-label={`Test ${index + 1}, Passed`}
            style={styles.test}
          >
            <Icon icon={CircleCheck} color={colors.accent} size={sizes.smallIcon} />
            <Text variant="meta" tone="muted">
              Test {index + 1}
            </Text>
          </View>
        ))}
      </View>
      <Card style={styles.card}>
        <CategorySummary category={challenge.category} />
      </Card>
      <Button label={nextAction.label} variant="primary" onPress={openNextItem} />
      <Button
        label="Compare with our solution"
        variant="ghost"
        onPress={() => openSolutionSheet(challenge)}
      />
    </View>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  content: { gap: spacing[8] },
  title: { textAlign: "center" },
  tests: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    rowGap: spacing[4],
    columnGap: spacing[12],
  },
  test: { flexDirection: "row", alignItems: "center", gap: spacing[4] },
  card: { flexDirection: "row", padding: spacing[12], marginVertical: spacing[8] },
}));
