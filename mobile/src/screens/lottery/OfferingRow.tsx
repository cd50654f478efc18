import type { LotteryOffering } from '@apt/contract/api/lottery';
import { router } from 'expo-router';
import { View } from 'react-native';
import { joinFacts } from '@/components/property/wording';
import { Tap, Text } from '@/components/ui';
import { useFormat } from '@/i18n/format';
import { useLotteryText } from '@/i18n/lottery';
import { GapTag, StatusLine } from './tags';
import { gapText, unitsText } from './wording';

export function OfferingRow({ offering }: { offering: LotteryOffering }) {
  const t = useLotteryText();
  const format = useFormat();
  const { id, name, status, forSale, size, supplyPrice, gapPct } = offering;
  const price = supplyPrice !== null && format.money(supplyPrice);
  return (
    <Tap
      label={joinFacts(name, t(status), price, gapPct !== null && gapText(gapPct, format))}
      onPress={() => router.push({ pathname: '/lottery/[id]', params: { id } })}
      className="gap-2 py-4"
    >
      <StatusLine offering={offering} />
      <View>
        <Text weight="strong">{name}</Text>
        <Text variant="label" color="secondary">
          {joinFacts(
            offering.regionName ?? offering.address,
            unitsText(offering.totalUnits, format),
            forSale && !price && t('noPrice'),
          )}
        </Text>
      </View>
      {price ? (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <View className="shrink flex-row flex-wrap items-baseline gap-x-2">
            <Text variant="price">{price}</Text>
            <Text variant="label" color="secondary">
              {format.area(size)}
            </Text>
          </View>
          <GapTag gapPct={gapPct} />
        </View>
      ) : null}
    </Tap>
  );
}
