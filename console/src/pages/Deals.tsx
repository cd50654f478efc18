import { amendDeal, enterDeal } from '@apt/contract/api/console';
import { listTransactions, type Transaction } from '@apt/contract/api/properties';
import { isoDate } from '@apt/contract/fields';
import { useState } from 'react';
import { useChange } from '../api';
import { amount, DASH, Tag } from '../parts/cells';
import { DealForm } from '../parts/DealForm';
import { Field } from '../parts/forms';
import { Failure, Notice } from '../parts/Notice';
import { PropertyPicker } from '../parts/PropertyPicker';
import { ListTable } from '../parts/Table';

function NewDeal({ propertyId }: { propertyId: string }) {
  const entry = useChange(enterDeal);
  return (
    <section className="panel stack">
      <h2>Add a deal</h2>
      <DealForm onSend={(deal) => entry.mutate({ body: { ...deal, propertyId } })}>
        <button type="submit" disabled={entry.isPending}>
          Add deal
        </button>
      </DealForm>
      <Failure error={entry.error} />
      {entry.data?.added === true && (
        <Notice tone="good">The deal was added, and its watchers alerted.</Notice>
      )}
      {entry.data?.added === false && (
        <Notice tone="neutral">The property already has this deal, so nothing was added.</Notice>
      )}
    </section>
  );
}

function Correction({ deal, onClose }: { deal: Transaction; onClose(): void }) {
  const correction = useChange(amendDeal);
  return (
    <section className="panel stack">
      <h2>Correct deal {deal.id}</h2>
      <DealForm deal={deal} onSend={(body) => correction.mutate({ params: { id: deal.id }, body })}>
        <button type="submit" disabled={correction.isPending}>
          Save correction
        </button>
        <button type="button" onClick={onClose}>
          Close
        </button>
      </DealForm>
      <Failure error={correction.error} />
      {correction.isSuccess && (
        <Notice tone="good">The correction was saved. Later imports will keep it.</Notice>
      )}
    </section>
  );
}

function PropertyDeals({ propertyId, firstUntil }: { propertyId: string; firstUntil: string }) {
  const [until, setUntil] = useState(firstUntil);
  const [corrected, setCorrected] = useState<Transaction>();
  return (
    <>
      {corrected ? (
        <Correction key={corrected.id} deal={corrected} onClose={() => setCorrected(undefined)} />
      ) : (
        <NewDeal propertyId={propertyId} />
      )}
      <div className="row">
        <Field
          label="Show deals up to"
          type="date"
          value={until}
          onChange={({ target }) => setUntil(target.value)}
        />
      </div>
      <ListTable
        label="Deals"
        endpoint={listTransactions}
        request={{ params: { id: propertyId }, query: { to: isoDate.safeParse(until).data } }}
        empty="No deals."
        columns={{
          Id: ({ id }) => id,
          Date: ({ dealDate }) => <time>{dealDate}</time>,
          Kind: ({ kind, cancelled }) => (
            <>
              {kind} {cancelled && <Tag tone="bad">cancelled</Tag>}
            </>
          ),
          'Area (m²)': ({ areaM2 }) => areaM2,
          Floor: ({ floor }) => floor ?? DASH,
          'Price or deposit (₩10,000)': ({ price }) => amount(price),
          Rent: ({ monthlyRent }) => amount(monthlyRent),
          Action: (deal) => (
            <button type="button" onClick={() => setCorrected(deal)}>
              Correct
            </button>
          ),
        }}
      />
    </>
  );
}

export function Deals({ params }: { params: URLSearchParams }) {
  const propertyId = params.get('propertyId');
  const show = (id: string | null) => location.assign(id ? `#deals?propertyId=${id}` : '#deals');
  return (
    <>
      <PropertyPicker label="Property" id={propertyId} onChange={show} />
      {propertyId && <PropertyDeals propertyId={propertyId} firstUntil={params.get('until') ?? ''} />}
    </>
  );
}
