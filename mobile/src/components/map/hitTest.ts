import type { Point } from '@apt/contract/mercator';
import { least, sum } from 'd3-array';
import { polygonArea, polygonContains } from 'd3-polygon';
import { offsetFrom } from './camera';
import type { Box } from './markerBoxes';
import type { Scene } from './scene';
import type { MapMarker } from './types';

/** Half of a thumb's 44 points. */
const REACH = 22;

const distanceTo = ({ left, top, width, height }: Box, { x, y }: Point): number =>
  Math.hypot(Math.max(left - x, 0, x - left - width), Math.max(top - y, 0, y - top - height));

export function markerAt({ frame, placed, dots }: Scene, place: Point): MapMarker | undefined {
  const point = offsetFrom(frame, place);
  const nearest = least(
    placed.filter(({ marker }) => marker),
    ({ box }) => distanceTo(box, point),
  );
  if (!nearest) return undefined;
  const distance = distanceTo(nearest.box, point);
  const slack = Math.max(0, REACH - nearest.box.height / 2);
  const dotIsNearer = dots.some(({ x, y }) => Math.hypot(x - point.x, y - point.y) < distance);
  return distance <= slack && !dotIsNearer ? nearest.marker : undefined;
}

/** The nearest dot within reach, or else the smallest outline around the place. */
export function dotOrOutlineAt({ frame, dots, outlines }: Scene, place: Point): MapMarker | undefined {
  const { x, y } = offsetFrom(frame, place);
  const distanceOf = (dot: Point) => Math.hypot(dot.x - x, dot.y - y);
  const dot = least(dots, distanceOf);
  if (dot && distanceOf(dot) <= REACH) return dot.marker;

  const around = outlines.filter(
    ({ rings }) => rings.filter((ring) => polygonContains(ring, [x, y])).length % 2 === 1,
  );
  return least(around, ({ rings }) => sum(rings, (ring) => Math.abs(polygonArea(ring))))?.marker;
}
