import { toMonthNumber } from '@apt/contract/dates';
import { least, sort } from 'd3-array';
import { metresBetween } from '../surroundings';
import { isPlaced, type Catalogue } from './catalogue';
import type { CatalogueEntry, Match } from './entry';

/** About two kilometres each way. */
const REACH_DEGREES = 0.02;
const SIZE_TOLERANCE = 0.15;
const ENOUGH_IN_DONG = 10;

export interface Neighbour extends Match {
  distanceM: number | null;
}

const distanceBetween = (a: CatalogueEntry, b: CatalogueEntry): number | null =>
  isPlaced(a) && isPlaced(b) ? Math.round(metresBetween(a, b)) : null;

function surroundings(catalogue: Catalogue, subject: CatalogueEntry): Iterable<CatalogueEntry> {
  const inDong = catalogue.inRegion(subject.regionCode);
  if (!isPlaced(subject))
    return inDong.length >= ENOUGH_IN_DONG ? inDong : catalogue.inRegion(subject.districtCode);
  const { lat, lng } = subject;
  const around = catalogue.within({
    west: lng - REACH_DEGREES,
    south: lat - REACH_DEGREES,
    east: lng + REACH_DEGREES,
    north: lat + REACH_DEGREES,
  });
  return new Set([...around, ...inDong]);
}

/**
 * One step is a kilometre, eight years of age, a tenth of the size, a complex e times as large, or a last sale two
 * years old. Price plays no part: neighbours chosen for a like price would always make the price look fair.
 */
function unlikeness(
  subject: CatalogueEntry,
  size: number,
  { property, headline, distanceM }: Neighbour,
): number {
  const { size: theirSize, asOf, dealDate } = headline!;
  const usualDistanceM = property.regionCode === subject.regionCode ? 1000 : 3000;
  return (
    (distanceM ?? usualDistanceM) / 1000 +
    (subject.yearBuilt && property.yearBuilt ? Math.abs(subject.yearBuilt - property.yearBuilt) / 8 : 1) +
    (10 * Math.abs(theirSize - size)) / (size || 1) +
    Math.abs(Math.log((property.prominence + 1) / (subject.prominence + 1))) +
    (toMonthNumber(asOf) - toMonthNumber(dealDate)) / 24
  );
}

/** Properties of the same type nearby that have sold a like size, the most alike first. */
export function similarTo(catalogue: Catalogue, subject: CatalogueEntry, size: number): Neighbour[] {
  const neighbours: Neighbour[] = [];
  for (const property of surroundings(catalogue, subject)) {
    if (property === subject || property.type !== subject.type) continue;
    const headline = least(property.headlines.sale, (sale) => Math.abs(sale.size - size));
    if (headline && Math.abs(headline.size - size) <= size * SIZE_TOLERANCE)
      neighbours.push({ property, headline, distanceM: distanceBetween(subject, property) });
  }
  return sort(neighbours, (neighbour) => unlikeness(subject, size, neighbour));
}
