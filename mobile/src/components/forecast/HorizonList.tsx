import { addMonths } from '@apt/contract/dates';
import { changePct } from '@apt/contract/ratios';
import { View } from 'react-native';
import { Change, Text } from '@/components/ui';
import { useForecastText } from '@/i18n/forecast';
import { useFormat } from '@/i18n/format';
import type { ForecastPath } from './ForecastChart';

const LINE = 'flex-row flex-wrap items-baseline justify-between gap-x-2';

export function HorizonList({ asOf, marketPrice, horizons }: ForecastPath) {
  const t = useForecastText();
  const format = useFormat();
  return (
    <View role="list" aria-label={t('title')}>
      {horizons.map(({ years, price, low, high, pastErrorPct }) => (
        <View key={years} role="listitem" className="gap-0.5 border-t border-hairline py-3">
          <View className={LINE}>
            <Text weight="strong">
              {t('inYears', { count: years })}{' '}
              <Text variant="caption" color="secondary">
                {format.month(addMonths(asOf, 12 * years))}
              </Text>
            </Text>
            <View className={`shrink ${LINE}`}>
              <Text variant="section">{format.money(price, 'short')}</Text>
              <Change percent={changePct(marketPrice, price)} />
            </View>
          </View>
          <View className={LINE}>
            <Text variant="caption" color="secondary">
              {t('range', { low: format.money(low, 'short'), high: format.money(high, 'short') })}
            </Text>
            {pastErrorPct !== null && (
              <Text variant="caption" color="secondary">
                {t('pastError', { error: format.percent(pastErrorPct) })}
              </Text>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}
