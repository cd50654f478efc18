import { FIRST_DEAL_MONTH, monthOf } from '@apt/contract/dates';
import { bookOf, tradeOf } from '../../domain/deals/book';
import { groupOf, type DealFacts, type DealTerms, type StoredDeal } from '../../domain/deals/deal';
import { found, Refusal } from '../../domain/refusal';
import { findStoredDeal, readStoredDeals } from '../../repository/deals/dealVersions';
import { findStoredProperty } from '../../repository/deals/properties';
import type { Services } from '../services';
import { openBook } from './ledger/openBook';
import { reviseByHand, type Alongside } from './ledger/reviseByHand';

export type DealEntry = Pick<StoredDeal, 'propertyId' | 'kind' | 'dealDate' | 'areaM2' | 'price'> &
  Partial<DealFacts>;

export interface AddedDeal {
  deal: StoredDeal;
  /** False if the property had this deal already. */
  added: boolean;
}

export interface CorrectedDeal {
  before: StoredDeal;
  deal: StoredDeal;
}

const UNMARKED = {
  floor: null,
  monthlyRent: null,
  cancelled: false,
  direct: null,
  renewal: null,
  share: false,
};

const termsOf = ({ kind, dealDate, areaM2, floor, price, monthlyRent }: DealTerms): DealTerms => ({
  kind,
  dealDate,
  areaM2,
  floor,
  price,
  monthlyRent,
});

/** The given fields that say something else than `known` does. A rent of 0 is no rent. */
function newIn(given: Partial<DealFacts>, known: Partial<DealFacts>): Partial<DealFacts> {
  const fields = Object.entries({
    ...given,
    monthlyRent: given.monthlyRent === 0 ? null : given.monthlyRent,
  });
  return Object.fromEntries(
    fields.filter(([field, value]) => value !== undefined && value !== known[field as keyof DealFacts]),
  );
}

function checkTerms({ kind, dealDate, price, monthlyRent }: DealTerms, today: string): void {
  if (monthOf(dealDate) < FIRST_DEAL_MONTH || dealDate > today)
    throw new Refusal('invalid', `dealDate: must be from ${FIRST_DEAL_MONTH}-01 to today`);
  if ((kind === 'monthly') !== (monthlyRent !== null))
    throw new Refusal('invalid', 'monthlyRent: a monthly lease must have one, and no other deal may');
  if (kind === 'sale' && price === 0) throw new Refusal('invalid', 'price: a sale must have one');
}

/** Adds a deal that no import can withdraw. When the ministry comes to report it, it is still one deal. */
export function addDeal(
  services: Services,
  entry: DealEntry,
  alongside?: Alongside<AddedDeal>,
): Promise<AddedDeal> {
  const { propertyId, ...given } = entry;
  const fields = newIn(given, UNMARKED);
  const facts = { ...UNMARKED, ...fields, propertyId } as DealFacts & { propertyId: number };

  return reviseByHand(
    services,
    async (revision): Promise<AddedDeal> => {
      checkTerms(facts, revision.today);
      const property = found(await findStoredProperty(services.db, propertyId), 'property');
      const ofMonth = await readStoredDeals(services.db, [propertyId], tradeOf(facts.kind), [
        monthOf(facts.dealDate),
      ]);
      const twin = ofMonth.find(
        (other) =>
          !other.withdrawn && other.cancelled === facts.cancelled && groupOf(other) === groupOf(facts),
      );
      if (twin) return { deal: twin, added: false };

      const { sightings } = await openBook(revision, bookOf(property));
      const sightingId = sightings.find((sighting) => sighting.propertyId === propertyId)!.id;
      const deal = { ...facts, id: revision.takeDealId(), sightingId, withdrawn: false };
      await revision.writeDeals([{ id: deal.id, deal, outcome: 'added' }]);
      revision.corrections.push({ dealId: deal.id, reported: termsOf(deal), fields });
      revision.changes.note('deals', property, monthOf(deal.dealDate));
      if (!deal.cancelled) revision.newDeals.push(deal);
      return { deal, added: true };
    },
    alongside,
  );
}

/** The fields that this changes outrank every import. The others, such as a later cancellation, still follow them. */
export function correctDeal(
  services: Services,
  id: number,
  given: Partial<DealFacts>,
  alongside?: Alongside<CorrectedDeal>,
): Promise<CorrectedDeal> {
  return reviseByHand(
    services,
    async (revision) => {
      const before = found(await findStoredDeal(services.db, id), 'deal');
      const fields = newIn(given, before);
      const deal = { ...before, ...fields };
      if (Object.keys(fields).length === 0) return { before, deal };
      checkTerms(deal, revision.today);

      const property = (await findStoredProperty(services.db, deal.propertyId))!;
      const { corrections } = await openBook(revision, bookOf(property));
      const earlier = corrections.find(({ dealId }) => dealId === id);
      await revision.writeDeals([{ id, deal, outcome: 'changed' }]);
      revision.corrections.push({
        dealId: id,
        reported: earlier?.reported ?? termsOf(before),
        fields: { ...earlier?.fields, ...fields },
      });
      for (const { dealDate } of [before, deal]) revision.changes.note('deals', property, monthOf(dealDate));
      return { before, deal };
    },
    alongside,
  );
}
