import { joinProperties } from '@apt/contract/api/console';
import { useState } from 'react';
import { useChange } from '../api';
import { Form } from '../parts/forms';
import { Failure, Notice } from '../parts/Notice';
import { PropertyPicker } from '../parts/PropertyPicker';

export function Merge() {
  const [keptId, setKeptId] = useState<string | null>(null);
  const [removedId, setRemovedId] = useState<string | null>(null);
  const merge = useChange(joinProperties);

  function send() {
    if (keptId && removedId && confirm('Merge these two properties? This cannot be undone.'))
      merge.mutate({ body: { keptId, removedId } }, { onSuccess: () => setRemovedId(null) });
  }

  return (
    <>
      <p className="hint">
        The duplicate’s deals, watches, alerts and reports move to the property that is kept. Later imports
        treat the two as one.
      </p>
      <PropertyPicker label="Property to keep" id={keptId} onChange={setKeptId} />
      <PropertyPicker label="Duplicate" id={removedId} onChange={setRemovedId} />
      <Form onSend={send}>
        <button type="submit" disabled={!keptId || !removedId || merge.isPending}>
          Merge
        </button>
      </Form>
      <Failure error={merge.error} />
      {merge.data && (
        <Notice tone="good">
          {merge.data.removed.name} was merged into {merge.data.kept.name}.
        </Notice>
      )}
    </>
  );
}
