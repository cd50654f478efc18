import type { SizeDetail } from '@apt/contract/api/properties';
import type { DealKind } from '@apt/contract/vocabulary';
import { useState } from 'react';
import { View } from 'react-native';
import { MarketPriceSheet } from '@/components/market/MarketPriceSheet';
import { dealFacts, marketRangeText, priceText } from '@/components/property/wording';
import { Icon, Tag, Tap, Text } from '@/components/ui';
import { useCommonText } from '@/i18n/common';
import { useDetailText } from '@/i18n/detail';
import { useFormat } from '@/i18n/format';
import { usePropertyText } from '@/i18n/property';

const ESTIMATE_CARD = 'max-w-full grow justify-center rounded-card bg-muted px-3 py-2';

function Estimate({
  label,
  value,
  note,
  opens,
}: {
  label: string;
  value: string;
  note: string;
  opens?: boolean;
}) {
  return (
    <>
      <View className="flex-row items-center justify-between gap-1">
        <Text variant="caption" color="secondary">
          {label}
        </Text>
        {opens && <Icon name="chevron-forward" size={14} color="secondary" />}
      </View>
      <Text variant="section">{value}</Text>
      <Text variant="caption" color="secondary">
        {note}
      </Text>
    </>
  );
}

interface PriceHeadlineProps {
  propertyId: string;
  figures: SizeDetail;
  kind: DealKind;
}

/** The latest deal, and beside it what the size is worth now. */
export function PriceHeadline({ propertyId, figures, kind }: PriceHeadlineProps) {
  const t = useDetailText();
  const marks = usePropertyText();
  const common = useCommonText();
  const format = useFormat();
  const [explaining, setExplaining] = useState(false);
  const { size, leasePrice } = figures;
  const deal = figures.latest[kind];
  const named = { kind: common(kind) };
  const marketPrice = priceText({ price: figures.marketPrice, size }, format);

  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-2">
      <View className="max-w-full grow-[8]">
        <View className="flex-row flex-wrap items-center gap-1.5">
          <Text variant="label" color="secondary">
            {t('latestOf', named)}
          </Text>
          {deal?.offMarket && <Tag tone="blue" label={marks(kind === 'sale' ? 'direct' : 'renewal')} />}
        </View>
        <Text variant="title">{priceText({ price: null, ...deal, size }, format)}</Text>
        <Text variant="caption" color="secondary">
          {deal ? dealFacts(deal, format) : t('noneOfKind', named)}
        </Text>
      </View>
      {kind === 'sale' && (
        <Tap
          label={t('evidence', { price: marketPrice })}
          onPress={() => setExplaining(true)}
          className={ESTIMATE_CARD}
        >
          <Estimate
            opens
            label={t('marketPrice')}
            value={marketPrice}
            note={marketRangeText(figures, format) ?? t('tooFewDeals')}
          />
        </Tap>
      )}
      {kind === 'lease' && (
        <View className={ESTIMATE_CARD}>
          <Estimate
            label={t('leasePrice')}
            value={format.money(leasePrice)}
            note={leasePrice ? t('asOf', { month: format.month(figures.asOf) }) : t('tooFewDeals')}
          />
        </View>
      )}
      <MarketPriceSheet
        propertyId={propertyId}
        size={size}
        open={explaining}
        onClose={() => setExplaining(false)}
      />
    </View>
  );
}
