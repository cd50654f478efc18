import { useState } from 'react';
import type { ChoiceProps } from './choice';
import { Pill } from './Pill';
import { PillChoice } from './PillChoice';
import { Sheet } from './Sheet';

/** One of several, where there is room for only the chosen one. The first option is the usual one. */
export function PillMenu<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const [open, setOpen] = useState(false);
  const chosen = options.findIndex((option) => option.value === value);
  function choose(next: Value) {
    setOpen(false);
    onChange(next);
  }
  return (
    <>
      <Pill
        opens
        label={options[chosen]?.label ?? label}
        selected={chosen !== 0}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={label} onClose={() => setOpen(false)}>
        <PillChoice wrap label={label} options={options} value={value} onChange={choose} />
      </Sheet>
    </>
  );
}
