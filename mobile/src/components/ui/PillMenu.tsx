import { useState } from 'react';
import { View } from 'react-native';
import type { ChoiceProps } from './choice';
import { Icon } from './Icon';
import { Pill } from './Pill';
import { Sheet } from './Sheet';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';

function MenuRow({ chosen, ...props }: TapProps & { chosen: boolean }) {
  return (
    <Tap
      role="radio"
      aria-checked={chosen}
      className={`min-h-12 flex-row items-center gap-3 rounded-field px-3 py-2 ${chosen ? 'bg-accent-tint' : 'bg-surface'}`}
      {...props}
    >
      <Text weight={chosen ? 'strong' : 'regular'} className="flex-1">
        {props.label}
      </Text>
      {chosen && <Icon name="checkmark" color="accent" />}
    </Tap>
  );
}

/** One of several, where there is room for only the chosen one. The first option is the usual one. */
export function PillMenu<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const [open, setOpen] = useState(false);
  const chosen = options.findIndex((option) => option.value === value);
  const shown = options[chosen]?.label ?? label;
  function choose(next: Value) {
    setOpen(false);
    onChange(next);
  }
  return (
    <>
      <Pill
        opens
        label={shown}
        aria-label={`${label}: ${shown}`}
        selected={chosen !== 0}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={label} onClose={() => setOpen(false)}>
        <View role="radiogroup" aria-label={label} className="-mx-3">
          {options.map((option, index) => (
            <MenuRow
              key={option.label}
              label={option.label}
              chosen={index === chosen}
              onPress={() => choose(option.value)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
