import { rollup } from 'd3-array';
import { detailsOf, groupOf, type Correction, type ReportedDeal, type StoredDeal } from './deal';
import { Pairing } from './pairing';

export interface Reconciled {
  /** Each stored deal that stays, with what it is now to say. */
  kept: [StoredDeal, ReportedDeal][];
  added: ReportedDeal[];
  dropped: StoredDeal[];
}

export type PlacedCorrection = Correction & { propertyId: number };

/** Live rows take the ids of live rows before any id passes between a live row and a cancelled one. */
const EVER_LOOSER = [
  (deal: ReportedDeal) => `${groupOf(deal)} ${detailsOf(deal)}`,
  (deal: ReportedDeal) => `${groupOf(deal)} ${deal.cancelled}`,
  groupOf,
];

/** A corrected deal stands in for one reported row under its new terms, and for one under its old terms. */
function applyCorrections(
  corrected: StoredDeal[],
  unclaimed: ReportedDeal[],
  corrections: Map<number, PlacedCorrection>,
) {
  const underNewTerms = new Pairing(corrected, unclaimed).by(...EVER_LOOSER);
  const rows = new Map(underNewTerms.pairs.map(([{ id }, row]) => [id, row]));
  const oldTerms = [...corrections.values()]
    .map(({ dealId, propertyId, reported }) => ({ ...reported, dealId, propertyId }))
    .filter((terms) => !rows.has(terms.dealId) || groupOf(rows.get(terms.dealId)!) !== groupOf(terms));
  const underOldTerms = new Pairing(oldTerms, underNewTerms.right).by(groupOf);
  for (const [{ dealId }, row] of underOldTerms.pairs) if (!rows.has(dealId)) rows.set(dealId, row);

  const kept = corrected.map((deal): Reconciled['kept'][number] => [
    deal,
    { ...(rows.get(deal.id) ?? deal), ...corrections.get(deal.id)!.fields },
  ]);
  return { kept, unclaimed: underOldTerms.right };
}

/** Matches a page's stored deals with those that it should have, by count, so that ids stay put. */
export function reconcile(
  stored: StoredDeal[],
  wanted: ReportedDeal[],
  corrections: Map<number, PlacedCorrection>,
): Reconciled {
  const isCorrected = ({ id }: StoredDeal) => corrections.has(id);
  const listed = new Pairing(
    stored.filter((deal) => !deal.withdrawn && !isCorrected(deal)),
    wanted,
  ).by(...EVER_LOOSER);
  const corrected = applyCorrections(stored.filter(isCorrected), listed.right, corrections);
  const returned = new Pairing(
    stored.filter(({ withdrawn }) => withdrawn),
    corrected.unclaimed,
  ).by(...EVER_LOOSER);
  return {
    kept: [...listed.pairs, ...corrected.kept, ...returned.pairs],
    added: returned.right,
    dropped: listed.left,
  };
}

/** Of the added deals, those that are news: not cancelled, and not the refiling of a cancelled one. */
export function newsAmong<Deal extends ReportedDeal>(added: Deal[], stored: StoredDeal[]): Deal[] {
  const refilings = rollup(
    stored,
    (twins) => (twins.every(({ cancelled }) => cancelled) ? twins.length : 0),
    groupOf,
  );
  return added.filter((deal) => {
    if (deal.cancelled) return false;
    const expected = refilings.get(groupOf(deal));
    if (expected) refilings.set(groupOf(deal), expected - 1);
    return !expected;
  });
}
