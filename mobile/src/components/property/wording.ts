import type { PropertySummary } from '@apt/contract/api/properties';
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
