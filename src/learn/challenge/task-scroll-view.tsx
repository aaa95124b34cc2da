import ArrowDown from "lucide-react-native/icons/arrow-down";
import { type ReactNode, useRef, useState } from "react";
import { ScrollView, type StyleProp, View, type ViewStyle } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/components/ui/button";
import { spacing } from "@/styles/tokens";

/** The part of the visible height by which "More" scrolls, so that a line stays in view. */
const PAGE_RATIO = 0.75;

interface TaskScrollViewProps {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Shows "More" while content is hidden below: a task cut between paragraphs looks complete. */
export function TaskScrollView({ style, children }: TaskScrollViewProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const [visibleHeight, setVisibleHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [offset, setOffset] = useState(0);
  const isMotionReduced = useReducedMotion();
  const hiddenHeight = contentHeight - visibleHeight - offset;

  function scrollDown(): void {
    const y = offset + Math.min(hiddenHeight, visibleHeight * PAGE_RATIO);
    scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }

  return (
    <View style={style}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="always"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setOffset(nativeEvent.contentOffset.y)}
        onLayout={({ nativeEvent }) => setVisibleHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
      >
        <View style={styles.content}>{children}</View>
      </ScrollView>
      {visibleHeight > 0 && hiddenHeight > spacing[16] && (
        <Button
          label="More"
          accessibilityLabel="Show more of the task"
          icon={ArrowDown}
          size="compact"
          onPress={scrollDown}
          style={styles.moreButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing[8], paddingHorizontal: spacing[16], paddingBottom: spacing[12] },
  moreButton: { position: "absolute", right: spacing[8], bottom: spacing[4] },
});
