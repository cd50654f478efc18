import { View } from 'react-native';
import type { ChoiceProps } from './choice';
import { Pill, PillRow } from './Pill';

/** One of several. The pills scroll sideways unless they `wrap`. */
export function PillChoice<Value>({
  label,
  options,
  value,
  onChange,
  wrap,
}: ChoiceProps<Value> & { wrap?: boolean }) {
  const group = (
    <View role="radiogroup" aria-label={label} className={`flex-row gap-x-2 ${wrap ? 'flex-wrap' : ''}`}>
      {options.map((option) => (
        <Pill
          key={option.label}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  return wrap ? group : <PillRow>{group}</PillRow>;
}
