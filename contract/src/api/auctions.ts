import { z } from 'zod';
import { endpoint } from '../endpoint';
import { idParams, money, regionCode } from '../fields';
import { offsetPaging, pageOf } from '../paging';
import { propertyType } from '../vocabulary';

export const AUCTION_STATUSES = ['scheduled', 'failed', 'sold', 'withdrawn'] as const;
const auctionStatus = z.enum(AUCTION_STATUSES);
export type AuctionStatus = z.infer<typeof auctionStatus>;

const right = z.object({
  /** The right as the file names it. */
  item: z.string(),
  kind: z.enum([
    'mortgage',
    'seizure',
    'provisionalSeizure',
    'securityRegistration',
    'opening',
    'jeonseRight',
    'registeredLease',
    'superficies',
    'easement',
    'injunction',
    'demolitionInjunction',
    'transferRegistration',
    'lien',
    'statutorySuperficies',
    'other',
    'tenant',
  ]),
  holder: z.string().nullable(),
  date: z.string().nullable(),
  amount: money.nullable(),
  /** True only when it is known to end with the sale. */
  extinguished: z.boolean(),
  risk: z.enum(['low', 'med', 'high']),
  reason: z.enum([
    'baseline',
    'moneyClaim',
    'afterBaseline',
    'claimedPayment',
    'juniorTenant',
    'endsByStatement',
    'seniorTenantRepaid',
    'orderUnknown',
    'notJudged',
    'beforeBaseline',
    'threatensTitle',
    'survivesAnyOrder',
    'seniorTenantNoClaim',
    'seniorTenantShort',
    'survivesByStatement',
  ]),
  /** The deposit that the buyer would owe. Null when one may be owed and its amount is not known. */
  assumedDeposit: money.nullable(),
});
export type Right = z.infer<typeof right>;

const bidBasis = z.object({
  /** The expected price over value, at this round. */
  ratio: z.number(),
  /** The imported results behind `ratio`. The fewer they are, the more a published prior counts. */
  pastResults: z.number().int(),
  /** The limit to which the bid was moved. */
  limit: z.enum(['minBid', 'cap']).nullable(),
  /** An end of the range was moved to a limit. */
  rangeLimited: z.boolean(),
});
export type BidBasis = z.infer<typeof bidBasis>;

const auction = z.object({
  id: z.string(),
  propertyId: z.string().nullable(),
  court: z.string(),
  caseNo: z.string(),
  itemNo: z.number().int(),
  type: propertyType,
  name: z.string(),
  address: z.string(),
  areaM2: z.number().nullable(),
  floor: z.number().int().nullable(),
  appraisal: money,
  minBid: money,
  saleDate: z.string(),
  round: z.number().int(),
  status: auctionStatus,
  winningBid: money.nullable(),
  /** Of this size in `marketMonth`: the month of the sale, or the last with data. */
  marketPrice: z.number().int().nullable(),
  marketMonth: z.string().nullable(),
  /** These four are null for a withdrawn case. */
  suggestedBid: z.number().int().nullable(),
  suggestedLow: z.number().int().nullable(),
  suggestedHigh: z.number().int().nullable(),
  bidBasis: bidBasis.nullable(),
  /** The sum of the known deposits that the buyer would owe. */
  assumedDeposit: z.number().int(),
  /** Oldest first. Empty when none were imported, which does not mean that there are none. */
  rights: z.array(right),
});
export type Auction = z.infer<typeof auction>;

export const listAuctions = endpoint({
  method: 'get',
  path: '/auctions',
  summary: 'Court auctions: coming sales, soonest first, and then the others, latest first',
  access: 'public',
  query: z.object({ status: auctionStatus.optional(), regionCode: regionCode.optional(), ...offsetPaging }),
  response: pageOf(auction),
});

export const getAuction = endpoint({
  method: 'get',
  path: '/auctions/:id',
  summary: 'One case, with its suggested bid and rights analysis',
  access: 'public',
  params: idParams,
  response: auction,
});
