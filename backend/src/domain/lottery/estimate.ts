import type { EstimateEvidence } from '@apt/contract/api/lottery';
import { addMonths } from '@apt/contract/dates';
import { median, sort, sum } from 'd3-array';

export interface ComparableSale {
  dealDate: string;
  areaM2: number;
  price: number;
}

export interface Neighbour {
  id: number;
  name: string;
  yearBuilt: number;
  distanceM: number;
}

type Reach = Pick<EstimateEvidence, 'radiusM' | 'maxAgeYears' | 'months'>;

export const WIDEST_REACH: Reach = { radiusM: 2000, maxAgeYears: 15, months: 12 };

/** Tried in turn, until one holds enough sales. */
const REACHES: Reach[] = [
  { radiusM: 1000, maxAgeYears: 10, months: 6 },
  { radiusM: 1000, maxAgeYears: 10, months: 12 },
  { radiusM: 2000, maxAgeYears: 10, months: 6 },
  { radiusM: 2000, maxAgeYears: 10, months: 12 },
  WIDEST_REACH,
];
const ENOUGH_SALES = 3;
/** So that one cheap building, sold off in bulk, does not pass for the market. */
const ENOUGH_COMPLEXES = 3;
const AREA_TOLERANCE = 0.15;

export const isWithin = (reach: Reach, noticeDate: string, { distanceM, yearBuilt }: Neighbour): boolean =>
  distanceM <= reach.radiusM && Number(noticeDate.slice(0, 4)) - yearBuilt <= reach.maxAgeYears;

/** The same day of an earlier month. It is only compared, so it need not exist. */
const monthsBefore = (date: string, months: number): string => addMonths(date, -months) + date.slice(7);

const toHundreds = (amount: number): number => Math.round(amount / 100) * 100;

/** What a home of this area fetched nearby, from sales known by the notice date. */
export function estimateMarket(
  areaM2: number,
  noticeDate: string,
  neighbours: (Neighbour & { sales: ComparableSale[] })[],
): { marketEstimate: number; evidence: EstimateEvidence } | null {
  for (const reach of REACHES) {
    const after = monthsBefore(noticeDate, reach.months);
    const isComparable = (sale: ComparableSale) =>
      sale.dealDate > after &&
      sale.dealDate <= noticeDate &&
      Math.abs(sale.areaM2 - areaM2) <= areaM2 * AREA_TOLERANCE;

    const used = neighbours
      .filter((neighbour) => isWithin(reach, noticeDate, neighbour))
      .map(({ sales, ...neighbour }) => ({
        ...neighbour,
        prices: sales.filter(isComparable).map((sale) => (sale.price * areaM2) / sale.areaM2),
      }))
      .filter(({ prices }) => prices.length > 0);
    const dealCount = sum(used, ({ prices }) => prices.length);
    if (dealCount < ENOUGH_SALES || (used.length < ENOUGH_COMPLEXES && reach !== WIDEST_REACH)) continue;

    const complexes = sort(used, ({ distanceM }) => distanceM).map(({ id, name, yearBuilt, prices }) => ({
      id: String(id),
      name,
      yearBuilt,
      dealCount: prices.length,
      price: toHundreds(median(prices)!),
    }));
    return {
      marketEstimate: toHundreds(median(used.flatMap(({ prices }) => prices))!),
      evidence: { ...reach, dealCount, complexes },
    };
  }
  return null;
}
