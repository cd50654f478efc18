import { useState } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import SwitchSelector from 'react-native-switch-selector';
import { useColors } from '@/theme/useColors';
import type { ChoiceProps } from './choice';
import { Tap } from './Tap';
import { Text } from './Text';

/** The selector has no roles and cannot grow with its text, so it draws the thumb under labels of our own. */
export function Toggle<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const colors = useColors();
  const [height, setHeight] = useState(44);
  const chosen = Math.max(
    0,
    options.findIndex((option) => option.value === value),
  );
  return (
    <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || height)}>
      <View aria-hidden {...{ inert: true }} className="pointer-events-none absolute inset-0">
        <SwitchSelector
          options={options.map((_, index) => ({ label: '', value: index }))}
          initial={chosen}
          value={chosen}
          disableValueChangeOnPress
          onPress={() => {}}
          height={height}
          backgroundColor={colors.muted}
          buttonColor={colors.accentTint}
          animationDuration={useReducedMotion() ? 0 : 120}
        />
      </View>
      <View role="radiogroup" aria-label={label} className="flex-row">
        {options.map((option, index) => (
          <Tap
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={index === chosen}
            onPress={() => onChange(option.value)}
            className={`min-h-11 flex-1 justify-center rounded-full border px-0.5 ${index === chosen ? 'border-accent' : 'border-transparent'}`}
          >
            <Text
              variant="label"
              maxFontSizeMultiplier={options.length > 2 ? 1.6 : undefined}
              weight="strong"
              color={index === chosen ? 'accentText' : 'secondary'}
              className="text-center"
            >
              {option.label}
            </Text>
          </Tap>
        ))}
      </View>
    </View>
  );
}
