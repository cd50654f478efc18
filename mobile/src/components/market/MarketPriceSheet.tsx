import type { MarketEvidence } from '@apt/contract/api/market';
import { View } from 'react-native';
import { joinFacts, priceText } from '@/components/property/wording';
import { FactRow, Notice, QueryView, Section, Sheet, StateMessage, Text } from '@/components/ui';
import { useFormat } from '@/i18n/format';
import { useMarketText } from '@/i18n/market';
import { useMarketPrice } from '@/lib/api/market';
import { EvidenceRow } from './EvidenceRow';

function Evidence({ estimate }: { estimate: MarketEvidence }) {
  const t = useMarketText();
  const format = useFormat();
  const { size, asOf, marketPrice, marketLow, marketHigh, recentSales, pastError, deals, otherWeightPct } =
    estimate;
  const price = (amount: number) => priceText({ price: amount, size }, format);
  return (
    <>
      <View className="gap-1 rounded-card bg-muted p-4">
        <Text variant="caption" color="secondary">
          {joinFacts(size > 0 && format.area(size), t('asOf', { month: format.month(asOf) }))}
        </Text>
        <Text variant="title">{price(marketPrice)}</Text>
        <Text variant="label" weight="strong">
          {t('range', { low: price(marketLow), high: price(marketHigh) })}
        </Text>
        <Text variant="caption" color="secondary">
          {t('rangeMeaning')}
        </Text>
      </View>
      <Notice
        message={
          pastError
            ? t('pastError', { deals: format.count(pastError.deals), error: pastError.medianPct })
            : t('unmeasured')
        }
      />
      {recentSales === 0 && size > 0 && <Notice message={t('noRecentSales')} />}
      <Section title={t('dealsTitle')} hint={t(size > 0 ? 'dealsHint' : 'dealsHintByArea')}>
        <View role="list">
          {deals.map((deal) => (
            <EvidenceRow key={deal.id} deal={deal} size={size} />
          ))}
        </View>
        {otherWeightPct > 0 && <FactRow label={t('otherDeals')} value={format.percent(otherWeightPct)} />}
      </Section>
      <Text variant="caption" color="secondary">
        {t('method')}
      </Text>
    </>
  );
}

interface MarketPriceSheetProps {
  propertyId: string;
  size?: number;
  open: boolean;
  onClose(): void;
}

export function MarketPriceSheet({ propertyId, size, open, onClose }: MarketPriceSheetProps) {
  const t = useMarketText();
  const query = useMarketPrice(propertyId, size, open);
  return (
    <Sheet open={open} title={t('title')} onClose={onClose}>
      <QueryView query={query}>
        {({ estimate }) =>
          estimate ? (
            <Evidence estimate={estimate} />
          ) : (
            <StateMessage icon="pricetag-outline" message={t('none')} />
          )
        }
      </QueryView>
    </Sheet>
  );
}
