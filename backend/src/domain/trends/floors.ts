import type { FloorBand, Trend } from '@apt/contract/api/trends';
import { max } from 'd3-array';
import type { DealsByKind } from '../market/deals';

/** Thirds of the highest floor that was ever traded, since no source gives a building's height. */
export function floorBands(deals: DealsByKind): Trend['floors'] {
  const top = max(Object.values(deals), (ofKind) => max(ofKind, ({ floor }) => floor)) ?? 0;
  return top < 3 ? null : { low: Math.round(top / 3), middle: Math.round((2 * top) / 3), high: top };
}

export function bandOf(floor: number | null, floors: Trend['floors']): FloorBand | null {
  if (floor === null || floors === null) return null;
  return floor <= floors.low ? 'low' : floor <= floors.middle ? 'middle' : 'high';
}
