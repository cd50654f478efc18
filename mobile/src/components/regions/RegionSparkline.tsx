import { addMonths } from '@apt/contract/dates';
import { changePct } from '@apt/contract/ratios';
import { View } from 'react-native';
import { Sparkline } from '@/components/charts';
import { Change, Text } from '@/components/ui';
import { useFormat } from '@/i18n/format';
import { useRegionText } from '@/i18n/regions';
import { useStats } from '@/lib/api/statistics';

/** A year, and the months after it that are still being reported. */
const MONTHS_READ = 18;

/** A region's apartment sale prices over its latest fully reported year. Nothing, where there are none. */
export function RegionSparkline({ regionCode }: { regionCode: string }) {
  const t = useRegionText();
  const format = useFormat();
  const months = useStats({ regionCode, last: MONTHS_READ }).data?.items ?? [];
  const last = months.findLast(({ priceIndex, state }) => priceIndex !== null && state !== 'provisional');
  const first = last && months.find(({ month }) => month === addMonths(last.month, -12));
  if (!last || !first?.priceIndex) return null;
  const year = months.slice(months.indexOf(first), months.indexOf(last) + 1);
  return (
    <View className="shrink flex-row flex-wrap items-center gap-x-1.5">
      <Sparkline values={year.map(({ priceIndex }) => priceIndex)} width={48} height={22} />
      <Change variant="caption" percent={changePct(first.priceIndex, last.priceIndex)} />
      <Text variant="caption" color="secondary">
        {t('yearTo', { month: format.month(last.month) })}
      </Text>
    </View>
  );
}
