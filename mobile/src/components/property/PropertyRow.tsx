import type { Headline, PropertySummary } from '@apt/contract/api/properties';
import { addMonths } from '@apt/contract/dates';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Tap, Text } from '@/components/ui';
import { useCommonText } from '@/i18n/common';
import { useFormat } from '@/i18n/format';
import { usePropertyText } from '@/i18n/property';
import { openProperty } from './openProperty';
import { buildingFacts, joinFacts, priceText } from './wording';

interface PropertyRowProps {
  property: PropertySummary;
  /** In place of opening Property Detail. */
  onPress?(): void;
  /** One more fact, such as the distance. */
  note?: string;
  /** A control beside the row. */
  aside?: ReactNode;
}

const isOld = ({ dealDate, asOf }: Headline): boolean => dealDate < addMonths(asOf, -11);

export function PropertyRow({ property, onPress, note, aside }: PropertyRowProps) {
  const t = usePropertyText();
  const common = useCommonText();
  const format = useFormat();
  const { id, name, address, type, headline } = property;
  const price = headline ? priceText(headline, format) : t('noDeals');
  const deal =
    headline &&
    joinFacts(
      common(headline.kind),
      headline.size > 0 && format.area(headline.size),
      format.month(headline.dealDate),
    );

  return (
    <View className="flex-row items-center gap-3">
      <Tap
        label={[name, address, price, deal, note].filter(Boolean).join(', ')}
        onPress={onPress ?? (() => openProperty(id, headline))}
        className="flex-1 gap-0.5 py-3"
      >
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text weight="strong" className="shrink">
            {name}
          </Text>
          <Text
            variant={headline ? 'section' : 'label'}
            color={headline && !isOld(headline) ? 'body' : 'secondary'}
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
            {note}
          </Text>
        </View>
      </Tap>
      {aside}
    </View>
  );
}
