import { lastDayOf } from '@apt/contract/dates';
import { sizeOf } from '@apt/contract/sizes';
import { and, between, eq, getTableColumns, inArray, isNull, lt, not, sql } from 'drizzle-orm';
import { kindsOf, type Page, type Trade } from '../../domain/deals/book';
import type { ReportedDeal, StoredDeal } from '../../domain/deals/deal';
import type { Db } from '../../infrastructure/database/database';
import { isAnyOf } from '../bulk';
import { dealVersions } from '../schema/deals';
import type { DraftRows } from './draftRows';

/** These read the ledger as a writer sees it: under the import lock, with a revision open. */

const { size, since, until, ...storedFields } = getTableColumns(dealVersions);
const month = sql<string>`to_char(${dealVersions.dealDate}, 'YYYY-MM')`;
const isLatest = isNull(until);

/** `months` are in order. */
export const readStoredDeals = (
  db: Db,
  propertyIds: number[],
  trade: Trade,
  months: string[],
): Promise<StoredDeal[]> =>
  db
    .select(storedFields)
    .from(dealVersions)
    .where(
      and(
        isAnyOf(dealVersions.propertyId, propertyIds),
        between(dealVersions.dealDate, `${months[0]}-01`, lastDayOf(months.at(-1)!)),
        inArray(month, months),
        inArray(dealVersions.kind, kindsOf(trade)),
        isLatest,
      ),
    )
    .orderBy(dealVersions.id);

export async function findStoredDeal(db: Db, id: number): Promise<StoredDeal | undefined> {
  const isListed = and(eq(dealVersions.id, id), isLatest, not(dealVersions.withdrawn));
  return (await db.select(storedFields).from(dealVersions).where(isListed))[0];
}

export const listPagesWithDeals = (db: Db, propertyIds: number[]): Promise<Page[]> =>
  db
    .selectDistinct({
      trade: sql<Trade>`case ${dealVersions.kind} when 'sale' then 'sale' else 'rent' end`,
      month,
    })
    .from(dealVersions)
    .where(and(isAnyOf(dealVersions.propertyId, propertyIds), isLatest));

export interface DealEdit {
  id: number;
  deal: ReportedDeal;
  /** A withdrawn deal is hidden and remembered. A forgotten one leaves no trace. */
  outcome: 'added' | 'changed' | 'withdrawn' | 'forgotten';
}

const COPY_TARGET = `deal_versions (id, property_id, area_m2, deal_date, size, price, monthly_rent, floor, kind,
  cancelled, direct, renewal, share, withdrawn, sighting_id, since)`;
const NULL = '\\N';
const flag = (value: boolean | null): string => (value === null ? NULL : value ? 't' : 'f');

/** No field is free text, so the lines are written with no escaping. */
export function dealRows(revision: number, edits: DealEdit[]): DraftRows {
  const endedIds: number[] = [];
  const lines: string[] = [];
  for (const { id, deal, outcome } of edits) {
    if (outcome !== 'added') endedIds.push(id);
    if (outcome === 'forgotten') continue;
    lines.push(
      [
        id,
        deal.propertyId,
        deal.areaM2,
        deal.dealDate,
        sizeOf(deal.areaM2),
        deal.price,
        deal.monthlyRent ?? NULL,
        deal.floor ?? NULL,
        deal.kind,
        flag(deal.cancelled),
        flag(deal.direct),
        flag(deal.renewal),
        flag(deal.share),
        flag(outcome === 'withdrawn'),
        deal.sightingId,
        `${revision}\n`,
      ].join('\t'),
    );
  }
  return { target: COPY_TARGET, lines: lines.join(''), endedIds };
}

export async function endVersions(tx: Db, revision: number, ids: number[]): Promise<void> {
  await tx
    .update(dealVersions)
    .set({ until: revision })
    .where(and(isAnyOf(dealVersions.id, ids), lt(since, revision), isLatest));
}
