import type { NewReport } from '@apt/contract/api/reports';
import { createDeviceStore } from './deviceStore';

export interface QueuedReport {
  requestId: string;
  userId: string;
  propertyName: string;
  report: NewReport;
  /** The server's code for why it will not take the report. */
  refusal?: string;
}

export const useReportQueue = createDeviceStore('report-queue', { queue: [] as QueuedReport[] });

export const editQueue = (edit: (queue: QueuedReport[]) => QueuedReport[]): unknown =>
  useReportQueue.setState(({ queue }) => ({ queue: edit(queue) }));

export const dropFromQueue = (requestId: string): unknown =>
  editQueue((queue) => queue.filter((queued) => queued.requestId !== requestId));

export const setRefusal = (requestId: string, refusal: string | undefined): unknown =>
  editQueue((queue) =>
    queue.map((queued) => (queued.requestId === requestId ? { ...queued, refusal } : queued)),
  );
