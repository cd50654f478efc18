import { and, between, eq, inArray, isNotNull, notInArray, sql } from 'drizzle-orm';
import type { Db } from '../../infrastructure/database/database';
import { inBatches, insertAll } from '../bulk';
import { setsPriceLevel } from '../deals/conditions';
import { deals } from '../schema/deals';
import { lotteryFigures, lotteryNotices, lotteryUnitTypes } from '../schema/lottery';
import { properties } from '../schema/properties';
import { regions } from '../schema/regions';

const ofNotice = eq(lotteryFigures.noticeId, lotteryNotices.id);

export const readOfferings = (db: Db) =>
  db
    .select({ notice: lotteryNotices, figures: lotteryFigures })
    .from(lotteryNotices)
    .leftJoin(lotteryFigures, ofNotice);

export const readNoticesToPrice = (db: Db) =>
  db
    .select({
      id: lotteryNotices.id,
      noticeNo: lotteryNotices.noticeNo,
      address: lotteryNotices.address,
      province: lotteryNotices.province,
      forSale: lotteryNotices.forSale,
      noticeDate: lotteryNotices.noticeDate,
      storedInputs: lotteryFigures.inputs,
    })
    .from(lotteryNotices)
    .leftJoin(lotteryFigures, ofNotice);

export const readUnitTypes = (db: Db) =>
  db.select().from(lotteryUnitTypes).orderBy(lotteryUnitTypes.areaM2, lotteryUnitTypes.unitType);

/** One without coordinates counts as lying at the centre of its dong. */
export function readApartmentsBuiltSince(db: Db, year: number) {
  const lat = sql<number>`coalesce(${properties.lat}, ${regions.lat})`;
  const lng = sql<number>`coalesce(${properties.lng}, ${regions.lng})`;
  const yearBuilt = sql<number>`${properties.yearBuilt}`;
  return db
    .select({
      id: properties.id,
      name: properties.name,
      districtCode: properties.districtCode,
      yearBuilt,
      lat,
      lng,
    })
    .from(properties)
    .leftJoin(regions, eq(regions.code, properties.regionCode))
    .where(and(eq(properties.type, 'apartment'), sql`${yearBuilt} >= ${year}`, isNotNull(lat)));
}

export const readSales = (db: Db, propertyIds: number[], from: string, to: string) =>
  db
    .select({
      propertyId: deals.propertyId,
      dealDate: deals.dealDate,
      areaM2: deals.areaM2,
      price: deals.price,
    })
    .from(deals)
    .where(
      and(
        inArray(deals.propertyId, propertyIds),
        eq(deals.kind, 'sale'),
        between(deals.dealDate, from, to),
        setsPriceLevel,
      ),
    );

export function saveFigures(db: Db, figures: (typeof lotteryFigures.$inferInsert)[]): Promise<void> {
  return db.transaction(async (tx) => {
    const notices = tx.select({ id: lotteryNotices.id }).from(lotteryNotices);
    await tx.delete(lotteryFigures).where(notInArray(lotteryFigures.noticeId, notices));
    for (const ids of inBatches(figures.map(({ noticeId }) => noticeId)))
      await tx.delete(lotteryFigures).where(inArray(lotteryFigures.noticeId, ids));
    await insertAll(tx, lotteryFigures, figures);
  });
}
