import type { ComponentProps } from 'react';

export function Field({ label, ...input }: { label: string } & ComponentProps<'input'>) {
  return (
    <label>
      {label}
      <input {...input} />
    </label>
  );
}

interface ChoiceProps<Value> {
  label: string;
  /** `undefined` among them stands for "all". */
  options: readonly Value[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function Choice<Value extends string | undefined>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <label>
      {label}
      <select value={value ?? 'all'} onChange={({ target }) => onChange(options[target.selectedIndex]!)}>
        {options.map((option) => (
          <option key={option ?? 'all'}>{option ?? 'all'}</option>
        ))}
      </select>
    </label>
  );
}

/** Unlike a form action, it keeps what was typed when the server refuses it. */
export function Form({ onSend, ...form }: { onSend(fields: FormData): void } & ComponentProps<'form'>) {
  return (
    <form
      className="row fields"
      onSubmit={(event) => {
        event.preventDefault();
        onSend(new FormData(event.currentTarget));
      }}
      {...form}
    />
  );
}
