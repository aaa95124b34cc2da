import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { AppState } from "react-native";

const REFRESH_INTERVAL_MS = 30_000;

/** Returns the time in milliseconds, refreshed only while the screen is focused. */
export function useCurrentTime(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      function refreshTime(): void {
        setNowMs(Date.now());
      }
      refreshTime();
      const timer = setInterval(refreshTime, REFRESH_INTERVAL_MS);
      const subscription = AppState.addEventListener("change", refreshTime);
      return () => {
        clearInterval(timer);
        subscription.remove();
      };
    }, []),
  );
  return nowMs;
}
