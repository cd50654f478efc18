import type {
  Headline,
  LatestDeal,
  PropertySort,
  PropertySummary,
  SizeDetail,
} from '@apt/contract/api/properties';
import { pricePerM2 } from '@apt/contract/sizes';
import type { Format } from '@/i18n/format';
import { usePropertyText } from '@/i18n/property';

const t = usePropertyText.now;

export const joinFacts = (...facts: (string | false | null | undefined)[]): string =>
  facts.filter(Boolean).join(' · ');

export const floorText = (floor: number | null): string | null =>
  floor === null ? null : t(floor < 0 ? 'basement' : 'floor', { floor: Math.abs(floor) });

export const perAreaText = (price: number, format: Format): string =>
  t('perArea', { price: format.money(price) });

/** A price, a deposit with its rent, or for size 0 a price by the m². */
export function priceText(
  { price, monthlyRent, size }: { price: number | null; monthlyRent?: number | null; size?: number },
  format: Format,
): string {
  if (price !== null && monthlyRent) return format.rent(price, monthlyRent);
  return price !== null && size === 0 ? perAreaText(price, format) : format.money(price);
}

export const buildingFacts = ({ households, yearBuilt }: PropertySummary, format: Format): string[] => [
  ...(households === null ? [] : [t('households', { total: format.count(households) })]),
  ...(yearBuilt === null ? [] : [t('built', { year: yearBuilt })]),
];

export { isOldDeal } from '@apt/contract/dealAge';

/** `330㎡ 39억 6,000`, for a deal that is otherwise shown by the m². */
export const wholeDealText = ({ whole }: LatestDeal, format: Format): string | null =>
  whole && `${format.area(whole.areaM2)} ${format.money(whole.price)}`;

export const dealFacts = (deal: LatestDeal, format: Format): string =>
  joinFacts(format.date(deal.dealDate), floorText(deal.floor), wholeDealText(deal, format));

export const marketRangeText = ({ marketLow, marketHigh }: SizeDetail, format: Format): string | null =>
  marketLow === null
    ? null
    : t('range', { low: format.money(marketLow, 'short'), high: format.money(marketHigh, 'short') });

/** The figure that a list is sorted by, where its rows do not show it anyway. */
export function sortedFigure(
  headline: Headline | null,
  sort: PropertySort | undefined,
  format: Format,
): string | undefined {
  if (!headline) return undefined;
  if (sort === 'lowPricePerArea') return perAreaText(pricePerM2(headline.price, headline.size), format);
  if (sort === 'yearRise') return t('yearChange', { change: format.change(headline.yearChangePct) });
  if (sort === 'peakFall') return t('fromPeak', { change: format.change(headline.fromPeakPct) });
  return sort === 'leaseRatio' ? t('leaseRatio', { ratio: format.percent(headline.leaseRatio) }) : undefined;
}
