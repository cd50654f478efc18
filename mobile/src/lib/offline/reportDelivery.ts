import { listReports, submitReport, type NewReport, type Report } from '@apt/contract/api/reports';
import type { Page } from '@apt/contract/paging';
import { onlineManager, type InfiniteData } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useReportText } from '@/i18n/report';
import { dropFromQueue, editQueue, setRefusal, useReportQueue, type QueuedReport } from '@/store/reportQueue';
import { useSession } from '@/store/session';
import { showToast } from '@/store/toast';
import { callApi, refusalOf } from '../api/client';
import { keyOf } from '../api/queries';
import { offerRetry, queryClient } from '../api/queryClient';
import { uniqueId } from '../uniqueId';

const RESEND_MS = 30_000;
const PROGRESS = 'report delivery';
const t = useReportText.now;

export type Delivery = { outcome: 'sent' | 'queued' } | { outcome: 'refused'; code: string };

const inFlight = new Set<string>();

function showAsSent(report: Report): void {
  queryClient.setQueriesData<InfiniteData<Page<Report>>>(
    { ...keyOf(listReports), predicate: ({ queryKey }) => queryKey.at(-1) === report.userId },
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page, index) => ({
          ...page,
          items: [...(index === 0 ? [report] : []), ...page.items.filter(({ id }) => id !== report.id)],
        })),
      },
  );
  void queryClient.invalidateQueries(keyOf(listReports));
}

async function deliver({ requestId, report }: QueuedReport): Promise<Delivery> {
  if (!onlineManager.isOnline() || inFlight.has(requestId)) return { outcome: 'queued' };
  inFlight.add(requestId);
  try {
    showAsSent(await callApi(submitReport, { body: { ...report, requestId } }));
    dropFromQueue(requestId);
    showToast(t('sent'), { subject: PROGRESS });
    return { outcome: 'sent' };
  } catch (error) {
    const refusal = refusalOf(error);
    // After a 401 it waits for the same user to sign in again.
    return refusal && refusal.status !== 401
      ? { outcome: 'refused', code: refusal.code }
      : { outcome: 'queued' };
  } finally {
    inFlight.delete(requestId);
  }
}

function nextToSend(): QueuedReport | undefined {
  const signedInId = useSession.getState().session?.user.id;
  return useReportQueue.getState().queue.find(({ userId, refusal }) => userId === signedInId && !refusal);
}

async function sendQueue(): Promise<void> {
  for (let queued = nextToSend(); queued; queued = nextToSend()) {
    const delivery = await deliver(queued);
    if (delivery.outcome === 'queued') return;
    if (delivery.outcome === 'refused') {
      setRefusal(queued.requestId, delivery.code);
      showToast(t('refusedToast', { name: queued.propertyName }), {
        action: { label: t('view'), onPress: () => router.navigate('/reports') },
      });
    }
  }
}

/** The report is on disk before it is sent, so neither a lost connection nor a closed app can lose it. */
export async function sendOrQueue(draft: {
  userId: string;
  propertyName: string;
  report: NewReport;
}): Promise<Delivery> {
  const queued = { ...draft, requestId: uniqueId() };
  await editQueue((queue) => [...queue, queued]);
  const delivery = await deliver(queued);
  // The form is still open, and shows the reason beside what was typed.
  if (delivery.outcome === 'refused') dropFromQueue(queued.requestId);
  if (delivery.outcome === 'queued') {
    if (onlineManager.isOnline()) offerRetry(t('queuedAfterFailure'), sendQueue, PROGRESS);
    else showToast(t('queuedOffline'), { subject: PROGRESS });
  }
  return delivery;
}

export function resendRefused(requestId: string): void {
  setRefusal(requestId, undefined);
  void sendQueue();
}

export function keepSendingReports(): () => void {
  const send = () => void sendQueue();
  const timer = setInterval(send, RESEND_MS);
  const stops = [onlineManager.subscribe(send), useSession.subscribe(send), () => clearInterval(timer)];
  send();
  return () => stops.forEach((stop) => stop());
}
