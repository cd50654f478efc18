import type { DealKind, PropertyType } from '@apt/contract/vocabulary';

/** The ministry publishes offices, shops and commercial buildings together, and each other type alone. */
export type Market = Exclude<PropertyType, 'office' | 'shop'>;

/** It publishes jeonse and monthly rents together. */
export type Trade = 'sale' | 'rent';

/** One market of one district. Nothing in a book depends on another book. */
export interface Book {
  districtCode: string;
  market: Market;
}

/** One month of a book's sales or rents, as one call to the ministry's API gives it. */
export interface Page {
  trade: Trade;
  month: string;
}

export const marketOf = (type: PropertyType): Market =>
  type === 'office' || type === 'shop' ? 'commercial' : type;
export const typesOf = (market: Market): PropertyType[] =>
  market === 'commercial' ? ['commercial', 'office', 'shop'] : [market];

export const tradeOf = (kind: DealKind): Trade => (kind === 'sale' ? 'sale' : 'rent');
export const kindsOf = (trade: Trade): DealKind[] => (trade === 'sale' ? ['sale'] : ['lease', 'monthly']);

export const bookOf = ({ districtCode, type }: { districtCode: string; type: PropertyType }): Book => ({
  districtCode,
  market: marketOf(type),
});

export const bookKey = ({ districtCode, market }: Book): string => `${districtCode} ${market}`;
export const pageKey = ({ trade, month }: Page): string => `${trade} ${month}`;
