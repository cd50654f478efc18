import { useState } from 'react';
import { View } from 'react-native';
import type { ChoiceProps } from './choice';
import { Pill } from './Pill';
import { PillChoice } from './PillChoice';
import { Sheet } from './Sheet';

/** One of several, in the room of one pill: it names the choice and opens the rest in a sheet. */
export function SheetChoice<Value>({ onChange, ...choice }: ChoiceProps<Value>) {
  const [open, setOpen] = useState(false);
  const chosen = choice.options.find(({ value }) => value === choice.value)?.label ?? choice.label;

  function choose(value: Value): void {
    setOpen(false);
    onChange(value);
  }

  return (
    <View className="max-w-full flex-row">
      <Pill opens label={chosen} aria-label={`${choice.label}: ${chosen}`} onPress={() => setOpen(true)} />
      <Sheet open={open} title={choice.label} onClose={() => setOpen(false)}>
        <PillChoice wrap onChange={choose} {...choice} />
      </Sheet>
    </View>
  );
}
