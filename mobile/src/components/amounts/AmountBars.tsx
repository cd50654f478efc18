import { View } from 'react-native';
import { FactRow } from '@/components/ui';
import { useFormat } from '@/i18n/format';

interface Bar {
  label: string;
  amount: number | null;
  /** The amount that the others are there to judge. */
  main?: boolean;
}

/** Amounts on one scale that starts at zero. */
export function AmountBars({ bars }: { bars: Bar[] }) {
  const format = useFormat();
  const largest = Math.max(...bars.map(({ amount }) => amount ?? 0));
  return (
    <View className="gap-1.5">
      {bars.map(({ label, amount, main }) => (
        <View key={label}>
          <FactRow label={label} value={format.money(amount)} />
          <View className="h-2 rounded-full bg-muted">
            {amount ? (
              <View
                className={`h-2 rounded-full ${main ? 'bg-accent' : 'bg-faint'}`}
                style={{ width: `${(amount / largest) * 100}%` }}
              />
            ) : null}
          </View>
        </View>
      ))}
    </View>
  );
}
