import { z } from 'zod';
import { endpoint } from '../endpoint';
import { isoMonth, queryInteger, regionCode } from '../fields';
import { offsetPaging, pageLimit, pageOf } from '../paging';
import { dealKind, propertyType } from '../vocabulary';
import { regionName } from './regions';
import { monthState } from './trends';

/** Unless its name says otherwise, a figure is of the kind asked for. */
const regionStat = z.object({
  regionCode: z.string(),
  month: isoMonth,
  state: monthState,
  /** The mean sale price or deposit. */
  avgPrice: z.number().int().nullable(),
  pricePerM2: z.number().nullable(),
  /** The constant-quality index, which is 100 in the region's latest month. */
  priceIndex: z.number().nullable(),
  /** Of the index, from the month before. Null while the month is still being reported. */
  changePct: z.number().nullable(),
  /** The mean jeonse deposit. */
  leasePrice: z.number().int().nullable(),
  /** Of the sizes that were both let and sold. */
  leaseRatio: z.number().nullable(),
  /** Homes listed at the month's end. Null where no partner reports. */
  listingVolume: z.number().int().nullable(),
  dealVolume: z.number().int().nullable(),
});
export type RegionStat = z.infer<typeof regionStat>;

const statsQuery = z
  .object({
    regionCode,
    from: isoMonth.optional(),
    to: isoMonth.optional(),
    /** Keeps only this many of the latest months. */
    last: queryInteger.min(1).optional(),
    type: propertyType.default('apartment'),
    kind: dealKind.default('sale'),
    ...offsetPaging,
    limit: pageLimit.unwrap().default(500),
  })
  .refine(({ from, to }) => !from || !to || from <= to, { path: ['from'], message: 'must not be after to' });
export type StatsQuery = z.infer<typeof statsQuery>;

const regionStats = pageOf(regionStat).extend({
  /** For a province: how many of its districts the figures are made of. */
  districts: z.object({ covered: z.number().int(), total: z.number().int() }).nullable(),
  /** From this month on, direct sales or renewed leases are marked, and so stay out of prices. */
  markedFrom: isoMonth.nullable(),
});
export type RegionStats = z.infer<typeof regionStats>;

export const listStats = endpoint({
  method: 'get',
  path: '/stats',
  summary: 'The monthly figures of a province, district or dong, oldest first',
  access: 'public',
  query: statsQuery,
  response: regionStats,
});

const subRegionStat = regionName.extend({
  /** Over the last twelve months of the period. */
  avgPrice: z.number().int().nullable(),
  pricePerM2: z.number().nullable(),
  leasePrice: z.number().int().nullable(),
  leaseRatio: z.number().nullable(),
  /** Of the index, over the period. Null unless it spans as much of the period as the parent region's. */
  changePct: z.number().nullable(),
  /** In the months of the period for which the parent region has data. */
  dealVolume: z.number().int().nullable(),
  /** At the end of the period. */
  listingVolume: z.number().int().nullable(),
  /** The index at even steps through the period, for a sparkline. */
  trend: z.array(z.number().nullable()),
});
export type SubRegionStat = z.infer<typeof subRegionStat>;

export const listSubRegionStats = endpoint({
  method: 'get',
  path: '/stats/regions',
  summary: 'The figures over a period of each region with deals directly within a province or district',
  access: 'public',
  query: statsQuery,
  response: pageOf(subRegionStat),
});
