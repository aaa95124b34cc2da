import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Footer } from "@/components/ui/footer";
import { Header } from "@/components/ui/header";
import { NotFoundScreen } from "@/components/ui/not-found-screen";
import { Screen } from "@/components/ui/screen";
import { SectionLabel } from "@/components/ui/section-label";
import { Text } from "@/components/ui/text";
import { getContent } from "@/content/bundled-content";
import { getCategoryItems } from "./bundled-course";
import { CategorySummary } from "./category-summary";
import type { CourseItem } from "./course";
import { openItem } from "./course-navigation";
import { ItemRow } from "./item-row";
import { getCompletedIds } from "./progress";
import { useProgress } from "./progress-store";

export function CategoryScreen({ categoryId }: { categoryId: string }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const completedIds = useProgress(getCompletedIds);
  const category = getContent().categories.find(({ id }) => id === categoryId);
  if (category === undefined) {
    return <NotFoundScreen subject="Category" />;
  }
  const items = getCategoryItems(categoryId);
  const nextItem = items.find((item) => !completedIds.has(item.id));
  const hasStarted = items.some((item) => completedIds.has(item.id));
  const isComplete = hasStarted && nextItem === undefined;
  return (
    <Screen>
      <Header title={category.title} />
      <ScrollView contentContainerStyle={{ paddingBottom: nextItem === undefined ? bottom : 0 }}>
        <Card style={styles.card}>
          <Text tone="muted">{category.topic}</Text>
          <View style={styles.summary}>
            <CategorySummary
              category={category}
              title={isComplete ? "All done" : "Your progress"}
            />
          </View>
        </Card>
        <ItemSection label="Lessons" items={items.filter((item) => item.type === "lesson")} />
        <ItemSection label="Challenges" items={items.filter((item) => item.type === "challenge")} />
      </ScrollView>
      {nextItem !== undefined && (
        <Footer>
          <Button
            label={`${hasStarted ? "Continue" : "Start"}: ${nextItem.title}`}
            variant="primary"
            onPress={() => openItem(nextItem)}
          />
        </Footer>
      )}
    </Screen>
  );
}

function ItemSection({ label, items }: { label: string; items: CourseItem[] }): ReactNode {
  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel style={styles.sectionLabel}>{label}</SectionLabel>
      {items.map((item) => (
        <ItemRow key={item.id} item={item} />
      ))}
    </>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  card: {
    gap: spacing[12],
    padding: spacing[16],
    marginTop: spacing[4],
    marginHorizontal: spacing[16],
  },
  summary: { flexDirection: "row" },
  sectionLabel: { marginHorizontal: spacing[16], marginBottom: 0 },
}));
