import { max } from 'd3-array';
import { anyPair, inFixedOrder, type Cluster, type Clusters } from './clusters';
import { areNumberedApart, differ, nameLikeness, narrow, siteKeysOf } from './likeness';
import { areRivals } from './rivals';

/** No real lot holds more, and the work below grows with the cube of their number. */
const MOST_ON_ONE_SITE = 40;

const yearsOf = (cluster: Cluster): number[] => cluster.flatMap(({ yearBuilt }) => yearBuilt ?? []);
const sizesOf = (cluster: Cluster): number[] => [...new Set(cluster.flatMap(({ sizes }) => sizes))];

function canShareYear(one: Cluster, other: Cluster): boolean {
  const [years, otherYears] = [yearsOf(one), yearsOf(other)];
  return years.length === 0 || otherYears.length === 0 || years.some((year) => otherYears.includes(year));
}

const areApart = (one: Cluster, other: Cluster): boolean =>
  !canShareYear(one, other) ||
  areRivals(one, other) ||
  !anyPair(one, other, (a, b) => !areNumberedApart(a.name, b.name) && !differ(a.village, b.village));

const canBeOne = (clusters: Cluster[]): boolean =>
  clusters.every((one, index) => clusters.slice(0, index).every((other) => !areApart(one, other)));

const sharedName = (one: Cluster, other: Cluster): number =>
  max(one, (a) => max(other, (b) => nameLikeness(a.name, b.name)))!;

/** 1 if most sizes of one are sizes of the other. Some sources round areas, so the next size counts too. */
function sharedSizes(one: Cluster, other: Cluster): number {
  const [fewer, more] = [sizesOf(one), sizesOf(other)].sort((a, b) => a.length - b.length);
  const shared = fewer!.filter((size) => more!.some((near) => Math.abs(near - size) <= 1));
  return Number(shared.length * 2 > fewer!.length);
}

/** The clusters on a site that could be this one under another name. */
function otherNamesOf(cluster: Cluster, site: Cluster[]): Cluster[] {
  const neighbours = site.filter((other) => other !== cluster && canShareYear(cluster, other));
  if (canBeOne([cluster, ...neighbours])) return neighbours;

  const possible = neighbours.filter((other) => !areApart(cluster, other));
  const measures = [sharedName, sharedSizes].map((shared) => (other: Cluster) => shared(cluster, other));
  const best = narrow(
    possible.filter((other) => measures.some((measure) => measure(other) > 0)),
    ...measures,
  );
  return canBeOne(best) ? best : [];
}

function nextRename(site: Cluster[]): [Cluster, Cluster] | undefined {
  const choices = new Map(site.map((cluster) => [cluster, otherNamesOf(cluster, site)]));
  for (const [cluster, chosen] of choices) {
    const mutual = chosen.find((other) => choices.get(other)!.includes(cluster));
    if (mutual) return [cluster, mutual];
  }
  return undefined;
}

/** A new name on the same site and year is a rename. Among several complexes, names and then sizes must settle it. */
export function joinRenames(clusters: Clusters): void {
  for (const sightings of clusters.sharing(siteKeysOf)) {
    const site = () => inFixedOrder(clusters.holding(sightings));
    if (site().length > MOST_ON_ONE_SITE) continue;
    for (let rename = nextRename(site()); rename; rename = nextRename(site())) clusters.join(...rename);
  }
}
