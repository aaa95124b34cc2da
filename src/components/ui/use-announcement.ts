import { useEffect, useRef } from "react";
import { AccessibilityInfo } from "react-native";

/**
 * Has the screen reader announce each change of `text` after the first render. `aria-live` cannot:
 * iOS has no live regions, and on Android `Text` ignores the prop.
 */
export function useAnnouncement(text: string): void {
  const previousTextRef = useRef(text);
  useEffect(() => {
    if (text !== previousTextRef.current && text !== "") {
      AccessibilityInfo.announceForAccessibility(text);
    }
    previousTextRef.current = text;
  }, [text]);
}
