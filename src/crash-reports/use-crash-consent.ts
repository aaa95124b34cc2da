import { useEffect } from "react";
import { getPreferences, type Preferences } from "@/preferences/preferences-store";
import type { Services } from "@/services/services";

/**
 * Runs the crash reporter while the user consents. It subscribes to the store directly, so the
 * reporter has started before the first screen renders.
 */
export function useCrashConsent(services: Services): void {
  useEffect(() => {
    const { crashReporter } = services;
    const { store } = getPreferences(services);
    function applyConsent({ analyticsConsent }: Preferences): void {
      if (analyticsConsent) {
        crashReporter.start();
      } else {
        crashReporter.stop();
      }
    }
    applyConsent(store.getState());
    return store.subscribe(applyConsent);
  }, [services]);
}
