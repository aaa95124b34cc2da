import "@/styles/configure-unistyles";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";
import type { Services } from "@/services/services";
import { AppProviders } from "@/shell/app-providers";

const routes = require.context("./app");

void preventAutoHideAsync();

export function Root({ services }: { services: Services }): ReactNode {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
