import type { DealKind } from '@apt/contract/vocabulary';

/** One agency's offer of a home on one partner's portal. */
export interface Advert {
  partner: string;
  advertId: string;
  propertyId: number;
  kind: DealKind;
  areaM2: number;
  size: number;
  floor: number | null;
  /** The asking price, or the deposit of a lease. */
  price: number;
  monthlyRent: number | null;
  agency: string | null;
  phone: string | null;
  link: string | null;
}

/** From `since` up to but not including `until`, which is null while the latest feed has it. */
export interface Period {
  since: string;
  until: string | null;
}

export type Span = Advert & Period;

export const covers = ({ since, until }: Period, day: string): boolean =>
  since <= day && (until === null || day < until);
