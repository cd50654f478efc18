import { least } from 'd3-array';
import type { Cluster } from './clusters';
import type { Sighting } from './sighting';

export interface PropertyMerge {
  keptId: number;
  removedId: number;
}

/** An id stays with the sighting that had it first. A cluster with none is new, and one with several is a merge. */
export function inheritIds(clusters: Cluster[]): { ids: (number | undefined)[]; merges: PropertyMerge[] } {
  const holders = new Map<number, Sighting>();
  for (const sighting of clusters.flat()) {
    const { propertyId, id } = sighting;
    if (propertyId && id < (holders.get(propertyId)?.id ?? Infinity)) holders.set(propertyId, sighting);
  }

  const merges: PropertyMerge[] = [];
  const ids = clusters.map((cluster) => {
    const held = cluster.filter((sighting) => holders.get(sighting.propertyId) === sighting);
    const keeper = held.find(({ merge }) => merge?.kept) ?? least(held, ({ propertyId }) => propertyId);
    for (const other of held) {
      if (other !== keeper) merges.push({ keptId: keeper!.propertyId, removedId: other.propertyId });
    }
    return keeper?.propertyId;
  });
  return { ids, merges };
}

/** Ties the sightings of two properties together for good. */
export const markMerged = (sightings: Sighting[], { keptId, removedId }: PropertyMerge): Sighting[] =>
  sightings.map((sighting) => {
    if (sighting.propertyId !== keptId && sighting.propertyId !== removedId) return sighting;
    return {
      ...sighting,
      merge: { into: keptId, kept: sighting.propertyId === keptId && sighting.merge?.kept !== false },
    };
  });
