import type { TileAddress } from '@apt/contract/tiles';
import { cross, range, sort } from 'd3-array';
import { PixelRatio, Platform } from 'react-native';
import { worldSize, type Frame } from '../camera';

/** In points, unless there is no finer tile. */
const LARGEST_TILE = 640;
/** Phones draw each SVG into a bitmap of its size, so on a dense screen a tile is cut into cells of 1,280 pixels at most. */
const LARGEST_CELL = Platform.OS === 'web' ? LARGEST_TILE : Math.min(LARGEST_TILE, 1280 / PixelRatio.get());

const levelOf = (zoom: number, largestSide: number): number =>
  Math.ceil(Math.log2(worldSize(zoom) / largestSide));

export const tileLevelAt = (zoom: number): number => levelOf(zoom, LARGEST_TILE);

/** The squares of the map that a frame and its margin touch, the nearest to its middle first. */
export function cellsOf({ x, y, zoom, width, height }: Frame, margin: number): TileAddress[] {
  const level = levelOf(zoom, LARGEST_CELL);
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
