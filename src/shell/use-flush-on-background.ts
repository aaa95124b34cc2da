import { useEffect } from "react";
import { AppState } from "react-native";
import type { Services } from "@/services/services";
import { getStorage } from "@/storage/storage";

/** `inactive` counts too: iOS can end an app from the app switcher without a `background` event. */
export function useFlushOnBackground(services: Services): void {
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState !== "active") {
        void getStorage(services).flush();
      }
    });
    return () => subscription.remove();
  }, [services]);
}
