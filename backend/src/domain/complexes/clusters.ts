import { ascending, least } from 'd3-array';
import { compareDescriptions, type Sighting } from './sighting';

/** Sightings that are taken to be one property. */
export type Cluster = Sighting[];

export const inFixedOrder = (clusters: Cluster[]): Cluster[] =>
  clusters.toSorted((one, other) =>
    compareDescriptions(least(one, compareDescriptions)!, least(other, compareDescriptions)!),
  );

/** Sightings, each in one cluster, that are joined step by step. */
export class Clusters {
  private readonly homes: Map<Sighting, Cluster>;

  constructor(clusters: Cluster[]) {
    this.homes = new Map();
    for (const cluster of clusters) for (const sighting of cluster) this.homes.set(sighting, cluster);
  }

  all(): Cluster[] {
    return [...new Set(this.homes.values())];
  }

  holding(sightings: Sighting[]): Cluster[] {
    return [...new Set(sightings.map((sighting) => this.homes.get(sighting)!))];
  }

  join(kept: Cluster, other: Cluster): void {
    for (const sighting of other) {
      kept.push(sighting);
      this.homes.set(sighting, kept);
    }
  }

  /** For each key that several clusters of one type share, the sightings that have it. */
  sharing(keysOf: (sighting: Sighting) => string[]): Sighting[][] {
    const byKey = new Map<string, Sighting[]>();
    for (const sighting of this.homes.keys()) {
      for (const key of keysOf(sighting)) {
        const typedKey = sighting.type + key;
        if (!byKey.get(typedKey)?.push(sighting)) byKey.set(typedKey, [sighting]);
      }
    }
    return [...byKey]
      .filter(([, sightings]) => sightings.length > 1 && this.holding(sightings).length > 1)
      .sort(([one], [other]) => ascending(one, other))
      .map(([, sightings]) => sightings);
  }
}

export const anyPair = (one: Cluster, other: Cluster, test: (a: Sighting, b: Sighting) => boolean): boolean =>
  one.some((a) => other.some((b) => test(a, b)));
