import type { AuctionStatus } from '@apt/contract/api/auctions';
import type { OffsetPaging } from '@apt/contract/paging';
import type { PropertyType } from '@apt/contract/vocabulary';
import { and, desc, eq, getTableColumns, inArray, isNotNull, like, sql } from 'drizzle-orm';
import type { Db } from '../../infrastructure/database/database';
import { auctionRegistries, auctions, auctionTenants } from '../schema/auctions';

export interface CaseFilter {
  status?: AuctionStatus;
  regionCode?: string;
}

const matching = ({ status, regionCode }: CaseFilter) =>
  and(
    status && eq(auctions.status, status),
    regionCode ? like(auctions.regionCode, `${regionCode}%`) : undefined,
  );

const ofCase = (list: typeof auctionRegistries | typeof auctionTenants) =>
  and(eq(list.caseNo, auctions.caseNo), eq(list.court, auctions.court), eq(list.itemNo, auctions.itemNo));

const withClaims = (db: Db) =>
  db
    .select({
      ...getTableColumns(auctions),
      entries: auctionRegistries.claims,
      tenants: auctionTenants.claims,
    })
    .from(auctions)
    .leftJoin(auctionRegistries, ofCase(auctionRegistries))
    .leftJoin(auctionTenants, ofCase(auctionTenants));

export type StoredCase = Awaited<ReturnType<typeof withClaims>>[number];

export const findCase = async (db: Db, id: number): Promise<StoredCase | undefined> =>
  (await withClaims(db).where(eq(auctions.id, id)))[0];

export const countCases = (db: Db, filter: CaseFilter): Promise<number> =>
  db.$count(auctions, matching(filter));

/** Coming sales, soonest first, and then the others, latest first. */
export function readCases(db: Db, query: CaseFilter & OffsetPaging, today: string): Promise<StoredCase[]> {
  const { id, status, saleDate } = auctions;
  const order = [
    sql`case when ${status} = 'scheduled' and ${saleDate} >= ${today} then ${saleDate} end`,
    desc(saleDate),
    id,
  ];
  const page = db
    .select({ id })
    .from(auctions)
    .where(matching(query))
    .orderBy(...order)
    .limit(query.limit)
    .offset(query.cursor);
  return withClaims(db)
    .where(inArray(id, page))
    .orderBy(...order);
}

/** Oldest first. */
export const readSoldCases = (db: Db, regionCode: string, type: PropertyType): Promise<StoredCase[]> =>
  withClaims(db)
    .where(
      and(matching({ status: 'sold', regionCode }), eq(auctions.type, type), isNotNull(auctions.winningBid)),
    )
    .orderBy(auctions.saleDate, auctions.caseNo);

export function readCaseProgress(db: Db, caseNumbers: string[]) {
  const { court, caseNo, itemNo, saleDate, status } = auctions;
  return db
    .select({ court, caseNo, itemNo, saleDate, status })
    .from(auctions)
    .where(sql`${caseNo} = any(${sql.param(caseNumbers)})`);
}
