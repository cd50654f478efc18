import { parentPort, Worker } from 'node:worker_threads';
import { expose, wrap, type Remote } from 'comlink';
import nodeEndpoint from 'comlink/dist/umd/node-adapter.js';

export interface RunningWorker<Api> {
  api: Remote<Api>;
  stop(): Promise<void>;
}

/** Starts a module that calls `serveInWorker`, and gives its functions as asynchronous ones. */
export function spawnWorker<Api>(entry: URL): RunningWorker<Api> {
  const worker = new Worker(new URL('./bootstrap.mjs', import.meta.url), {
    workerData: { entry: entry.href },
    execArgv: [],
  });
  return { api: wrap<Api>(nodeEndpoint(worker)), stop: async () => void (await worker.terminate()) };
}

export function serveInWorker(api: object): void {
  if (!parentPort) throw new Error('This module runs in a worker thread');
  expose(api, nodeEndpoint(parentPort));
}
