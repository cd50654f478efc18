import { and, desc, eq, sql } from 'drizzle-orm';
import type { PropertyType } from '@apt/contract/vocabulary';
import type { PriceModel } from '../../domain/market/valuation';
import type { Db } from '../../infrastructure/database/database';
import { announcedPrices } from '../schema/announced';
import { listingMonths, listingVolumes } from '../schema/listings';
import { priceModels, sizeFigures } from '../schema/market';
import { properties } from '../schema/properties';

/** A property, with what is known of one of its sizes. */
export interface PricedSize {
  propertyId: number;
  type: PropertyType;
  regionCode: string;
  districtCode: string;
  /** Null when it has no deal of that size. */
  size: number | null;
  marketPrice: number | null;
  sales: { asOf: string; model: PriceModel } | null;
}

/** Without a size, the most traded one. */
export async function readPricedSize(
  db: Db,
  propertyId: number,
  size?: number,
): Promise<PricedSize | undefined> {
  const isChosen = size === undefined ? eq(sizeFigures.mostTraded, true) : eq(sizeFigures.size, size);
  const [row] = await db
    .select({
      propertyId: properties.id,
      type: properties.type,
      regionCode: properties.regionCode,
      districtCode: properties.districtCode,
      size: sizeFigures.size,
      marketPrice: sizeFigures.marketPrice,
      sales: { asOf: priceModels.asOf, model: priceModels.model },
    })
    .from(properties)
    .leftJoin(sizeFigures, and(eq(sizeFigures.propertyId, properties.id), isChosen))
    .leftJoin(
      priceModels,
      and(
        eq(priceModels.districtCode, properties.districtCode),
        eq(priceModels.type, properties.type),
        eq(priceModels.kind, 'sale'),
      ),
    )
    .where(eq(properties.id, propertyId));
  return row;
}

/** Newest first. */
export const readAnnouncedYears = (
  db: Db,
  propertyId: number,
  size: number,
): Promise<{ year: number; price: number }[]> =>
  db
    .select({ year: announcedPrices.year, price: announcedPrices.price })
    .from(announcedPrices)
    .where(and(eq(announcedPrices.propertyId, propertyId), eq(announcedPrices.size, size)))
    .orderBy(desc(announcedPrices.year));

/** A size's homes for sale, in each month in which a partner reported on its district. */
export const readListedMonths = (
  db: Db,
  { propertyId, districtCode, type }: PricedSize,
  size: number,
): Promise<{ month: string; count: number; lowestPrice: number | null }[]> =>
  db
    .select({
      month: listingVolumes.month,
      count: sql<number>`coalesce(${listingMonths.count}, 0)`,
      lowestPrice: listingMonths.lowestPrice,
    })
    .from(listingVolumes)
    .leftJoin(
      listingMonths,
      and(
        eq(listingMonths.propertyId, propertyId),
        eq(listingMonths.size, size),
        eq(listingMonths.kind, 'sale'),
        eq(listingMonths.month, listingVolumes.month),
      ),
    )
    .where(
      and(
        eq(listingVolumes.regionCode, districtCode),
        eq(listingVolumes.type, type),
        eq(listingVolumes.kind, 'sale'),
      ),
    );
