import type { AuctionStatus } from '@apt/contract/api/auctions';
import type { PropertyType } from '@apt/contract/vocabulary';
import {
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
} from 'drizzle-orm/pg-core';
import type { RegistryEntry, Tenant } from '../../domain/auctions/claims';
import { serialId } from './columns';

const caseKey = () => ({ court: text().notNull(), caseNo: text().notNull(), itemNo: integer().notNull() });

/** A case as of its latest sale date. Its property is looked up when it is read, so merges need no care. */
export const auctions = pgTable(
  'auctions',
  {
    id: serialId(),
    ...caseKey(),
    type: text().$type<PropertyType>().notNull(),
    regionCode: text().notNull(),
    /** The address down to the dong or village. */
    region: text().notNull(),
    lot: text(),
    name: text(),
    areaM2: doublePrecision(),
    floor: integer(),
    appraisal: integer().notNull(),
    minBid: integer().notNull(),
    saleDate: date().notNull(),
    round: integer().notNull(),
    status: text().$type<AuctionStatus>().notNull(),
    winningBid: integer(),
  },
  (table) => [
    unique('auctions_key').on(table.caseNo, table.court, table.itemNo),
    index().on(table.status, table.saleDate),
  ],
);

/** This and the tenants may arrive before their case. A file replaces a case's whole list. */
export const auctionRegistries = pgTable(
  'auction_registries',
  { ...caseKey(), claims: jsonb().$type<RegistryEntry[]>().notNull() },
  (table) => [primaryKey({ columns: [table.caseNo, table.court, table.itemNo] })],
);

export const auctionTenants = pgTable(
  'auction_tenants',
  { ...caseKey(), claims: jsonb().$type<Tenant[]>().notNull() },
  (table) => [primaryKey({ columns: [table.caseNo, table.court, table.itemNo] })],
);
