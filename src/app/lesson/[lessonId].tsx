import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { LessonScreen } from "@/learn/lesson/lesson-screen";

export default function LessonRoute(): ReactNode {
  const { lessonId } = useLocalSearchParams<{ lessonId: string }>();
  return <LessonScreen lessonId={lessonId} />;
}
