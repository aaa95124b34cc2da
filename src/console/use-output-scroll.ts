import { type RefObject, useLayoutEffect, useRef, useState } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from "react-native";

/** Within this distance of the end, the view follows new output again. */
const END_THRESHOLD = 24;

interface OutputScroll {
  scrollViewRef: RefObject<ScrollView | null>;
  /** "end" while the view follows new output. */
  scrollOffset: number | "end";
  scrollTo: (offset: number | "end") => void;
  trackScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  /** Call when the content or the viewport changes size. */
  followEnd: () => void;
}

/** Keeps the end of the output in view until the user scrolls up, and again for a new `runKey`. */
export function useOutputScroll(runKey: unknown): OutputScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const lastOffsetRef = useRef(0);
  const [scrollOffset, setScrollOffset] = useState<number | "end">("end");
  const [followedRunKey, setFollowedRunKey] = useState(runKey);
  if (runKey !== followedRunKey) {
    setFollowedRunKey(runKey);
    setScrollOffset("end");
  }

  function followEnd(): void {
    if (scrollOffset === "end") {
      scrollViewRef.current?.scrollToEnd({ animated: false });
    }
  }

  // After every render, because at the line limit new output leaves the content's size unchanged.
  useLayoutEffect(followEnd);

  function scrollTo(offset: number | "end"): void {
    setScrollOffset(offset);
    if (offset !== "end") {
      scrollViewRef.current?.scrollTo({ y: offset, animated: false });
    }
  }

  function trackScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = nativeEvent.contentOffset.y;
    const endOffset = nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height;
    const hasMovedUp = offset < lastOffsetRef.current;
    lastOffsetRef.current = offset;
    // An event that is short of the end without moving up was overtaken by new output.
    const keepsFollowing = scrollOffset === "end" && !hasMovedUp;
    const isAtEnd = offset >= endOffset - (hasMovedUp ? 1 : END_THRESHOLD);
    setScrollOffset(isAtEnd || keepsFollowing ? "end" : offset);
  }

  return { scrollViewRef, scrollOffset, scrollTo, trackScroll, followEnd };
}
