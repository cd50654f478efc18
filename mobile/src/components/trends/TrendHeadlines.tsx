import type { Trend } from '@apt/contract/api/trends';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { DateRange } from '@/components/charts';
import { Change, Text } from '@/components/ui';
import { DASH, useFormat } from '@/i18n/format';
import { useTrendText } from '@/i18n/trends';
import { useFontScale } from '@/theme/useFontScale';
import { headlinesOf } from './headlines';

const NARROWEST = 88;

function Headline({ label, value, note }: { label: string; value: ReactNode; note: string | null }) {
  return (
    <View className="grow gap-0.5" style={{ flexBasis: NARROWEST * useFontScale() }}>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <Text variant="section">{value}</Text>
      <Text variant="caption" color="secondary">
        {note}
      </Text>
    </View>
  );
}

export function TrendHeadlines({ trend, period }: { trend: Trend; period: DateRange }) {
  const t = useTrendText();
  const format = useFormat();
  const { change, pace, turnover } = headlinesOf(trend, period);
  const turnoverNote =
    turnover &&
    t('turnoverNote', { count: Math.round(turnover.yearly), households: format.count(trend.households) });
  return (
    <View className="flex-row flex-wrap gap-2 rounded-card bg-muted px-3.5 py-3">
      <Headline
        label={t(trend.kind === 'monthly' ? 'rentChange' : 'change')}
        value={<Change variant="section" weight="heavy" percent={change?.percent ?? null} />}
        note={change && `${format.month(change.from)} –\n${format.month(change.to)}`}
      />
      <Headline
        label={t('pace')}
        value={pace ? `${Math.round(pace.percent)}%` : DASH}
        note={pace && t('paceNote', pace)}
      />
      <Headline
        label={t('turnover')}
        value={format.percent(turnover?.percent)}
        note={trend.households ? turnoverNote : t('noHouseholds')}
      />
    </View>
  );
}
