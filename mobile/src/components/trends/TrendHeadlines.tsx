import type { Trend } from '@apt/contract/api/trends';
import type { DateRange } from '@/components/charts';
import { Change, Figure, FigureGrid, Text } from '@/components/ui';
import { useFormat } from '@/i18n/format';
import { useTrendText } from '@/i18n/trends';
import { activityIn, changeOver } from './headlines';

interface HeadlineProps {
  trend: Trend;
  period: DateRange;
}

/** Is the price rising? */
export function TrendChange({ trend, period }: HeadlineProps) {
  const t = useTrendText();
  const format = useFormat();
  const change = changeOver(trend, period);
  return (
    <Text variant="caption" color="secondary">
      {change && <Change variant="body" weight="heavy" percent={change.percent} />}
      {change
        ? `  ${t(trend.kind === 'monthly' ? 'rentChange' : 'change', { from: format.month(change.from), to: format.month(change.to) })}`
        : t('noChange')}
    </Text>
  );
}

/** Is anyone buying? */
export function TrendActivity({ trend, period }: HeadlineProps) {
  const t = useTrendText();
  const format = useFormat();
  const activity = activityIn(trend, period);
  if (!activity) return null;
  const { months, count, usual, shareOfUsual, yearly, turnover } = activity;
  const againstUsual = shareOfUsual === null ? '' : t('shareOfUsual', { percent: shareOfUsual });
  return (
    <FigureGrid>
      <Figure
        label={t('recentDeals', { months, to: format.month(activity.to) })}
        value={t('dealCount', { count })}
        note={usual === null ? undefined : t('usual', { usual }) + againstUsual}
      />
      <Figure
        label={t('turnover')}
        value={format.percent(turnover)}
        note={
          turnover === null
            ? t('noHouseholds')
            : t('turnoverNote', { yearly, households: format.count(trend.households) })
        }
      />
    </FigureGrid>
  );
}
