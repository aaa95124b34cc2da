import { act } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import type { ReactNode } from "react";
import type { Services } from "@/services/services";
import { AppProviders } from "@/shell/app-providers";
import { createFakeServices } from "./fakes/services";

/** Advances Jest's fake timers, which `renderApp` installs, and settles pending promises. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Renders the whole app. To restart it, unmount the result and render again with new services that
 * have the same `keyValueStore`.
 */
export async function renderApp(services: Services = createFakeServices(), initialUrl = "/") {
  function Wrapper({ children }: { children: ReactNode }) {
    return <AppProviders services={services}>{children}</AppProviders>;
  }
  const app = renderRouter("src/app", { initialUrl, wrapper: Wrapper });
  await advanceTime();
  await advanceTime();
  return app;
}
