const IDLE_DELAY_MS = 1_000;
/** Bounds what a crash can lose when edits never pause for `IDLE_DELAY_MS`. */
const MAX_DELAY_MS = 10_000;
const RETRY_DELAY_MS = 5_000;

/** Writes the current in-memory state. It runs again after a rejection, so it is idempotent. */
type WriteTask = () => Promise<void>;

export interface WriteQueue {
  /** Runs `task` after 1 s without another call. It replaces a pending task with this `taskId`. */
  schedule(taskId: string, task: WriteTask): void;
  /** Runs every pending task now. Never rejects: a failed task stays pending and is retried. */
  flush(): Promise<void>;
}

/** Runs tasks one at a time. `onFailure` is called once for each series of failed flushes. */
export function createWriteQueue(onFailure: () => void): WriteQueue {
  const pendingTasks = new Map<string, WriteTask>();
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  let maxDelayTimer: ReturnType<typeof setTimeout> | undefined;
  let lastFlush = Promise.resolve();
  let isFailing = false;

  function clearTimers(): void {
    clearTimeout(idleTimer);
    clearTimeout(maxDelayTimer);
    maxDelayTimer = undefined;
  }

  function restartIdleTimer(delayMs: number): void {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(() => void flush(), delayMs);
  }

  async function runPendingTasks(): Promise<void> {
    const failedTasks = new Map<string, WriteTask>();
    // A Map iterator also visits entries that are added while a task is awaited.
    for (const [taskId, task] of pendingTasks) {
      pendingTasks.delete(taskId);
      failedTasks.delete(taskId);
      await task().catch(() => failedTasks.set(taskId, task));
    }
    clearTimers();
    for (const [taskId, task] of failedTasks) {
      pendingTasks.set(taskId, task);
    }
    const wasFailing = isFailing;
    isFailing = failedTasks.size > 0;
    if (isFailing) {
      restartIdleTimer(RETRY_DELAY_MS);
    }
    if (isFailing && !wasFailing) {
      onFailure();
    }
  }

  function flush(): Promise<void> {
    lastFlush = lastFlush.then(runPendingTasks);
    return lastFlush;
  }

  function schedule(taskId: string, task: WriteTask): void {
    pendingTasks.set(taskId, task);
    restartIdleTimer(IDLE_DELAY_MS);
    maxDelayTimer ??= setTimeout(() => void flush(), MAX_DELAY_MS);
  }

  return { schedule, flush };
}
