import { useCallback, useEffect, useId } from "react";
import { getRunStore } from "@/console/run-store";
import { startRun } from "@/console/start-run";
import { ENTRY_FILE_NAME } from "@/content/content-types";
import { createProgramFiles } from "@/content/create-program-files";
import { useServices } from "@/services/services-context";
import { openStepThrough } from "@/stepper/open-step-through";

interface Program {
  sessionId: string;
  /** Resolves with false if the learner chose to keep another run going. */
  run(code: string): Promise<boolean>;
  stepThrough(title: string, code: string): void;
  /** Stops the run and discards its output. */
  close(): void;
}

/** Runs single-file programs in a session that ends when the component unmounts. */
export function useProgram(): Program {
  const services = useServices();
  const sessionId = useId();
  const close = useCallback(
    () => getRunStore(services).resetSession(sessionId),
    [services, sessionId],
  );

  useEffect(() => close, [close]);

  return {
    sessionId,
    run: (code) =>
      startRun(services, { sessionId, files: createProgramFiles(code), entry: ENTRY_FILE_NAME }),
    stepThrough(title, code) {
      const files = createProgramFiles(code);
      void openStepThrough(services, { title, files, entry: ENTRY_FILE_NAME });
    },
    close,
  };
}
