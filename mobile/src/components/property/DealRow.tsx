import type { Transaction } from '@apt/contract/api/properties';
import { View } from 'react-native';
import { Icon, Tag, Tap, Text, type Tone } from '@/components/ui';
import { useFormat } from '@/i18n/format';
import { usePropertyText } from '@/i18n/property';
import { floorText, joinFacts, perAreaText, priceText } from './wording';

const MARKS = [
  ['recordHigh', 'red'],
  ['cancelled', 'neutral'],
  ['direct', 'blue'],
  ['renewal', 'green'],
  ['share', 'neutral'],
] as const satisfies [keyof Transaction, Tone][];

interface DealRowProps {
  deal: Transaction;
  /** Adds the price of one m², for land and whole buildings. */
  byArea?: boolean;
  onReport?(deal: Transaction): void;
}

export function DealRow({ deal, byArea, onReport }: DealRowProps) {
  const t = usePropertyText();
  const format = useFormat();
  const date = format.date(deal.dealDate);
  const price = priceText(deal, format);
  return (
    <View className="min-h-14 flex-row items-center">
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3 py-2">
        <View>
          <Text variant="label" weight="strong">
            {date}
          </Text>
          <Text variant="caption" color="secondary">
            {joinFacts(
              format.area(deal.areaM2),
              floorText(deal.floor),
              byArea && perAreaText(deal.price / deal.areaM2, format),
            )}
          </Text>
        </View>
        <View className="shrink grow flex-row flex-wrap items-center justify-end gap-1.5">
          {MARKS.map(([mark, tone]) => deal[mark] && <Tag key={mark} label={t(mark)} tone={tone} />)}
          <Text
            weight={deal.cancelled ? 'regular' : 'heavy'}
            color={deal.cancelled ? 'secondary' : 'body'}
            style={deal.cancelled && { textDecorationLine: 'line-through' }}
          >
            {price}
          </Text>
        </View>
      </View>
      {onReport && (
        <Tap
          label={t('reportDeal', { date, price })}
          onPress={() => onReport(deal)}
          className="-mr-3 h-11 w-11 items-center justify-center"
        >
          <Icon name="flag-outline" size={15} color="secondary" />
        </Tap>
      )}
    </View>
  );
}
