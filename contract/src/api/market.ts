import { z } from 'zod';
import { endpoint } from '../endpoint';
import { idParams, isoDate, isoMonth, queryInteger } from '../fields';
import { offsetPaging, pageLimit, pageOf } from '../paging';

/** Left out, the most traded size. Size 0 is land or a whole building, with prices for one m². */
export const sizeQuery = z.object({ size: queryInteger.optional() });

const evidenceDeal = z.object({
  id: z.string(),
  dealDate: isoDate,
  areaM2: z.number(),
  size: z.number().int(),
  floor: z.number().int().nullable(),
  price: z.number(),
  /** The price brought forward to `asOf`, and to the size and its typical floor. */
  adjustedPrice: z.number(),
  weightPct: z.number(),
});
export type EvidenceDeal = z.infer<typeof evidenceDeal>;

const marketEvidence = z.object({
  size: z.number().int(),
  asOf: isoMonth,
  /** The weighted geometric mean of the adjusted prices. */
  marketPrice: z.number(),
  /** Eight in ten new sales are expected between these. */
  marketLow: z.number(),
  marketHigh: z.number(),
  /** The size's own sales in the twelve months to `asOf`. */
  recentSales: z.number().int(),
  /** Those twelve months' sales of this type in the district, against the estimates of the month before each. */
  pastError: z.object({ deals: z.number().int(), medianPct: z.number() }).nullable(),
  /** The heaviest first. */
  deals: z.array(evidenceDeal),
  /** The weight of the deals that are not listed. */
  otherWeightPct: z.number(),
});
export type MarketEvidence = z.infer<typeof marketEvidence>;

export const getMarketPrice = endpoint({
  method: 'get',
  path: '/properties/:id/market-price',
  summary: "A size's market price, and the deals behind it",
  access: 'public',
  params: idParams,
  query: sizeQuery,
  response: z.object({
    propertyId: z.string(),
    /** Null when the size has had no ordinary sale in eight years. */
    estimate: marketEvidence.nullable(),
  }),
});

const priceSnapshot = z.object({
  propertyId: z.string(),
  size: z.number().int(),
  /** The last day of a covered month, or today. */
  date: isoDate,
  marketPrice: z.number(),
  announcedPrice: z.number().nullable(),
  announcedYear: z.number().int().nullable(),
  lowestListing: z.number().nullable(),
  /** Null where no partner reported listings. */
  listingCount: z.number().int().nullable(),
});
export type PriceSnapshot = z.infer<typeof priceSnapshot>;

export const listSnapshots = endpoint({
  method: 'get',
  path: '/properties/:id/snapshots',
  summary: "A size's market, announced and lowest listing prices by month, oldest first",
  access: 'public',
  params: idParams,
  query: sizeQuery.extend({ ...offsetPaging, limit: pageLimit.unwrap().default(500) }),
  response: pageOf(priceSnapshot),
});
