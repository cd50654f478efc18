import { z } from 'zod';
import { endpoint } from '../endpoint';
import {
  idParams,
  isoDate,
  isoMonth,
  money,
  queryInteger,
  queryNumber,
  regionCode,
  typedText,
} from '../fields';
import { offsetPaging, pageOf } from '../paging';
import { dealKind, propertyType } from '../vocabulary';
import { DEVELOPMENT_KINDS } from './development';

export const MIN_QUERY_LENGTH = 2;

/** The fields that hold the two ends of each range. */
export const FILTER_RANGES = {
  price: ['minPrice', 'maxPrice'],
  area: ['minArea', 'maxArea'],
  households: ['minHouseholds', 'maxHouseholds'],
  age: ['minAge', 'maxAge'],
} as const;
export type FilterRange = keyof typeof FILTER_RANGES;

/** What Search and the map both filter by. Ranges include their ends. Add fields with `safeExtend`. */
export const propertyFilters = z
  .object({
    type: propertyType,
    /** Keeps properties that have such a deal. Left out, a price range is about sales. */
    kind: dealKind,
    /** The latest deal of a size: its price, or the deposit of a lease. */
    minPrice: queryInteger,
    maxPrice: queryInteger,
    /** In m², compared by size: a maximum of 84 keeps 84.97. */
    minArea: queryNumber.min(0),
    maxArea: queryNumber.min(0),
    minHouseholds: queryInteger,
    maxHouseholds: queryInteger,
    /** This year less the year built. */
    minAge: queryInteger,
    maxAge: queryInteger,
  })
  .partial()
  .superRefine((filters, context) => {
    for (const [min, max] of Object.values(FILTER_RANGES)) {
      if ((filters[min] ?? 0) > (filters[max] ?? Infinity))
        context.addIssue({ code: 'custom', path: [min], message: `must not be above ${max}` });
    }
  });
export type PropertyFilters = z.infer<typeof propertyFilters>;

export const PROPERTY_SORTS = [
  'relevance',
  'recentDeal',
  'lowPrice',
  'highPrice',
  'lowPricePerArea',
  'yearRise',
  'peakFall',
  'leaseRatio',
  'households',
  'newest',
] as const;
export const propertySort = z.enum(PROPERTY_SORTS);
export type PropertySort = z.infer<typeof propertySort>;

/** The latest live deal of one size and kind. Size 0 is land or a whole building, with prices for one m². */
const latestDeal = z.object({
  /** The sale price, or the deposit of a lease. */
  price: z.number(),
  monthlyRent: money.nullable(),
  dealDate: isoDate,
  floor: z.number().int().nullable(),
  /** A direct sale or a renewed lease. */
  offMarket: z.boolean(),
  /** For size 0, the deal as it was made. Filters judge this. */
  whole: z.object({ price: money, areaM2: z.number() }).nullable(),
});
export type LatestDeal = z.infer<typeof latestDeal>;

export const headline = latestDeal.extend({
  kind: dealKind,
  size: z.number().int(),
  /** The last covered month of the district. */
  asOf: isoMonth,
  marketPrice: z.number().nullable(),
  yearChangePct: z.number().nullable(),
  /** The latest sale against the highest. The market price stands in for a direct sale. */
  fromPeakPct: z.number().nullable(),
  leaseRatio: z.number().nullable(),
});
export type Headline = z.infer<typeof headline>;

export const propertySummary = z.object({
  id: z.string(),
  type: propertyType,
  name: z.string(),
  address: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  regionCode: z.string(),
  households: z.number().int().nullable(),
  yearBuilt: z.number().int().nullable(),
  schoolDistrictId: z.string().nullable(),
  /** Not one place: the deals of a dong and a use whose lot the ministry masks. */
  masked: z.boolean(),
  /** The latest deal that passes the filters. */
  headline: headline.nullable(),
});
export type PropertySummary = z.infer<typeof propertySummary>;

export const sizeDetail = z.object({
  size: z.number().int(),
  mostTraded: z.boolean(),
  /** Null for a size known only from an announced price or a listing. */
  asOf: isoMonth.nullable(),
  dealCounts: z.record(dealKind, z.number().int()),
  latest: z.record(dealKind, latestDeal.nullable()),
  peak: z.object({ price: z.number(), dealDate: isoDate }).nullable(),
  fromPeakPct: z.number().nullable(),
  marketPrice: z.number().nullable(),
  marketLow: z.number().nullable(),
  marketHigh: z.number().nullable(),
  yearChangePct: z.number().nullable(),
  leasePrice: money.nullable(),
  leaseRatio: z.number().nullable(),
  announcedPrice: z.number().nullable(),
  announcedYear: z.number().int().nullable(),
  lowestListing: money.nullable(),
  listingCount: z.number().int().nullable(),
});
export type SizeDetail = z.infer<typeof sizeDetail>;

export const propertyDetail = propertySummary.extend({
  roadAddress: z.string().nullable(),
  formerNames: z.array(z.string()),
  hasRegisters: z.boolean(),
  /** The development zone that it is, or lies in. `complexId` is the complex on a reconstruction zone's lot. */
  zone: z
    .object({
      id: z.string(),
      kind: z.enum(DEVELOPMENT_KINDS),
      stage: z.string(),
      complexId: z.string().nullable(),
    })
    .nullable(),
  /** Smallest first. Empty for a property with no price of any kind. */
  sizes: z.array(sizeDetail),
});
export type PropertyDetail = z.infer<typeof propertyDetail>;

export const transaction = z.object({
  id: z.string(),
  propertyId: z.string(),
  kind: dealKind,
  dealDate: isoDate,
  areaM2: z.number(),
  floor: z.number().int().nullable(),
  /** The sale price, or the deposit of a lease. */
  price: money,
  deposit: money.nullable(),
  monthlyRent: money.nullable(),
  cancelled: z.boolean(),
  /** Null where the source had no such mark yet. */
  direct: z.boolean().nullable(),
  renewal: z.boolean().nullable(),
  /** Only a share of the plot or building was sold. */
  share: z.boolean(),
  /** Above every earlier deal of its size and kind. */
  recordHigh: z.boolean(),
});
export type Transaction = z.infer<typeof transaction>;

const degrees = queryNumber.min(-180).max(180).optional();

export const searchProperties = endpoint({
  method: 'get',
  path: '/properties',
  summary: 'Finds properties by name or address, filters, region and bounds',
  access: 'public',
  query: propertyFilters.safeExtend({
    q: typedText(300)
      .refine((text) => text.normalize().length >= MIN_QUERY_LENGTH, 'needs at least 2 characters')
      .optional(),
    regionCode: regionCode.optional(),
    west: degrees,
    south: degrees,
    east: degrees,
    north: degrees,
    sort: propertySort.default('relevance'),
    ...offsetPaging,
  }),
  response: pageOf(propertySummary).extend({
    /** How many more were left out only because a filtered value is unknown. */
    unjudged: z.number().int(),
  }),
});

export const getProperty = endpoint({
  method: 'get',
  path: '/properties/:id',
  summary: 'A property, with the headline figures of each size',
  access: 'public',
  params: idParams,
  response: propertyDetail,
});

const dayOrMonth = z.union([isoDate, isoMonth], 'must be YYYY-MM-DD or YYYY-MM').optional();
const floor = queryNumber.int().min(-1000).max(1000).optional();

export const listTransactions = endpoint({
  method: 'get',
  path: '/properties/:id/transactions',
  summary: 'The deals of a property, newest first, cancelled ones too. Ranges include their ends',
  access: 'public',
  params: idParams,
  query: z.object({
    kind: dealKind.optional(),
    /** Left out or 0, every size. */
    size: queryInteger.optional(),
    from: dayOrMonth,
    to: dayOrMonth,
    minFloor: floor,
    maxFloor: floor,
    ...offsetPaging,
  }),
  response: pageOf(transaction),
});

export const similarProperty = propertySummary.extend({ distanceM: z.number().int().nullable() });
export type SimilarProperty = z.infer<typeof similarProperty>;

export const listSimilarProperties = endpoint({
  method: 'get',
  path: '/properties/:id/similar',
  summary: 'Nearby properties of the same type with a like size, the most alike first',
  access: 'public',
  params: idParams,
  query: z.object({ size: queryInteger.optional(), ...offsetPaging }),
  response: pageOf(similarProperty),
});
