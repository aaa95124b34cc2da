import { type ReactNode, useDeferredValue, useEffect } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/components/ui/button";
import { Footer } from "@/components/ui/footer";
import { Header } from "@/components/ui/header";
import { NotFoundScreen } from "@/components/ui/not-found-screen";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { findCourseItem } from "@/learn/bundled-course";
import type { LessonItem } from "@/learn/course";
import { getNextAction } from "@/learn/course-navigation";
import { recordActivity } from "@/learn/progress-store";
import { PromptScrollView } from "@/learn/prompt-scroll-view";
import { ProseBlockView } from "@/learn/prose/prose-block-view";
import { useServices } from "@/services/services-context";
import { spacing } from "@/styles/tokens";
import { ProgramCard } from "./program-card";
import { useOutputReveal } from "./use-output-reveal";

/** About one screen. The other blocks follow in an interruptible render. */
const FIRST_RENDER_BLOCK_COUNT = 5;

export function LessonScreen({ lessonId }: { lessonId: string }): ReactNode {
  const item = findCourseItem(lessonId);
  if (item?.type !== "lesson") {
    return <NotFoundScreen subject="Lesson" />;
  }
  return <LessonView key={item.id} lesson={item} />;
}

function LessonView({ lesson }: { lesson: LessonItem }): ReactNode {
  const services = useServices();
  const { scrollProps, revealSpaceBelow } = useOutputReveal();
  const blockCount = useDeferredValue(lesson.blocks.length, FIRST_RENDER_BLOCK_COUNT);

  useEffect(() => {
    recordActivity(services, { itemId: lesson.id, itemType: "lesson", state: "viewed" });
  }, [services, lesson.id]);

  return (
    <Screen>
      <Header
        title={lesson.category.title}
        subtitle={`Lesson ${lesson.number} of ${lesson.siblingCount}`}
      />
      <PromptScrollView {...scrollProps}>
        <View style={styles.body}>
          <Text role="heading" variant="title">
            {lesson.title}
          </Text>
          {lesson.blocks
            .slice(0, blockCount)
            .map((block, index) =>
              block.kind === "program" ? (
                <ProgramCard key={index} lesson={lesson} block={block} onRun={revealSpaceBelow} />
              ) : (
                <ProseBlockView key={index} block={block} variant="prose" />
              ),
            )}
        </View>
      </PromptScrollView>
      <Footer>
        <Button variant="primary" {...getNextAction(lesson)} />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: {
    gap: spacing[12],
    paddingTop: spacing[8],
    paddingBottom: spacing[32],
    paddingHorizontal: spacing[16],
  },
});
