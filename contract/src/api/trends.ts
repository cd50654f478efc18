import { z } from 'zod';
import { endpoint } from '../endpoint';
import { idParams, isoMonth, queryFlag, queryInteger } from '../fields';
import { dealKind } from '../vocabulary';

/** How much of a month's deals is known. `provisional` ones are still being reported; `missing` is no data. */
export const monthState = z.enum(['complete', 'provisional', 'partial', 'missing']);
export type MonthState = z.infer<typeof monthState>;

export const FLOOR_BANDS = ['low', 'middle', 'high'] as const;
const floorBand = z.enum(FLOOR_BANDS);
export type FloorBand = z.infer<typeof floorBand>;

const trendMonth = z.object({
  month: isoMonth,
  state: monthState,
  /** The trend of the sale price or the deposit. Null in a gap, and unless between deals at most a year apart. */
  price: z.number().nullable(),
  monthlyRent: z.number().nullable(),
  /** Deals that were not cancelled. */
  volume: z.number().int().nullable(),
  /** The same, of every size and floor. */
  propertyVolume: z.number().int().nullable(),
  /** The district's constant-quality index, which is 100 in its latest month. */
  districtIndex: z.number().nullable(),
});
export type TrendMonth = z.infer<typeof trendMonth>;

/** Deals as columns, oldest first. Each of `days` counts from the one before it, and the first from 1970-01-01. */
const dealColumns = z.object({
  days: z.array(z.number().int()),
  prices: z.array(z.number()),
  /** Empty unless the kind is `monthly`. */
  monthlyRents: z.array(z.number()),
});
export type DealColumns = z.infer<typeof dealColumns>;

const trend = z.object({
  kind: dealKind,
  size: z.number().int(),
  /** From the size's first deal of any kind to the district's last covered month. None without a deal of this kind. */
  months: z.array(trendMonth),
  /** `offMarket` are direct sales or renewed leases. `shares` count in volume and have no comparable price. */
  deals: z
    .object({
      ordinary: dealColumns,
      offMarket: dealColumns,
      cancelled: dealColumns,
      shares: dealColumns.pick({ days: true }),
    })
    .nullable(),
  /**
   * From this month on, off-market deals are marked and stay out of the trend. That alone multiplies it (for
   * `monthly`, the rent) by `shift`, so divide by that in any change across the month.
   */
  marking: z.object({ month: isoMonth, shift: z.number() }).nullable(),
  /** The highest floor of each band. Null where floors are unknown or fewer than three. */
  floors: z.record(floorBand, z.number().int()).nullable(),
  households: z.number().int().nullable(),
  announced: z.array(z.object({ year: z.number().int(), price: z.number() })),
});
export type Trend = z.infer<typeof trend>;

export const getTrend = endpoint({
  method: 'get',
  path: '/properties/:id/trend',
  summary: 'The monthly price trend and volume of one size and kind, with every deal behind them',
  access: 'public',
  params: idParams,
  query: z.object({
    kind: dealKind.default('sale'),
    /** Left out, the most traded one. 0 is every size, priced by the m². */
    size: queryInteger.optional(),
    floor: floorBand.optional(),
    deals: queryFlag.default(true),
  }),
  response: trend,
});
