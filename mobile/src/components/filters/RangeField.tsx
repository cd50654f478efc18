import type { FilterRange } from '@apt/contract/api/properties';
import Slider from '@react-native-community/slider';
import { bisectCenter } from 'd3-array';
import { View } from 'react-native';
import { LabelledInput, Notice, Section } from '@/components/ui';
import { useFilterText } from '@/i18n/filters';
import { useFormat } from '@/i18n/format';
import { useColors } from '@/theme/useColors';
import { readEnd, type TypedRange } from './draft';
import { RANGE_SCALES } from './ranges';
import type { RangeEnd } from './typedValues';

interface RangeProps {
  name: FilterRange;
  typed: TypedRange;
  onChange(typed: TypedRange): void;
}

function EndField({ name, typed, onChange, end }: RangeProps & { end: RangeEnd }) {
  const t = useFilterText();
  const format = useFormat();
  const colors = useColors();
  const { stops, write, describe } = RANGE_SCALES[name];
  const isMin = end === 'min';
  const label = t(end, { name: t(name) });
  const value = readEnd(name, typed, end);
  const isRead = typeof value === 'number';
  const steps = isMin ? [undefined, ...stops] : [...stops, undefined];
  const step = steps.indexOf(isRead ? stops[bisectCenter(stops, value)] : undefined);
  const type = (text: string) => onChange({ ...typed, [end]: text });

  function slide(to: number): void {
    const stop = steps[to];
    if (to !== step) type(stop === undefined ? '' : write(stop, format));
  }

  return (
    <View className="min-w-0 flex-1">
      <LabelledInput
        label={label}
        value={typed[end]}
        onChangeText={type}
        placeholder={t('noLimit')}
        inputMode={name === 'price' || name === 'area' ? 'text' : 'numeric'}
        autoCorrect={false}
        maxLength={20}
        hint={isRead && write(value, format) !== typed[end] ? describe(value, format) : undefined}
        error={value === null ? t(name === 'price' ? 'unreadablePrice' : 'unreadable') : undefined}
      />
      <Slider
        accessibilityLabel={t('slider', { name: label })}
        aria-valuemin={0}
        aria-valuemax={stops.length}
        aria-valuenow={step}
        aria-valuetext={isRead ? describe(value, format) : t('noLimit')}
        maximumValue={stops.length}
        step={1}
        value={step}
        onValueChange={slide}
        thumbTintColor={colors.accent}
        minimumTrackTintColor={isMin ? colors.hairline : colors.accent}
        maximumTrackTintColor={isMin ? colors.accent : colors.hairline}
        style={{ height: 44 }}
      />
    </View>
  );
}

/** The slider has one thumb, so each end of a range has its own, under a field for an exact value. */
export function RangeField({ hint, ...range }: RangeProps & { hint: string }) {
  const t = useFilterText();
  const { name, typed } = range;
  const isReversed = (readEnd(name, typed, 'min') ?? 0) > (readEnd(name, typed, 'max') ?? Infinity);
  return (
    <Section title={t(name)} hint={hint}>
      <View className="flex-row gap-4">
        <EndField end="min" {...range} />
        <EndField end="max" {...range} />
      </View>
      {isReversed && <Notice tone="red" message={t('reversed')} />}
    </Section>
  );
}
