import { loadAsync } from "expo-font";
import { hide } from "expo-splash-screen";
import { useEffect, useState } from "react";
import { getProgress } from "@/learn/progress-store";
import { getPreferences } from "@/preferences/preferences-store";
import { getProjectStore } from "@/projects/project-store";
import type { Services } from "@/services/services";
import { fontAssets } from "@/styles/font-assets";

/** Loads what the first screen needs, and hides the splash screen once that screen is mounted. */
export function useLaunch(services: Services): boolean {
  const [isLaunched, setIsLaunched] = useState(false);

  useEffect(() => {
    // A font that fails to load leaves the system font in its place, and stores report their own
    // failures, so no rejection blocks the launch.
    void Promise.allSettled([
      loadAsync(fontAssets),
      getPreferences(services).load(),
      getProgress(services).load(),
      getProjectStore(services).load(),
    ]).then(() => setIsLaunched(true));
  }, [services]);

  useEffect(() => {
    if (isLaunched) {
      hide();
    }
  }, [isLaunched]);

  return isLaunched;
}
