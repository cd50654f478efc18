import { z } from 'zod';
import { endpoint } from '../endpoint';
import { idParams, isoDate, money, queryInteger } from '../fields';
import { offsetPaging, pageOf } from '../paging';
import { dealKind } from '../vocabulary';

const selection = {
  kind: dealKind.default('sale'),
  /** Left out, every size. Land and whole buildings have the one size 0. */
  size: queryInteger.optional(),
};

/** `price` is the asking price, or the deposit of a lease. */
const asking = { price: money, monthlyRent: money.nullable() };

const advert = z.object({
  ...asking,
  partner: z.string(),
  agency: z.string().nullable(),
  phone: z.string().nullable(),
  link: z.string().nullable(),
});
export type ListingAdvert = z.infer<typeof advert>;

/** One home, at the lowest price at which it is advertised. */
const listing = z.object({
  id: z.string(),
  kind: dealKind,
  areaM2: z.number(),
  floor: z.number().int().nullable(),
  ...asking,
  listedOn: isoDate,
  daysOnMarket: z.number().int(),
  /** Oldest first. */
  priceHistory: z.array(z.object({ date: isoDate, ...asking })),
  /** Cheapest first. */
  adverts: z.array(advert),
});
export type Listing = z.infer<typeof listing>;

export const listListings = endpoint({
  method: 'get',
  path: '/properties/:id/listings',
  summary: 'The homes that partners list now, cheapest first',
  access: 'public',
  params: idParams,
  query: z.object({ ...selection, ...offsetPaging }),
  response: pageOf(listing),
});

const count = z.number().int();

const listingDay = z.object({
  date: isoDate,
  counts: z.record(dealKind, count),
  added: count,
  withdrawn: count,
  repriced: count,
  /** Of the asking price; for monthly rent, of the rent; for size 0, of a m². */
  lowest: z.number().nullable(),
  median: z.number().nullable(),
});
export type ListingDay = z.infer<typeof listingDay>;

const listingTrend = z.object({
  /** False until a partner has sent a feed. */
  connected: z.boolean(),
  /** The days that have a feed, oldest first. */
  days: z.array(listingDay),
  /** Days on which a feed was due and none came. Both ends are included. */
  gaps: z.array(z.object({ from: isoDate, to: isoDate })),
  /** Null while no partner is reporting. */
  current: z
    .object({
      count,
      lowest: z.number().nullable(),
      median: z.number().nullable(),
      /** The median asking price against the market price. */
      premiumPct: z.number().nullable(),
      priceCutPct: z.number().nullable(),
      medianDaysOnMarket: z.number().nullable(),
      /** The count over the monthly deals of the last twelve complete months. */
      monthsOfSupply: z.number().nullable(),
    })
    .nullable(),
});
export type ListingTrend = z.infer<typeof listingTrend>;

export const getListingTrend = endpoint({
  method: 'get',
  path: '/properties/:id/listing-trend',
  summary: 'The number and asking prices of listed homes, day by day',
  access: 'public',
  params: idParams,
  query: z.object(selection),
  response: listingTrend,
});
