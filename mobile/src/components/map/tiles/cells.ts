import type { TileAddress } from '@apt/contract/tiles';
import { cross, range, sort } from 'd3-array';
import { worldSize, type Frame } from '../camera';

/** Phones draw each SVG into a bitmap of its size, so a cell stays under this however far its tile is enlarged. */
const LARGEST_CELL = 640;

/** The squares of the map that a frame and its margin touch, the nearest to its middle first. */
export function cellsOf({ x, y, zoom, width, height }: Frame, margin: number): TileAddress[] {
  const level = Math.ceil(Math.log2(worldSize(zoom) / LARGEST_CELL));
  const across = 2 ** level;
  function spanned(middle: number, points: number): number[] {
    const half = (points / 2 + margin) / worldSize(zoom);
    return range(Math.floor((middle - half) * across), (middle + half) * across);
  }
  return sort(
    cross(spanned(x, width), spanned(y, height), (column, row) => ({ level, column, row })),
    ({ column, row }) => Math.hypot(column + 0.5 - x * across, row + 0.5 - y * across),
  );
}
