import { z } from 'zod';
import { endpoint } from '../endpoint';
import { idParams, money, queryFlag, regionCode } from '../fields';
import { offsetPaging, pageOf } from '../paging';

const priceGap = {
  /** The highest price of the unit type. */
  supplyPrice: money.nullable(),
  /** As of the notice date. */
  marketEstimate: money.nullable(),
  /** (marketEstimate − supplyPrice) ÷ marketEstimate × 100, unrounded. Null without either price. */
  gapPct: z.number().nullable(),
};

const offering = z.object({
  id: z.string(),
  noticeNo: z.string(),
  /** In which applications open: `2025-Q3`. */
  quarter: z.string(),
  name: z.string(),
  address: z.string(),
  regionCode: z.string().nullable(),
  regionName: z.string().nullable(),
  /** False for rental homes, which have no gap. */
  forSale: z.boolean(),
  totalUnits: z.number().int().nullable(),
  noticeDate: z.string(),
  applyStart: z.string(),
  applyEnd: z.string(),
  resultDate: z.string().nullable(),
  moveInMonth: z.string().nullable(),
  url: z.string().nullable(),
  status: z.enum(['upcoming', 'open', 'closed']),
  /** The size to which the prices belong: the one with the most units. */
  size: z.number().int().nullable(),
  ...priceGap,
  belowMarket: z.boolean(),
});
export type LotteryOffering = z.infer<typeof offering>;

const evidence = z.object({
  radiusM: z.number().int(),
  maxAgeYears: z.number().int(),
  months: z.number().int(),
  dealCount: z.number().int(),
  /** The complexes whose sales were used, nearest first, each with its median scaled to the offered area. */
  complexes: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      yearBuilt: z.number().int(),
      dealCount: z.number().int(),
      price: money,
    }),
  ),
});
export type EstimateEvidence = z.infer<typeof evidence>;

const unitType = z.object({
  unitType: z.string(),
  areaM2: z.number(),
  units: z.number().int().nullable(),
  ...priceGap,
});
export type PricedUnitType = z.infer<typeof unitType>;

const offeringDetail = offering.extend({ unitTypes: z.array(unitType), evidence: evidence.nullable() });
export type LotteryOfferingDetail = z.infer<typeof offeringDetail>;

export const listOfferings = endpoint({
  method: 'get',
  path: '/lottery',
  summary: 'Housing-lottery offerings: open, then upcoming, then closed',
  access: 'public',
  query: z.object({
    quarter: z
      .string()
      .regex(/^(\d{4}-Q[1-4])?$/, 'must be a quarter such as 2025-Q3')
      .optional(),
    belowMarket: queryFlag.default(false),
    regionCode: regionCode.optional(),
    ...offsetPaging,
  }),
  response: pageOf(offering),
});

export const listQuarters = endpoint({
  method: 'get',
  path: '/lottery/quarters',
  summary: 'The quarters that have offerings, latest first',
  access: 'public',
  response: z.object({ quarters: z.array(z.string()) }),
});

export const getOffering = endpoint({
  method: 'get',
  path: '/lottery/:id',
  summary: 'One offering, with its unit types and the sales behind its estimate',
  access: 'public',
  params: idParams,
  response: offeringDetail,
});
