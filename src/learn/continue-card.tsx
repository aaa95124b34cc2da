import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { getCourseItems } from "./bundled-course";
import { type Continuation, findContinuation } from "./course";
import { openItem } from "./course-navigation";
import { useProgress } from "./progress-store";

interface CardContent {
  caption: string;
  title: string;
  actionLabel: string;
  onPress: () => void;
}

function getCardContent(continuation: Continuation): CardContent {
  if (continuation.kind === "complete") {
    return {
      caption: "Course complete",
      title: "Now build something of your own",
      actionLabel: "Get ideas",
      onPress: () => router.navigate("/templates"),
    };
  }
  const { kind, item } = continuation;
  const isStart = kind === "start";
  return {
    caption: isStart ? "New to Python?" : `${item.category.title} · ${TYPE_LABELS[item.type]}`,
    title: item.title,
    actionLabel: isStart ? "Start" : "Continue",
    onPress: () => openItem(item),
  };
}

const TYPE_LABELS = { lesson: "Lesson", challenge: "Challenge" };

export function ContinueCard(): ReactNode {
  const continuation = useProgress((progress) => findContinuation(getCourseItems(), progress));
  const { caption, title, actionLabel, onPress } = getCardContent(continuation);
  return (
    <Card style={styles.card}>
      <View style={styles.titles}>
        <Text variant="meta" tone="muted">
          {caption}
        </Text>
        <Text variant="header">{title}</Text>
      </View>
      <Button
        label={actionLabel}
        accessibilityLabel={`${actionLabel}: ${title}`}
        variant="primary"
        size="compact"
        onPress={onPress}
      />
    </Card>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  card: { flexDirection: "row", alignItems: "center", gap: spacing[12], padding: spacing[16] },
  titles: { flex: 1 },
}));
