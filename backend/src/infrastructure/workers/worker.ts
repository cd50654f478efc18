import { parentPort, Worker } from 'node:worker_threads';
import { expose, wrap, type Remote } from 'comlink';
import nodeEndpoint from 'comlink/dist/umd/node-adapter.js';

export interface RunningWorker<Api> {
  api: Remote<Api>;
  /** Rejects if the thread dies. Unless this is called, its death ends the process. */
  crashed(): Promise<never>;
  stop(): Promise<void>;
}

/** Starts a module that calls `serveInWorker`, and gives its functions as asynchronous ones. */
export function spawnWorker<Api>(entry: URL, heapLimitMb?: number): RunningWorker<Api> {
  const worker = new Worker(new URL('./bootstrap.mjs', import.meta.url), {
    workerData: { entry: entry.href },
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: heapLimitMb },
  });
  return {
    api: wrap<Api>(nodeEndpoint(worker)),
    crashed: () => new Promise((_, reject) => worker.once('error', reject)),
    stop: async () => void (await worker.terminate()),
  };
}

export function serveInWorker(api: object): void {
  if (!parentPort) throw new Error('This module runs in a worker thread');
  expose(api, nodeEndpoint(parentPort));
}
