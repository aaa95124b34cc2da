import { useRef } from "react";
import { useWindowDimensions, type View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { useReducedMotion } from "react-native-reanimated";
import type { PromptScrollViewProps } from "@/learn/prompt-scroll-view";

/** Room for the screen's footer and a few lines of output. */
const MIN_SPACE_BELOW = 240;

interface OutputReveal {
  scrollProps: Pick<PromptScrollViewProps, "ref" | "onScroll">;
  /** Scrolls just enough for output that appears below `view` to start on screen. */
  revealSpaceBelow(view: View | null): void;
}

export function useOutputReveal(): OutputReveal {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const scrollOffsetRef = useRef(0);
  const { height: windowHeight } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  return {
    scrollProps: {
      ref: scrollRef,
      onScroll({ nativeEvent }) {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      },
    },
    revealSpaceBelow(view) {
      view?.measureInWindow((_x, y, _width, height) => {
        const overflow = y + height + MIN_SPACE_BELOW - windowHeight;
        if (overflow > 0) {
          const offset = scrollOffsetRef.current + overflow;
          scrollRef.current?.scrollTo({ y: offset, animated: !isMotionReduced });
        }
      });
    },
  };
}
