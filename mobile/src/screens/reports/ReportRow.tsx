import type { NewReport, ReportStatus } from '@apt/contract/api/reports';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { joinFacts } from '@/components/property/wording';
import { Tag, Text, type Tone } from '@/components/ui';
import { useCommonText } from '@/i18n/common';
import { useFormat } from '@/i18n/format';
import { useReportText } from '@/i18n/report';

type Standing = ReportStatus | 'queued' | 'refused';

const TONES: Record<Standing, Tone> = {
  queued: 'neutral',
  refused: 'red',
  submitted: 'blue',
  reviewing: 'accent',
  fixed: 'green',
  rejected: 'neutral',
};

interface ReportRowProps {
  propertyName: string;
  report: Omit<NewReport, 'requestId'>;
  standing: Standing;
}

export function ReportRow({ propertyName, report, standing, children }: PropsWithChildren<ReportRowProps>) {
  const t = useReportText();
  const common = useCommonText();
  const format = useFormat();
  const { problem, kind, dealDate, areaM2, claimedPrice, note } = report;
  return (
    <View className="gap-1 py-3.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text weight="strong" className="shrink">
          {propertyName}
        </Text>
        <Tag tone={TONES[standing]} label={t(standing)} />
      </View>
      <Text variant="section">{format.money(claimedPrice)}</Text>
      <Text variant="label" color="secondary">
        {joinFacts(
          problem && t(problem),
          kind && common(kind),
          areaM2 ? format.area(areaM2) : null,
          dealDate && format.date(dealDate),
        )}
      </Text>
      {note ? <Text variant="label">{note}</Text> : null}
      {children}
    </View>
  );
}
