import type { Report } from '@apt/contract/api/reports';
import { koreanDate } from '@apt/contract/dates';
import { useMemo } from 'react';
import { View } from 'react-native';
import { SignedInOnly } from '@/components/account/SignedInOnly';
import { Notice, Page, PagedList, Pill, Text } from '@/components/ui';
import { useFormat } from '@/i18n/format';
import { refusalText, useReportText } from '@/i18n/report';
import { itemsOf } from '@/lib/api/queries';
import { useReports } from '@/lib/api/reports';
import { resendRefused } from '@/lib/offline/reportDelivery';
import { dropFromQueue, useReportQueue, type QueuedReport } from '@/store/reportQueue';
import { ReportRow } from './ReportRow';

type Entry = Report | { id: string; queued: QueuedReport };

function UnsentRow({ requestId, propertyName, report, refusal }: QueuedReport) {
  const t = useReportText();
  return (
    <ReportRow propertyName={propertyName} report={report} standing={refusal ? 'refused' : 'queued'}>
      {refusal ? (
        <>
          <Notice tone="red" message={refusalText(refusal)} />
          <View className="flex-row flex-wrap gap-x-2">
            <Pill label={t('sendAgain')} onPress={() => resendRefused(requestId)} />
            <Pill label={t('discard')} onPress={() => dropFromQueue(requestId)} />
          </View>
        </>
      ) : null}
    </ReportRow>
  );
}

function SentRow({ report }: { report: Report }) {
  const date = useFormat().date(koreanDate(new Date(report.createdAt)));
  return (
    <ReportRow propertyName={report.propertyName} report={report} standing={report.status}>
      <Text variant="caption" color="secondary">
        {useReportText()('sentOn', { date })}
      </Text>
    </ReportRow>
  );
}

export function MyReportsScreen() {
  const t = useReportText();
  const sent = useReports();
  const { queue } = useReportQueue();

  const data = useMemo(() => {
    // One whose reply was lost is both on the server and, until it is sent again, in the queue.
    const arrived = new Set(itemsOf(sent.data).map(({ requestId }) => requestId));
    const unsent = queue.filter(({ requestId }) => !arrived.has(requestId)).reverse();
    if (unsent.length === 0) return sent.data;
    const items = unsent.map((queued): Entry => ({ id: queued.requestId, queued }));
    return { pages: [{ items }, ...(sent.data?.pages ?? [])] };
  }, [sent.data, queue]);

  return (
    <Page title={t('mine')} scroll={false}>
      <SignedInOnly reason={t('signInFirst')}>
        <PagedList<Entry>
          query={{ ...sent, data }}
          renderItem={(entry) =>
            'queued' in entry ? <UnsentRow {...entry.queued} /> : <SentRow report={entry} />
          }
          empty={{ icon: 'flag-outline', message: t('none') }}
        />
      </SignedInOnly>
    </Page>
  );
}
