import type { SizeDetail } from '@apt/contract/api/properties';
import { marketPricePerArea, saleMinusLease } from '@/components/property/sizes';
import { priceText } from '@/components/property/wording';
import { Change, Figure, FigureGrid } from '@/components/ui';
import { useDetailText } from '@/i18n/detail';
import { useFormat } from '@/i18n/format';

export function AnnouncedFigure({
  figures: { size, announcedPrice, announcedYear },
}: {
  figures: SizeDetail;
}) {
  const t = useDetailText();
  return (
    <Figure
      label={t('announced')}
      value={priceText({ price: announcedPrice, size }, useFormat())}
      note={announcedYear ? t('announcedIn', { year: announcedYear }) : t('notLoaded')}
    />
  );
}

export function KeyFigures({ figures, withLease }: { figures: SizeDetail; withLease: boolean }) {
  const t = useDetailText();
  const format = useFormat();
  const hasRatio = figures.leaseRatio !== null;
  const change = (percent: number | null) => <Change variant="section" weight="heavy" percent={percent} />;
  return (
    <FigureGrid>
      <Figure
        label={t('fromPeak')}
        value={change(figures.fromPeakPct)}
        note={t(figures.latest.sale?.offMarket ? 'byMarket' : 'byLatest')}
      />
      <Figure label={t('yearChange')} value={change(figures.yearChangePct)} note={t('byMarket')} />
      {withLease && (
        <>
          <Figure
            label={t('leaseRatio')}
            value={format.percent(figures.leaseRatio)}
            note={hasRatio ? t('leaseAt', { price: format.money(figures.leasePrice) }) : t('tooFewDeals')}
          />
          <Figure
            label={t('gap')}
            value={format.money(saleMinusLease(figures))}
            note={t(hasRatio ? 'byMarket' : 'tooFewDeals')}
          />
        </>
      )}
      <AnnouncedFigure figures={figures} />
      {figures.size > 0 && (
        <Figure
          label={t('perArea')}
          value={format.money(marketPricePerArea(figures))}
          note={t('byExclusiveArea')}
        />
      )}
    </FigureGrid>
  );
}
