import type { RegionStat } from '@apt/contract/api/statistics';
import { addMonths } from '@apt/contract/dates';
import { changePct } from '@apt/contract/ratios';
import type { DealKind } from '@apt/contract/vocabulary';
import { Change, Figure, FigureGrid, Section } from '@/components/ui';
import { useCommonText } from '@/i18n/common';
import { useFormat } from '@/i18n/format';
import { useStatisticsText } from '@/i18n/statistics';
import { figureName, figureText } from './metrics';

const SHOWN = ['avgPrice', 'leaseRatio', 'dealVolume'] as const;

export function LatestMonth({ months, kind }: { months: RegionStat[]; kind: DealKind }) {
  const t = useStatisticsText();
  const common = useCommonText();
  const format = useFormat();
  const latest = months.findLast(({ state }) => state === 'complete');
  if (!latest) return null;
  const before = months.find(
    ({ month, state }) => month === addMonths(latest.month, -12) && state === 'complete',
  );
  return (
    <Section
      title={t('latest', { month: format.month(latest.month), kind: common(kind) })}
      hint={t('latestHint')}
    >
      <FigureGrid>
        <Figure
          label={t('yearChange')}
          value={
            <Change
              variant="section"
              weight="heavy"
              percent={changePct(before?.priceIndex ?? null, latest.priceIndex)}
            />
          }
        />
        {SHOWN.map((metric) => {
          const write = (value: number | null) => figureText(metric, value, format);
          return (
            <Figure
              key={metric}
              label={t(figureName(metric, kind))}
              value={write(latest[metric])}
              note={before && t('yearBefore', { value: write(before[metric]) })}
            />
          );
        })}
      </FigureGrid>
    </Section>
  );
}
