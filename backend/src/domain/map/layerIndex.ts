import type { LayerItem, MapViewport } from '@apt/contract/api/map';
import type { Outline } from '@apt/contract/geometry';
import { extent } from 'd3-array';
import Flatbush from 'flatbush';
import simplify from 'simplify-js';

// Together these keep an answer under 30 KB gzipped.
const MAX_ITEMS = 250;
const MAX_CORNERS = 3000;

/** In points on the screen. */
const SPACING = 22;
const SMALLEST_OUTLINE = 8;
const OUTLINE_TOLERANCE = 0.7;

const polygonsOf = ({ type, coordinates }: Outline) => (type === 'Polygon' ? [coordinates] : coordinates);

function boxOf({ lat, lng, outline }: LayerItem): [number, number, number, number] {
  const corners = outline ? polygonsOf(outline).flat(2) : [];
  const [west = lng, east = lng] = extent(corners, (corner) => corner[0]);
  const [south = lat, north = lat] = extent(corners, (corner) => corner[1]);
  return [west, south, east, north];
}

function simplified(outline: Outline, tolerance: number): number[][][][] {
  const simplifyRing = (ring: number[][]) =>
    simplify(
      ring.map(([x = 0, y = 0]) => ({ x, y })),
      tolerance,
    ).map(({ x, y }) => [Number(x.toFixed(5)), Number(y.toFixed(5))]);
  return polygonsOf(outline)
    .map((rings) => rings.map(simplifyRing).filter((ring) => ring.length >= 4))
    .filter((rings) => rings.length > 0);
}

/** The items of one layer, given with the most important first. */
export class LayerIndex {
  private readonly boxes?: Flatbush;
  private readonly spans: number[] = [];

  constructor(readonly items: LayerItem[]) {
    if (items.length === 0) return;
    this.boxes = new Flatbush(items.length);
    for (const [west, south, east, north] of items.map(boxOf)) {
      this.boxes.add(west, south, east, north);
      this.spans.push(Math.max(east - west, north - south));
    }
    this.boxes.finish();
  }

  /** Outlines too small to see become points, and of points too close to tell apart the first stays. */
  view({ west, south, east, north, zoom }: MapViewport): { items: LayerItem[]; total: number } {
    const found = Uint32Array.from(this.boxes?.search(west, south, east, north) ?? []).sort();
    const degreesPerPoint = 360 / (256 * 2 ** zoom);
    const cellOf = (degrees: number) => Math.floor(degrees / (SPACING * degreesPerPoint));
    const takenCells = new Set<string>();
    const items: LayerItem[] = [];
    let corners = 0;

    for (const position of found) {
      if (items.length === MAX_ITEMS) break;
      const { outline, ...item } = this.items[position]!;
      const drawable =
        outline && corners < MAX_CORNERS && this.spans[position]! >= SMALLEST_OUTLINE * degreesPerPoint;
      const coordinates = drawable ? simplified(outline, OUTLINE_TOLERANCE * degreesPerPoint) : [];
      const cell = `${cellOf(item.lng)} ${cellOf(item.lat)}`;
      if (coordinates.length > 0) {
        items.push({ ...item, outline: { type: 'MultiPolygon', coordinates } });
        corners += coordinates.flat(2).length;
      } else if (!takenCells.has(cell)) {
        items.push(item);
        takenCells.add(cell);
      }
    }
    return { items, total: found.length };
  }
}
