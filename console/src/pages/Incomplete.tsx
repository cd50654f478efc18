import { downloadIncomplete, listIncomplete, type GapFilter } from '@apt/contract/api/console';
import { PROPERTY_TYPES } from '@apt/contract/vocabulary';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { call } from '../api';
import { amount, DASH } from '../parts/cells';
import { Choice, Field, Form } from '../parts/forms';
import { Failure } from '../parts/Notice';
import { ListTable } from '../parts/Table';

async function saveCsv(query: GapFilter): Promise<void> {
  // Read as text, the file would lose the mark by which Excel knows it for UTF-8.
  const file: unknown = await call(downloadIncomplete, { query }, { responseType: 'blob' });
  const href = URL.createObjectURL(file as Blob);
  Object.assign(document.createElement('a'), { href, download: 'incomplete-properties.csv' }).click();
  URL.revokeObjectURL(href);
}

export function Incomplete() {
  const [filter, setFilter] = useState<GapFilter>({});
  const download = useMutation({ mutationFn: saveCsv });
  return (
    <>
      <p className="hint">
        A property with no coordinates has no pin on the map. Download the list, fill in households, lat and
        lng where you know them, and <a href="#imports">upload it again</a>.
      </p>
      <Form onSend={() => download.mutate(filter)}>
        <Choice
          label="Lacking"
          options={[undefined, 'coordinates', 'households']}
          value={filter.lacking}
          onChange={(lacking) => setFilter({ ...filter, lacking })}
        />
        <Choice
          label="Type"
          options={[undefined, ...PROPERTY_TYPES]}
          value={filter.type}
          onChange={(type) => setFilter({ ...filter, type })}
        />
        <Field
          label="Address contains"
          type="search"
          onChange={({ target }) => setFilter({ ...filter, address: target.value })}
        />
        <button type="submit" disabled={download.isPending}>
          Download CSV
        </button>
      </Form>
      <Failure error={download.error} />
      <ListTable
        label="Properties"
        endpoint={listIncomplete}
        request={{ query: filter }}
        empty="Nothing is missing."
        columns={{
          Name: ({ name }) => name,
          Address: ({ address }) => address,
          Type: ({ type }) => type,
          Households: ({ households }) => amount(households),
          Coordinates: ({ lat, lng }) => (lat === null ? DASH : `${lat.toFixed(5)}, ${lng?.toFixed(5)}`),
        }}
      />
    </>
  );
}
