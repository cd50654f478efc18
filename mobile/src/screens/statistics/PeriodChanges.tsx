import { monthOf } from '@apt/contract/dates';
import { changePct } from '@apt/contract/ratios';
import { View } from 'react-native';
import type { DateRange } from '@/components/charts';
import { Change, Text } from '@/components/ui';
import { useFormat } from '@/i18n/format';
import type { NamedStats } from './metricChart';

/** Each region's price change over the period in view, without the months that are still being reported. */
export function PeriodChanges({ regions, period }: { regions: NamedStats[]; period: DateRange }) {
  const format = useFormat();
  return (
    <View className="rounded-card bg-muted px-3.5 py-1">
      {regions.map(({ name, items }, index) => {
        const final = items.filter(
          ({ month, priceIndex, state }) =>
            month >= monthOf(period.from) &&
            month <= monthOf(period.to) &&
            priceIndex !== null &&
            state !== 'provisional',
        );
        const [first, last] = final.length > 1 ? [final[0], final.at(-1)] : [];
        return (
          <View key={index} className="flex-row flex-wrap items-center justify-between gap-x-3 py-2">
            <View className="shrink">
              <Text variant="label" weight="strong">
                {name}
              </Text>
              {first && (
                <Text variant="caption" color="secondary">
                  {format.month(first.month)} – {format.month(last?.month)}
                </Text>
              )}
            </View>
            <Change
              variant="section"
              weight="heavy"
              percent={changePct(first?.priceIndex ?? null, last?.priceIndex ?? null)}
            />
          </View>
        );
      })}
    </View>
  );
}
