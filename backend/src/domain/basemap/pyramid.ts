import { project } from '@apt/contract/mercator';
import type { TileAddress } from '@apt/contract/tiles';
import { cross, range } from 'd3-array';
import type { Bounds } from '../properties/catalogue';

export const KOREA: Bounds = { west: 124.5, south: 33, east: 132, north: 38.7 };

export function tilesOver({ west, south, east, north }: Bounds, level: number): TileAddress[] {
  const [from, to] = [project({ lat: north, lng: west }), project({ lat: south, lng: east })];
  const spanned = (axis: 'x' | 'y') => range(Math.floor(from[axis] * 2 ** level), to[axis] * 2 ** level);
  return cross(spanned('x'), spanned('y'), (column, row) => ({ level, column, row }));
}

export const childrenOf = ({ level, column, row }: TileAddress): TileAddress[] =>
  cross([0, 1], [0, 1], (right, down) => ({
    level: level + 1,
    column: column * 2 + right,
    row: row * 2 + down,
  }));
