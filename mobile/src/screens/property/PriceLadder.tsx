import type { SizeDetail } from '@apt/contract/api/properties';
import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { View } from 'react-native';
import { dealFacts, isOldDeal, joinFacts, marketRangeText, priceText } from '@/components/property/wording';
import { Panel, Section, Text } from '@/components/ui';
import { useCommonText } from '@/i18n/common';
import { useDetailText } from '@/i18n/detail';
import { useFormat } from '@/i18n/format';

/** Positions in percent of the track. */
function Track({
  low,
  high,
  at,
  isEstimate,
}: {
  low: number;
  high: number;
  at: number;
  isEstimate: boolean;
}) {
  return (
    <View aria-hidden className="h-3.5 justify-center">
      <View className="h-1 rounded-full bg-hairline" />
      <View
        className="absolute h-2 rounded-full bg-accent/30"
        style={{ left: `${low}%`, width: `${high - low}%` }}
      />
      <View
        className={`absolute -ml-[7px] h-3.5 w-3.5 rounded-full border-2 border-surface ${isEstimate ? 'bg-accent' : 'bg-body'}`}
        style={{ left: `${at}%` }}
      />
    </View>
  );
}

/** The asking price, the latest sale and the record, each on one scale with the market range. */
export function PriceLadder({ figures }: { figures: SizeDetail }) {
  const t = useDetailText();
  const common = useCommonText();
  const format = useFormat();
  const {
    size,
    asOf,
    marketPrice,
    marketLow: low,
    marketHigh: high,
    lowestListing,
    listingCount,
    peak,
  } = figures;
  const { sale } = figures.latest;
  const hasRange = low !== null && high !== null;
  const verdict = (price: number) => hasRange && t(price < low ? 'below' : price > high ? 'above' : 'within');

  const rungs = [
    {
      label: t('marketPrice'),
      price: marketPrice,
      note: hasRange
        ? joinFacts(marketRangeText(figures, format), t('asOf', { month: format.month(asOf) }))
        : t('tooFewDeals'),
    },
    {
      label: t('lowestListing'),
      price: lowestListing,
      note: lowestListing
        ? joinFacts(t('listingCount', { count: listingCount ?? 0 }), verdict(lowestListing))
        : t('noListing'),
    },
    {
      label: t('latestOf', { kind: common('sale') }),
      price: sale?.price ?? null,
      // A sale of years ago was made in another market, so today's range passes no verdict on it.
      note: sale && joinFacts(dealFacts(sale, format), asOf && !isOldDeal(sale, asOf) && verdict(sale.price)),
    },
    { label: t('peak'), price: peak?.price ?? null, note: peak && format.date(peak.dealDate) },
  ];
  const [least = 0, most = 0] = extent([low, high, ...rungs.map(({ price }) => price)], (price) => price);
  const place = scaleLinear([least, most], [6, 94]);

  return (
    <Section title={t('position')} hint={hasRange ? t('positionHint') : undefined}>
      <Panel className="gap-4">
        {rungs.map(({ label, price, note }, index) => (
          <View key={label} className="gap-1">
            <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
              <Text variant="label" weight="strong">
                {label}
              </Text>
              <Text weight="heavy">{priceText({ price, size }, format)}</Text>
            </View>
            {hasRange && price !== null && (
              <Track low={place(low)} high={place(high)} at={place(price)} isEstimate={index === 0} />
            )}
            {note ? (
              <Text variant="caption" color="secondary">
                {note}
              </Text>
            ) : null}
          </View>
        ))}
      </Panel>
    </Section>
  );
}
