import {
  workerMessageSchema,
  type InputChannelName,
  type WorkerCommand,
  type WorkerMessage,
} from "../worker-protocol";
import type { RuntimeAssets } from "./runtime-assets";
import { terminateBusyWorker } from "./terminate-worker";

/** One worker runs the program; the other checks syntax and replaces a stopped worker at once. */
const USABLE_WORKER_COUNT = 2;
/** Includes terminated workers that the engine has not ended yet. */
const MAX_WORKER_COUNT = 3;

interface LeaseHolder {
  /** Never called before `requestLease` has returned. */
  onGrant: () => void;
  onMessage: (message: WorkerMessage) => void;
  onCrash: () => void;
}

/** Exclusive use of a worker, from `onGrant` until the worker sends `released`. */
export interface Lease {
  post(command: WorkerCommand): void;
  /** Withdraws the request, or terminates the worker. `isBusy` means that it is executing. */
  cancel(isBusy: boolean): void;
}

interface PooledWorker {
  worker: Worker;
  isReady: boolean;
  /** Whether its snapshot has, or is about to have, the modules that most runs need. */
  isPreloaded: boolean;
  holder: LeaseHolder | null;
}

interface PoolOptions {
  channelName: InputChannelName;
  onLoadFailure: () => void;
  onUnstoppableWorker: () => void;
}

export class WorkerPool {
  private workers: PooledWorker[] = [];
  private waitingHolders: LeaseHolder[] = [];
  private terminatingCount = 0;
  private assets: RuntimeAssets | null = null;
  private snapshot: { bytes: Uint8Array; isPreloaded: boolean } | null = null;

  constructor(private readonly options: PoolOptions) {}

  start(assets: RuntimeAssets): void {
    this.assets = assets;
    this.update();
  }

  requestLease(holder: LeaseHolder): Lease {
    this.waitingHolders.push(holder);
    queueMicrotask(() => this.update());
    return {
      post: (command) => this.findWorker(holder)?.worker.postMessage(command),
      cancel: (isBusy) => {
        this.waitingHolders = this.waitingHolders.filter((waiting) => waiting !== holder);
        const pooled = this.findWorker(holder);
        if (pooled !== undefined) {
          this.discardWorker(pooled, isBusy);
        }
      },
    };
  }

  private findWorker(holder: LeaseHolder): PooledWorker | undefined {
    return this.workers.find((pooled) => pooled.holder === holder);
  }

  private update(): void {
    for (const pooled of this.workers) {
      if (pooled.isReady && pooled.holder === null) {
        this.assignWork(pooled);
      }
    }
    // Further workers wait for the snapshot of the first.
    const targetCount = Math.min(
      this.snapshot === null ? 1 : USABLE_WORKER_COUNT,
      MAX_WORKER_COUNT - this.terminatingCount,
    );
    while (this.assets !== null && this.workers.length < targetCount) {
      void this.startWorker(this.assets);
    }
  }

  /** Preloading waits for an idle moment, so that it never delays the first run. */
  private assignWork(pooled: PooledWorker): void {
    pooled.holder = this.waitingHolders.shift() ?? null;
    if (pooled.holder !== null) {
      pooled.holder.onGrant();
    } else if (!pooled.isPreloaded) {
      pooled.isPreloaded = true;
      pooled.isReady = false;
      pooled.worker.postMessage({ type: "preload" } satisfies WorkerCommand);
    }
  }

  private async startWorker(assets: RuntimeAssets): Promise<void> {
    const { bytes = null, isPreloaded = false } = this.snapshot ?? {};
    try {
      const worker = new Worker(assets.workerUrl);
      const pooled: PooledWorker = { worker, isReady: false, isPreloaded, holder: null };
      this.workers.push(pooled);
      worker.onmessage = (event) => this.handleMessage(pooled, event.data);
      worker.onerror = () => this.handleCrash(pooled);
      worker.postMessage({
        type: "boot",
        wasmModule: await assets.wasmModule,
        snapshot: bytes,
        channelName: this.options.channelName,
      } satisfies WorkerCommand);
      worker.postMessage({
        type: "library",
        library: await assets.library,
      } satisfies WorkerCommand);
    } catch {
      this.failLoading();
    }
  }

  private failLoading(): void {
    this.assets = null;
    this.options.onLoadFailure();
  }

  private handleMessage(pooled: PooledWorker, data: unknown): void {
    const { data: message } = workerMessageSchema.safeParse(data);
    if (message === undefined) {
      this.handleCrash(pooled);
    } else if (message.type === "ready") {
      pooled.isReady = true;
      if (message.snapshot !== null) {
        this.snapshot = { bytes: message.snapshot, isPreloaded: pooled.isPreloaded };
      }
      this.update();
    } else if (message.type !== "released") {
      pooled.holder?.onMessage(message);
    } else if (message.isReusable) {
      pooled.holder = null;
      this.update();
    } else {
      this.discardWorker(pooled, false);
    }
  }

  private handleCrash(pooled: PooledWorker): void {
    if (!pooled.isReady) {
      this.failLoading();
    }
    this.discardWorker(pooled, false);
    pooled.holder?.onCrash();
  }

  private discardWorker(pooled: PooledWorker, isBusy: boolean): void {
    this.workers = this.workers.filter((other) => other !== pooled);
    pooled.worker.onmessage = null;
    pooled.worker.onerror = null;
    if (isBusy) {
      void this.waitForTermination(pooled.worker);
    } else {
      pooled.worker.terminate();
    }
    this.update();
  }

  private async waitForTermination(worker: Worker): Promise<void> {
    this.terminatingCount += 1;
    const hasEnded = await terminateBusyWorker(worker);
    this.terminatingCount -= 1;
    if (!hasEnded) {
      this.options.onUnstoppableWorker();
    }
    this.update();
  }
}
