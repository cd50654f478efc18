import type { DealFields } from '@apt/contract/api/console';
import { DEAL_KINDS } from '@apt/contract/vocabulary';
import { useState, type PropsWithChildren } from 'react';
import { Choice, Field, Form } from './forms';

interface DealFormProps {
  /** The deal being corrected. */
  deal?: DealFields;
  onSend(deal: DealFields): void;
}

/** Its children are its buttons. */
export function DealForm({ deal, onSend, children }: PropsWithChildren<DealFormProps>) {
  const [kind, setKind] = useState(deal?.kind ?? 'sale');

  function send(fields: FormData) {
    const numberIn = (name: keyof DealFields) => (fields.get(name) ? Number(fields.get(name)) : null);
    onSend({
      kind,
      dealDate: String(fields.get('dealDate')),
      areaM2: numberIn('areaM2')!,
      floor: numberIn('floor'),
      price: numberIn('price')!,
      monthlyRent: numberIn('monthlyRent'),
      cancelled: fields.has('cancelled'),
    });
  }

  return (
    <Form onSend={send}>
      <Choice label="Kind" options={DEAL_KINDS} value={kind} onChange={setKind} />
      <Field
        label="Contract date"
        name="dealDate"
        type="date"
        required
        autoFocus={Boolean(deal)}
        defaultValue={deal?.dealDate}
      />
      <Field label="Area (m²)" name="areaM2" type="number" step="any" required defaultValue={deal?.areaM2} />
      <Field label="Floor" name="floor" type="number" defaultValue={deal?.floor ?? ''} />
      <Field
        label={`${kind === 'sale' ? 'Price' : 'Deposit'} (₩10,000)`}
        name="price"
        type="number"
        required
        defaultValue={deal?.price}
      />
      {kind === 'monthly' && (
        <Field
          label="Rent (₩10,000)"
          name="monthlyRent"
          type="number"
          required
          defaultValue={deal?.monthlyRent ?? ''}
        />
      )}
      {deal && <Field label="Cancelled" name="cancelled" type="checkbox" defaultChecked={deal.cancelled} />}
      {children}
    </Form>
  );
}
