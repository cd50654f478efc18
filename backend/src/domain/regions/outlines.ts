import type { Outline } from '@apt/contract/geometry';
import { extent, greatest } from 'd3-array';
import { polygonArea, polygonCentroid, polygonContains } from 'd3-polygon';
import Flatbush from 'flatbush';

export interface RegionOutline {
  code: string;
  geometry: Outline;
}

type Ring = [number, number][];

const polygonsOf = (outline: Outline): Ring[][] =>
  (outline.type === 'Polygon' ? [outline.coordinates] : outline.coordinates) as Ring[][];

const toMetre = (degrees: number): number => Math.round(degrees * 1e5) / 1e5;

export const roundedToMetre = (outline: Outline): Outline => ({
  type: 'MultiPolygon',
  coordinates: polygonsOf(outline).map((rings) =>
    rings.map((ring) => ring.map((point) => point.map(toMetre))),
  ),
});

/** The centre of the largest part, so that islands do not pull it out to sea. */
export function centreOf(outline: Outline): { lat: number; lng: number } {
  const shores = polygonsOf(outline).map(([shore]) => shore!);
  const largest = greatest(shores, (ring) => Math.abs(polygonArea(ring)))!;
  const [lng, lat] = polygonArea(largest) === 0 ? largest[0]! : polygonCentroid(largest);
  return { lat: toMetre(lat), lng: toMetre(lng) };
}

/** Gives the code of the outline that holds a point. */
export function indexOutlines(outlines: RegionOutline[]): (lat: number, lng: number) => string | undefined {
  const parts = outlines.flatMap(({ code, geometry }) =>
    polygonsOf(geometry).map(([shore, ...holes]) => ({ code, shore: shore!, holes })),
  );
  const boxes = new Flatbush(parts.length);
  for (const { shore } of parts) {
    const [west, east] = extent(shore, ([lng]) => lng);
    const [south, north] = extent(shore, ([, lat]) => lat);
    boxes.add(west!, south!, east, north);
  }
  boxes.finish();

  return (lat, lng) => {
    const holds = (ring: Ring) => polygonContains(ring, [lng, lat]);
    const near = boxes.search(lng, lat, lng, lat).map((index) => parts[index]!);
    return near.find(({ shore, holes }) => holds(shore) && !holes.some(holds))?.code;
  };
}
