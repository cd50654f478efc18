import { addDays, monthOf } from '@apt/contract/dates';
import { group, groups, sort } from 'd3-array';
import { pageKey, tradeOf, type Page } from '../../../domain/deals/book';
import { detailsOf, type ReportedDeal, type StoredDeal } from '../../../domain/deals/deal';
import { newsAmong, reconcile, type PlacedCorrection } from '../../../domain/deals/reconcile';
import { settle } from '../../../domain/deals/settle';
import { dealsOn, type Sheet } from '../../../domain/deals/sheet';
import type { Voice } from '../../../domain/deals/statement';
import { readStoredDeals, type DealEdit } from '../../../repository/deals/dealVersions';
import { readSheets } from '../../../repository/deals/statements';
import type { OpenBook } from './openBook';
import type { Placement } from './placeSightings';

/** A deal is reported within 30 days, and some are late. One that is older is history, and raises no alert. */
const RECENT_DAYS = 90;

export interface PageToSettle extends Page {
  voices: Voice[];
}

export interface Settling {
  /** The sheets that are at hand, by digest. */
  sheets?: Map<string, Sheet>;
  /** An import raises alerts, and remembers the deals that it withdraws. An undo or a merge does neither. */
  isImport?: boolean;
}

/** Works out the versions by which the stored deals of a book's pages come to agree with their statements. */
class PageEdits {
  private readonly edits: DealEdit[] = [];
  private readonly corrections: Map<number, PlacedCorrection>;
  private readonly recentSince: string;

  constructor(
    private readonly before: OpenBook,
    private readonly placement: Placement,
    private readonly isImport: boolean,
  ) {
    this.corrections = new Map(
      before.corrections.map((correction) => [correction.dealId, this.placed(correction)]),
    );
    this.recentSince = addDays(before.revision.today, -RECENT_DAYS);
  }

  add(month: string, asStored: StoredDeal[], wanted: ReportedDeal[]): void {
    const { revision } = this.before;
    const formerHomes = new Map(asStored.map(({ id, propertyId }) => [id, propertyId]));
    const stored = asStored.map((deal) => this.placed(deal));
    const { kept, added, dropped } = reconcile(stored, wanted, this.corrections);
    const touched = new Set<number>();

    for (const [old, deal] of kept) {
      const isUpdated = detailsOf(old) !== detailsOf(deal);
      const shows = old.withdrawn || isUpdated || formerHomes.get(old.id) !== deal.propertyId;
      if (!shows && old.sightingId === deal.sightingId) continue;
      this.edits.push({ id: old.id, deal, outcome: 'changed' });
      if (shows) touched.add(formerHomes.get(old.id)!).add(deal.propertyId);
      if (old.withdrawn || isUpdated) revision.counts[old.withdrawn ? 'added' : 'updated']++;
    }
    for (const deal of dropped) {
      this.edits.push({ id: deal.id, deal, outcome: this.isImport ? 'withdrawn' : 'forgotten' });
      touched.add(formerHomes.get(deal.id)!);
    }
    const recent = [];
    for (const deal of added) {
      const id = revision.takeDealId();
      this.edits.push({ id, deal, outcome: 'added' });
      touched.add(deal.propertyId);
      if (this.isImport && deal.dealDate >= this.recentSince) recent.push({ ...deal, id });
    }

    if (recent.length > 0) for (const deal of newsAmong(recent, stored)) revision.newDeals.push(deal);
    revision.counts.added += added.length;
    revision.counts.withdrawn += dropped.length;
    this.noteChanges(touched, month);
  }

  async write(): Promise<void> {
    await this.before.revision.writeDeals(this.edits.splice(0));
  }

  /** A deal follows its sighting to whatever property that now belongs to. */
  private placed<Row extends { sightingId: number; propertyId: number }>(row: Row): Row {
    const propertyId = this.placement.propertyIds.get(row.sightingId) ?? row.propertyId;
    return propertyId === row.propertyId ? row : { ...row, propertyId };
  }

  private noteChanges(propertyIds: Set<number>, month: string): void {
    const { revision, book, properties } = this.before;
    const types = new Set(
      [...propertyIds].map((id) => (this.placement.properties.get(id) ?? properties.get(id))?.type),
    );
    for (const type of types) if (type) revision.changes.note('deals', { ...book, type }, month);
  }
}

export async function settlePages(
  before: OpenBook,
  placement: Placement,
  pages: PageToSettle[],
  { sheets = new Map(), isImport = false }: Settling,
): Promise<void> {
  const { db } = before.revision.services;
  const edits = new PageEdits(before, placement, isImport);
  const correctedPages = before.corrections.map(({ kind, dealDate }) => ({
    trade: tradeOf(kind),
    month: monthOf(dealDate),
  }));
  const written = new Set([...before.statements, ...correctedPages].map(pageKey));

  for (const [, year] of groups(sort(pages, pageKey), ({ trade, month }) => trade + month.slice(0, 4))) {
    const digests = year.flatMap(({ voices }) => voices.map(({ digest }) => digest));
    const fetched = await readSheets(
      db,
      digests.filter((digest) => !sheets.has(digest)),
    );
    const months = year.filter((page) => written.has(pageKey(page))).map(({ month }) => month);
    const stored = group(
      months.length > 0
        ? await readStoredDeals(db, [...before.properties.keys()], year[0]!.trade, months)
        : [],
      ({ dealDate }) => monthOf(dealDate),
    );
    for (const page of year) {
      const accounts = page.voices.map(({ asOf, digest, days }) => ({
        asOf,
        deals: dealsOn(sheets.get(digest) ?? fetched.get(digest)!, page, days, placement.propertyIds),
      }));
      edits.add(page.month, stored.get(page.month) ?? [], settle(accounts));
    }
    await edits.write();
  }
}
