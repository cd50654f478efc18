import type { Outline } from '@apt/contract/geometry';
import { groups, mean, range, sort, sum } from 'd3-array';
import { polygonHull } from 'd3-polygon';
import { indexSurroundings, type Position } from '../surroundings';

const RADIUS_M = 300;
const MIN_ACADEMIES = 10;

/** About 50 m. Counting by block keeps the work bounded however many academies share a building. */
const BLOCK_DEGREES = 0.0005;
const ROUNDING = range(8).map((step) => (step * Math.PI) / 4);

export interface AcademyCluster extends Position {
  count: number;
  outline: Outline;
}

const middleOf = (points: Position[]): Position => ({
  lat: mean(points, ({ lat }) => lat)!,
  lng: mean(points, ({ lng }) => lng)!,
});

function outlineAround(points: Position[]): Outline {
  const padded = points.flatMap(({ lat, lng }) =>
    ROUNDING.map((angle): [number, number] => [
      lng + Math.cos(angle) * BLOCK_DEGREES,
      lat + Math.sin(angle) * BLOCK_DEGREES,
    ]),
  );
  const hull = polygonHull(padded)!;
  return { type: 'Polygon', coordinates: [[...hull, hull[0]!]] };
}

/** Academy districts, the largest first: the densest spot takes the academies around it, then the next. */
export function clusterAcademies<Academy extends Position>(
  academies: Academy[],
): { clusters: AcademyCluster[]; scattered: Academy[] } {
  const blocks = groups(
    academies,
    ({ lat, lng }) => `${Math.floor(lat / BLOCK_DEGREES)} ${Math.floor(lng / BLOCK_DEGREES)}`,
  ).map(([, members]) => ({ ...middleOf(members), members }));
  const around = indexSurroundings(blocks);
  const neighbourhoods = blocks.map((block) => around(block, RADIUS_M).map(({ place }) => place));
  const free = new Set(blocks);

  const clusters: AcademyCluster[] = [];
  for (const neighbourhood of sort(neighbourhoods, (near) => -sum(near, ({ members }) => members.length))) {
    const taken = neighbourhood.filter((block) => free.has(block));
    const members = taken.flatMap((block) => block.members);
    if (members.length < MIN_ACADEMIES) continue;
    for (const block of taken) free.delete(block);
    clusters.push({ ...middleOf(members), count: members.length, outline: outlineAround(taken) });
  }
  return {
    clusters: sort(clusters, ({ count }) => -count),
    scattered: [...free].flatMap(({ members }) => members),
  };
}
