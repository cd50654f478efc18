import type { PropertySort, PropertySummary } from '@apt/contract/api/properties';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Tap, Text } from '@/components/ui';
import { useCommonText } from '@/i18n/common';
import { useFormat } from '@/i18n/format';
import { usePropertyText } from '@/i18n/property';
import { openProperty } from './openProperty';
import { buildingFacts, isOldDeal, joinFacts, priceText, sortedFigure, wholeDealText } from './wording';

interface PropertyRowProps {
  property: PropertySummary;
  /** In place of opening Property Detail. */
  onPress?(): void;
  /** One more fact, such as the distance. */
  note?: string;
  /** The order of the list, whose figure the row then shows. */
  sort?: PropertySort;
  /** A control beside the row. */
  aside?: ReactNode;
}

export function PropertyRow({ property, onPress, note, sort, aside }: PropertyRowProps) {
  const t = usePropertyText();
  const common = useCommonText();
  const format = useFormat();
  const { id, name, address, type, headline } = property;
  const price = headline ? priceText(headline, format) : t('noDeals');
  const extra = note ?? sortedFigure(headline, sort, format);
  const deal =
    headline &&
    joinFacts(
      common(headline.kind),
      wholeDealText(headline, format) ?? format.area(headline.size),
      format.month(headline.dealDate),
    );

  return (
    <View className="flex-row items-center gap-3">
      <Tap
        label={[name, address, price, deal, extra].filter(Boolean).join(', ')}
        onPress={onPress ?? (() => openProperty(id, headline))}
        className="flex-1 gap-0.5 py-3"
      >
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text weight="strong" className="shrink grow basis-1/2">
            {name}
          </Text>
          <Text
            variant={headline ? 'section' : 'label'}
            color={headline && !isOldDeal(headline, headline.asOf) ? 'body' : 'secondary'}
          >
            {price}
          </Text>
        </View>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="caption" color="secondary" className="shrink">
            {address}
          </Text>
          <Text variant="caption" color="secondary">
            {deal}
          </Text>
        </View>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="caption" color="secondary" className="shrink">
            {joinFacts(common(type), ...buildingFacts(property, format))}
          </Text>
          <Text variant="caption" weight="strong">
            {extra}
          </Text>
        </View>
      </Tap>
      {aside}
    </View>
  );
}
