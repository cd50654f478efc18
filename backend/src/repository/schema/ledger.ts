import type { DealKind, PropertyType } from '@apt/contract/vocabulary';
import { boolean, date, index, integer, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import type { Market, Trade } from '../../domain/deals/book';
import type { CoverageGap } from '../../domain/deals/coverage';
import type { Correction } from '../../domain/deals/deal';
import type { Statement } from '../../domain/deals/statement';

/** What each import and the data team said. Properties, deals and coverage are worked out from these tables. */

/** One row. Writing a revision takes many steps; raising `published` shows it all at once. */
export const ledger = pgTable('ledger', {
  id: integer().primaryKey().default(1),
  published: integer().notNull().default(0),
  /** The latest revision that was begun. */
  draft: integer().notNull().default(0),
  /** Whether what that revision replaced, or wrote without publishing it, has been deleted. */
  tidy: boolean().notNull().default(true),
  nextDealId: integer().notNull().default(1),
});

const bookColumns = () => ({ districtCode: text().notNull(), market: text().$type<Market>().notNull() });

/** A book's sightings are always read and matched together, so they are one JSON document. */
export const bookSightings = pgTable(
  'book_sightings',
  { ...bookColumns(), revision: integer().notNull(), sightings: text().notNull() },
  (table) => [primaryKey({ columns: [table.districtCode, table.market, table.revision] })],
);

const testimonyColumns = () => ({
  ...bookColumns(),
  importId: integer().notNull(),
  asOf: date().notNull(),
  revision: integer().notNull(),
});

export const dealStatements = pgTable(
  'deal_statements',
  {
    ...testimonyColumns(),
    trade: text().$type<Trade>().notNull(),
    month: text().notNull(),
    dating: text().$type<Statement['dating']>().notNull(),
    days: integer().notNull(),
    overrules: boolean().notNull(),
    digest: text(),
  },
  (table) => [index().on(table.districtCode, table.market), index().on(table.importId)],
);

/** Imports that say the same of a page share one sheet. */
export const dealSheets = pgTable('deal_sheets', { digest: text().primaryKey(), rows: text().notNull() });

/** The sightings that an import names without a deal. */
export const complexLists = pgTable(
  'complex_lists',
  { ...testimonyColumns(), sightingIds: integer().array().notNull() },
  (table) => [index().on(table.districtCode, table.market)],
);

export const dealCorrections = pgTable('deal_corrections', {
  dealId: integer().primaryKey(),
  reported: jsonb().$type<Correction['reported']>().notNull(),
  fields: jsonb().$type<Correction['fields']>().notNull(),
});

export const coverageGaps = pgTable(
  'coverage_gaps',
  {
    regionCode: text().notNull(),
    type: text().$type<PropertyType>().notNull(),
    kind: text().$type<DealKind>().notNull(),
    fromMonth: text().notNull(),
    toMonth: text().notNull(),
    state: text().$type<CoverageGap['state']>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.regionCode, table.type, table.kind, table.fromMonth, table.toMonth] }),
  ],
);
