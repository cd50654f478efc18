import { sizeOf } from '@apt/contract/sizes';
import type { DealKind } from '@apt/contract/vocabulary';

export interface DealTerms {
  kind: DealKind;
  dealDate: string;
  areaM2: number;
  floor: number | null;
  /** The sale price, or the deposit of a lease. */
  price: number;
  monthlyRent: number | null;
}

export interface DealFacts extends DealTerms {
  cancelled: boolean;
  direct: boolean | null;
  renewal: boolean | null;
  share: boolean;
}

export interface ReportedDeal extends DealFacts {
  sightingId: number;
  propertyId: number;
}

export interface StoredDeal extends ReportedDeal {
  id: number;
  /** Hidden, and kept so that the deal has its id again if it comes back. */
  withdrawn: boolean;
}

/** The data team's word on a deal. */
export interface Correction {
  dealId: number;
  /** The terms under which imports may go on reporting it. */
  reported: DealTerms;
  fields: Partial<DealFacts>;
}

/** Deals have no id at their source. Those of one group differ only in number. */
export const groupOf = (deal: DealTerms & { propertyId: number }): string =>
  `${deal.propertyId} ${deal.kind} ${deal.dealDate} ${sizeOf(deal.areaM2)} ${deal.floor} ${deal.price} ${deal.monthlyRent}`;

/** What can differ within a group. */
export const detailsOf = (deal: DealFacts): string =>
  `${deal.cancelled} ${deal.areaM2} ${deal.direct} ${deal.renewal} ${deal.share}`;
