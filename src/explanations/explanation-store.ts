import { createStore, type StoreApi } from "zustand/vanilla";
import { explainRun, type Explanation, type FailedRun } from "./explain-run";
import type { RunResult } from "@/runner/python-runner";
import type { Fix } from "./fix";

type FixStatus = "offered" | "applying" | "applied" | "refused";

interface ExplanationState {
  /** Null while the explanation is being worked out. */
  explanation: Explanation | null;
  fixStatus: FixStatus;
}

export type ExplanationStore = StoreApi<ExplanationState>;

/** Returns false when the fix no longer applies. */
export type ApplyFixHandler = (fix: Fix) => boolean | Promise<boolean>;

const storesByResult = new WeakMap<RunResult, ExplanationStore>();

/**
 * The state belongs to the run, not to its card, so a card that is mounted again neither repeats
 * the work nor offers a fix that was already applied.
 */
export function getExplanationStore(run: FailedRun): ExplanationStore {
  const existingStore = storesByResult.get(run.result);
  if (existingStore) {
    return existingStore;
  }
  const store = createStore<ExplanationState>(() => ({ explanation: null, fixStatus: "offered" }));
  storesByResult.set(run.result, store);
  // Starting after the current render lets the traceback appear before the source is parsed.
  void Promise.resolve(run)
    .then(explainRun)
    .then((explanation) => store.setState({ explanation }));
  return store;
}

export async function requestFix(
  store: ExplanationStore,
  onApplyFix: ApplyFixHandler,
): Promise<void> {
  const { explanation, fixStatus } = store.getState();
  if (!explanation?.fix || fixStatus !== "offered") {
    return;
  }
  store.setState({ fixStatus: "applying" });
  let isApplied = false;
  try {
    isApplied = await onApplyFix(explanation.fix);
  } finally {
    store.setState({ fixStatus: isApplied ? "applied" : "refused" });
  }
}
