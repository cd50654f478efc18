import type { EvidenceDeal } from '@apt/contract/api/market';
import { View } from 'react-native';
import { floorText, joinFacts, priceText } from '@/components/property/wording';
import { Tag, Text } from '@/components/ui';
import { useFormat } from '@/i18n/format';
import { useMarketText } from '@/i18n/market';

export function EvidenceRow({ deal, size }: { deal: EvidenceDeal; size: number }) {
  const t = useMarketText();
  const format = useFormat();
  const cells = [
    {
      label: 'asDealt',
      value: priceText({ price: deal.price, size }, format),
      color: 'secondary',
      box: 'min-w-[30%] grow',
    },
    {
      label: 'adjusted',
      value: priceText({ price: deal.adjustedPrice, size }, format),
      color: 'body',
      box: 'min-w-[34%] grow',
    },
    {
      label: 'weight',
      value: format.percent(deal.weightPct),
      color: 'accentText',
      box: 'min-w-[18%] items-end',
    },
  ] as const;
  return (
    <View role="listitem" className="gap-1.5 border-b border-hairline py-3">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="label" className="shrink">
          {joinFacts(format.date(deal.dealDate), format.area(deal.areaM2), floorText(deal.floor))}
        </Text>
        {deal.size !== size && <Tag label={t('otherSize')} />}
      </View>
      <View className="flex-row flex-wrap gap-x-3">
        {cells.map(({ label, value, color, box }) => (
          <View key={label} className={box}>
            <Text variant="caption" color="secondary">
              {t(label)}
            </Text>
            <Text weight="strong" color={color}>
              {value}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
