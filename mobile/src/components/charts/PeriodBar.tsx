import { memo } from 'react';
import { View } from 'react-native';
import { Icon, Tap, Text } from '@/components/ui';
import { useChartText } from '@/i18n/charts';
import type { Period } from './types';

const PERIODS: Period[] = [1, 3, 5, 10, 'all'];

interface PeriodBarProps {
  period: Period | null;
  onChoose(period: Period): void;
  onShowTable(): void;
}

export const PeriodBar = memo(function PeriodBar({ period, onChoose, onShowTable }: PeriodBarProps) {
  const t = useChartText();
  return (
    <View className="flex-row items-center">
      <View role="radiogroup" aria-label={t('period')} className="flex-1 flex-row flex-wrap">
        {PERIODS.map((option) => {
          const label = option === 'all' ? t('all') : t('years', { years: option });
          const chosen = option === period;
          return (
            <Tap
              key={option}
              role="radio"
              label={label}
              aria-checked={chosen}
              onPress={() => onChoose(option)}
              className="min-h-11 min-w-11 grow justify-center"
            >
              <View
                className={`min-h-8 items-center justify-center rounded-full px-2 ${chosen ? 'bg-accent-tint' : 'bg-transparent'}`}
              >
                <Text variant="label" weight="strong" color={chosen ? 'accentText' : 'secondary'}>
                  {label}
                </Text>
              </View>
            </Tap>
          );
        })}
      </View>
      <Tap label={t('table')} onPress={onShowTable} className="h-11 w-11 items-end justify-center">
        <View className="h-8 w-8 items-center justify-center rounded-full bg-muted">
          <Icon name="list-outline" size={18} />
        </View>
      </Tap>
    </View>
  );
});
