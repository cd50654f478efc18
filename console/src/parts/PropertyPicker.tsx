import {
  getProperty,
  MIN_QUERY_LENGTH,
  searchProperties,
  type PropertySummary,
} from '@apt/contract/api/properties';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { reading } from '../api';
import { amount, DASH } from './cells';
import { Field, Form } from './forms';
import { Failure } from './Notice';
import { ListTable } from './Table';

function Described({
  property: { id, name, address, type, yearBuilt, households },
}: {
  property: PropertySummary;
}) {
  return (
    <div>
      <strong>{name}</strong>
      <small>
        {address} · {type} · built {yearBuilt ?? DASH} · households {amount(households)} · id {id}
      </small>
    </div>
  );
}

interface PropertyPickerProps {
  label: string;
  id: string | null;
  onChange(id: string | null): void;
}

export function PropertyPicker({ label, id, onChange }: PropertyPickerProps) {
  const [q, setQ] = useState('');
  const chosen = useQuery({ ...reading(getProperty, { params: { id: id ?? '' } }), enabled: id !== null });
  return (
    <section aria-label={label} className="panel stack">
      <h2>{label}</h2>
      <Failure error={chosen.error} />
      {id ? (
        <div className="row">
          {chosen.data && <Described property={chosen.data} />}
          <button type="button" onClick={() => onChange(null)}>
            Change
          </button>
        </div>
      ) : (
        <Form onSend={(fields) => setQ(String(fields.get('q')))}>
          <Field
            label="Name or address"
            name="q"
            type="search"
            size={40}
            defaultValue={q}
            required
            minLength={MIN_QUERY_LENGTH}
          />
          <button type="submit">Search</button>
        </Form>
      )}
      {!id && q && (
        <ListTable
          label="Matches"
          endpoint={searchProperties}
          request={{ query: { q, limit: 8 } }}
          empty="No property matches."
          columns={{
            Property: (property) => <Described property={property} />,
            Action: (property) => (
              <button type="button" onClick={() => onChange(property.id)}>
                Choose
              </button>
            ),
          }}
        />
      )}
    </section>
  );
}
