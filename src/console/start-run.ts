import { confirmAction } from "@/components/ui/confirm-action";
import type { Services } from "@/services/services";
import { getRunStore, type RunRequest } from "./run-store";

/** Frees the runner, asking first if a program is running. Resolves with false if declined. */
export async function requestRunner(services: Services): Promise<boolean> {
  const runs = getRunStore(services);
  const isAllowed =
    runs.activeRun.getState().request === null ||
    (await confirmAction({
      title: "A program is still running",
      message: "Only one program can run at a time. Stop the current run and start this one?",
      confirmLabel: "Stop and run",
    }));
  if (isAllowed) {
    runs.stop();
  }
  return isAllowed;
}

/** Resolves with false if the user keeps the current run instead. */
export async function startRun(services: Services, request: RunRequest): Promise<boolean> {
  const isAllowed = await requestRunner(services);
  if (isAllowed) {
    getRunStore(services).start(request);
  }
  return isAllowed;
}
