import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useRef } from "react";
import { closeSheet } from "@/components/ui/sheet-store";

/**
 * Returns a function that calls `openCheck`, unless a check is already open. A sheet is above every
 * screen, so it closes when its content opens the Paywall; the check then repeats on return.
 */
export function useResumableCheck(openCheck: (onClose: () => void) => Promise<void>): () => void {
  const openCheckRef = useRef(openCheck);
  const isOpenRef = useRef(false);
  const wasInterruptedRef = useRef(false);

  useEffect(() => {
    openCheckRef.current = openCheck;
  });

  const checkCode = useCallback(() => {
    if (!isOpenRef.current) {
      isOpenRef.current = true;
      void openCheckRef.current(() => {
        isOpenRef.current = false;
      });
    }
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (wasInterruptedRef.current) {
        checkCode();
      }
      return () => {
        wasInterruptedRef.current = isOpenRef.current;
        closeSheet();
      };
    }, [checkCode]),
  );

  return checkCode;
}
