import { ascending, flatGroup, sort } from 'd3-array';
import type { Advert } from './advert';

/** The adverts of one home, cheapest first. */
export type Home = [Advert, ...Advert[]];

export type Asking = Pick<Advert, 'price' | 'monthlyRent'>;

/** Agencies lag one another in passing on an owner's new price. */
const PRICE_TOLERANCE = 0.05;

/** Rent leads, as that is how monthly offers are compared. */
export const byAsking = (one: Asking, other: Asking): number =>
  (one.monthlyRent ?? 0) - (other.monthlyRent ?? 0) || one.price - other.price;

export const advertKey = ({ partner, advertId }: Advert): string => `${partner}:${advertId}`;

const cheapestFirst = (one: Advert, other: Advert): number =>
  byAsking(one, other) || ascending(one.partner, other.partner) || ascending(one.advertId, other.advertId);

export const placeOf = ({ propertyId, kind, size, areaM2, floor }: Advert): string =>
  `${propertyId} ${kind} ${size || areaM2} ${floor}`;

const isNear = (one: number, other: number, tolerance: number): boolean =>
  Math.abs(one - other) <= tolerance * Math.min(one, other);

/** No feed names the unit, so a home is known by its size, floor and price. Without a floor, the price must be equal. */
export function asksAlike(one: Advert, other: Advert): boolean {
  const tolerance = one.floor === null && one.size > 0 ? 0 : PRICE_TOLERANCE;
  return (
    isNear(one.price, other.price, tolerance) &&
    isNear(one.monthlyRent ?? 0, other.monthlyRent ?? 0, tolerance)
  );
}

/** An agency's two adverts on one portal are two homes. */
const canJoin = (home: Home, advert: Advert): boolean =>
  asksAlike(home[0], advert) &&
  !home.some(({ partner, agency }) => partner === advert.partner && agency === advert.agency);

/** Cheapest first. */
export function groupIntoHomes(adverts: Advert[]): Home[] {
  const homes: Home[] = [];
  const homesByPlace = new Map<string, Home[]>();
  for (const advert of sort(adverts, cheapestFirst)) {
    const place = placeOf(advert);
    const neighbours = homesByPlace.get(place) ?? [];
    if (neighbours.find((home) => canJoin(home, advert))?.push(advert)) continue;
    const home: Home = [advert];
    homes.push(home);
    neighbours.push(home);
    homesByPlace.set(place, neighbours);
  }
  return homes;
}

/** Land and whole buildings are compared by the m². */
export const comparablePrice = ({ size, price, areaM2 }: Advert): number =>
  size === 0 ? price / areaM2 : price;

/** The count and lowest price of each property, size and kind. */
export function summariseHomes(adverts: Advert[]) {
  const books = flatGroup(
    adverts,
    ({ propertyId }) => propertyId,
    ({ size }) => size,
    ({ kind }) => kind,
  );
  return books.map(([propertyId, size, kind, own]) => {
    const homes = groupIntoHomes(own).map(([cheapest]) => cheapest);
    const lowest = (size === 0 ? sort(homes, comparablePrice) : homes)[0]!;
    return {
      propertyId,
      size,
      kind,
      count: homes.length,
      lowestPrice: Math.round(comparablePrice(lowest)),
      lowestRent: lowest.monthlyRent,
    };
  });
}

export type HomesListed = ReturnType<typeof summariseHomes>[number];
