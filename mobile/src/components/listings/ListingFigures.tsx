import type { ListingTrend } from '@apt/contract/api/listings';
import { Change, Figure, FigureGrid } from '@/components/ui';
import { DASH, useFormat } from '@/i18n/format';
import { useListingText } from '@/i18n/listings';

export function ListingFigures({
  count,
  median,
  premiumPct,
  priceCutPct,
  monthsOfSupply,
  medianDaysOnMarket,
}: NonNullable<ListingTrend['current']>) {
  const t = useListingText();
  const format = useFormat();
  return (
    <FigureGrid>
      <Figure
        label={t('count')}
        value={t('homes', { count })}
        note={medianDaysOnMarket ? t('medianDays', { count: Math.round(medianDaysOnMarket) }) : undefined}
      />
      <Figure
        label={t('premium')}
        value={<Change variant="section" weight="heavy" percent={premiumPct} />}
        note={t('premiumNote', { price: format.money(median, 'short') })}
      />
      <Figure label={t('cutShare')} value={format.percent(priceCutPct)} note={t('cutShareNote')} />
      <Figure
        label={t('supply')}
        value={monthsOfSupply === null ? DASH : t('months', { count: monthsOfSupply })}
        note={t('supplyNote')}
      />
    </FigureGrid>
  );
}
