import { QueryClientProvider } from '@tanstack/react-query';
import { useLayoutEffect, type PropsWithChildren } from 'react';
import { usePush } from '@/hooks/usePush';
import { queryClient } from '@/lib/api/queryClient';
import { guardSession } from '@/lib/api/sessionGuard';
import { watchConnection } from '@/lib/offline/connection';
import { keepAnswers } from '@/lib/offline/keepAnswers';
import { keepSendingReports } from '@/lib/offline/reportDelivery';
import type { PushChannel } from '@/lib/push/PushChannel';
import { useDataset } from '@/store/dataset';
import { useIsRestored } from '@/store/deviceStore';
import { useReportQueue } from '@/store/reportQueue';
import { useSession } from '@/store/session';

/** Mount `DataRoot` only once this is true, or a signed-in user would start as a guest. */
export const useIsDataRestored = (): boolean =>
  [useIsRestored(useSession), useIsRestored(useDataset), useIsRestored(useReportQueue)].every(Boolean);

function PushReceiver({ channel }: { channel: PushChannel }) {
  usePush(channel);
  return null;
}

export function DataRoot({ push, children }: PropsWithChildren<{ push: PushChannel }>) {
  // A layout effect runs before any screen's first query does.
  useLayoutEffect(() => {
    const stops = [
      watchConnection(),
      guardSession(),
      keepAnswers(queryClient.getQueryCache()),
      keepSendingReports(),
    ];
    return () => stops.forEach((stop) => stop());
  }, []);

  return (
    <QueryClientProvider client={queryClient}>
      {children}
      <PushReceiver channel={push} />
    </QueryClientProvider>
  );
}
