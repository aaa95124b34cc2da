import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import { AccessibilityInfo } from "react-native";
import { createStore } from "zustand/vanilla";
import { closeSheet, openSheet, setSheetTitle } from "@/components/ui/sheet-store";
import { requestRunner } from "@/console/start-run";
import { recordActivity } from "@/learn/progress-store";
import type { Services } from "@/services/services";
import { checkChallenge } from "./check-challenge";
import { type CheckRequest, CheckSheet, type CheckState, countPassedTests } from "./check-sheet";

function getResultTitle({ outcome, results }: CheckState): string {
  if (outcome === "runtimeUnavailable") {
    return "Python couldn't start";
  }
  return outcome === "passed"
    ? `All ${results.length} tests passed`
    : `${countPassedTests(results)} of ${results.length} tests passed`;
}

/**
 * Runs the challenge's tests behind a sheet. The sheet is modal and closing it cancels the check,
 * so no other run can start between two tests.
 */
export async function startCheck(services: Services, request: CheckRequest): Promise<void> {
  if (!(await requestRunner(services))) {
    request.onClose();
    return;
  }
  const { challenge, code } = request;
  const store = createStore<CheckState>(() => ({ results: [], outcome: null }));
  const controller = new AbortController();
  openSheet({
    title: "Checking…",
    content: <CheckSheet {...request} store={store} />,
    onClose() {
      controller.abort();
      request.onClose();
    },
  });
  const outcome = await checkChallenge({
    runner: services.runner,
    code,
    tests: challenge.tests,
    signal: controller.signal,
    onTestResult: (result) => store.setState(({ results }) => ({ results: [...results, result] })),
  });
  if (controller.signal.aborted) {
    return;
  }
  if (outcome === "cancelled") {
    closeSheet();
    return;
  }
  if (outcome !== "runtimeUnavailable") {
    const state = outcome === "passed" ? "solved" : "attempted";
    recordActivity(services, { itemId: challenge.id, itemType: "challenge", state });
  }
  if (outcome === "passed") {
    void notificationAsync(NotificationFeedbackType.Success);
  }
  store.setState({ outcome });
  const title = getResultTitle(store.getState());
  setSheetTitle(title);
  AccessibilityInfo.announceForAccessibility(title);
}
