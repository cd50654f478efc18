import type { DealKind } from '@apt/contract/vocabulary';
import { useRouter } from 'expo-router';
import { useCallback } from 'react';
import { whenSignedIn } from '@/store/signInPrompt';

interface ReportSubject {
  propertyId: string;
  /** Fills in the form. */
  deal?: { id: string; kind: DealKind; dealDate: string; areaM2: number; price: number };
}

/** Opens Report Error, after sign-in for a guest. */
export function useReportError(): (subject: ReportSubject) => void {
  const router = useRouter();
  return useCallback(
    ({ propertyId, deal }) => {
      const shown = deal && {
        transactionId: deal.id,
        kind: deal.kind,
        dealDate: deal.dealDate,
        areaM2: deal.areaM2,
        price: deal.price,
      };
      whenSignedIn(() => router.push({ pathname: '/report', params: { propertyId, ...shown } }));
    },
    [router],
  );
}
