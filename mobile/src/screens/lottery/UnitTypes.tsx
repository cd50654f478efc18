import type { PricedUnitType } from '@apt/contract/api/lottery';
import { View } from 'react-native';
import { joinFacts } from '@/components/property/wording';
import { Section, Text } from '@/components/ui';
import { useFormat } from '@/i18n/format';
import { useLotteryText } from '@/i18n/lottery';
import { GapTag } from './tags';
import { unitsText } from './wording';

const LINE = 'flex-row flex-wrap items-center justify-between gap-x-3';

export function UnitTypes({ unitTypes }: { unitTypes: PricedUnitType[] }) {
  const t = useLotteryText();
  const format = useFormat();
  return (
    <Section title={t('unitTypes')}>
      <View>
        {unitTypes.map(({ unitType, areaM2, units, supplyPrice, marketEstimate, gapPct }) => (
          <View key={unitType} className="gap-1 border-t border-hairline py-3">
            <View className={LINE}>
              <Text className="shrink">
                {joinFacts(
                  `${format.area(areaM2)} ${unitType.replace(/^[\d.]+/, '')}`.trim(),
                  unitsText(units, format),
                )}
              </Text>
              <Text weight="strong">{format.money(supplyPrice)}</Text>
            </View>
            {supplyPrice !== null && (
              <View className={LINE}>
                <Text variant="caption" color="secondary" className="shrink">
                  {t('marketAt', { price: format.money(marketEstimate) })}
                </Text>
                <GapTag gapPct={gapPct} />
              </View>
            )}
          </View>
        ))}
      </View>
    </Section>
  );
}
