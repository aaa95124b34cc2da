import { loadAsync } from "expo-font";
import { hide } from "expo-splash-screen";
import { useEffect, useState } from "react";
import { getProgress } from "@/learn/progress-store";
import { getPreferences } from "@/preferences/preferences-store";
import { getEntitlement } from "@/pro/entitlement-store";
import { verifyAtLaunch } from "@/pro/verify-at-launch";
import { getProjectStore } from "@/projects/project-store";
import type { Services } from "@/services/services";
import { fontAssets } from "@/styles/font-assets";

/**
 * Loads what the first screen needs. Once that screen is mounted, hides the splash screen and
 * verifies the entitlement, so the launch never waits for the network.
 */
export function useLaunch(services: Services): boolean {
  const [isLaunched, setIsLaunched] = useState(false);

  useEffect(() => {
    // A font that fails to load leaves the system font in its place, and stores report their own
    // failures, so no rejection blocks the launch.
    void Promise.allSettled([
      loadAsync(fontAssets),
      getPreferences(services).load(),
      getEntitlement(services).load(),
      getProgress(services).load(),
      getProjectStore(services).load(),
    ]).then(() => setIsLaunched(true));
  }, [services]);

  useEffect(() => {
    if (isLaunched) {
      hide();
      void verifyAtLaunch(services);
    }
  }, [isLaunched, services]);

  return isLaunched;
}
