import { anyPair, Clusters, inFixedOrder, type Cluster } from './clusters';
import { ComplexIndex } from './complexIndex';
import { agreementsWith, areNumberedApart, canBeNamesakes, nameKeyOf, narrow } from './likeness';
import { joinRenames } from './renames';
import { areRivals } from './rivals';
import type { Sighting } from './sighting';

/** Each namesake is compared with this many others at most. */
const MOST_NAMESAKES = 200;

function joinAll(
  clusters: Clusters,
  keyOf: (sighting: Sighting) => string | number | null | undefined,
): void {
  for (const sightings of clusters.sharing((sighting) =>
    keyOf(sighting) ? [String(keyOf(sighting))] : [],
  )) {
    const [first, ...others] = clusters.holding(sightings);
    for (const other of others) clusters.join(first!, other);
  }
}

function joinNamesakes(
  clusters: Clusters,
  namesakes: Sighting[],
  agree: (a: Sighting, b: Sighting) => boolean,
): void {
  const apart = clusters.holding(namesakes);
  if (apart.length < 2) return;
  const placed: Cluster[] = [];
  for (const cluster of inFixedOrder(apart)) {
    const possible = placed.filter(
      (other) =>
        anyPair(cluster, other, (a, b) => agree(a, b) && canBeNamesakes(a, b)) && !areRivals(cluster, other),
    );
    const [best, ...equals] =
      possible.length > 1 ? narrow<Cluster>(possible, ...agreementsWith(cluster)) : possible;
    if (best && equals.length === 0) clusters.join(best, cluster);
    else if (placed.length < MOST_NAMESAKES) placed.push(cluster);
  }
}

function match(sightings: Sighting[]): Cluster[] {
  const clusters = new Clusters(sightings.map((sighting) => [sighting]));
  joinAll(clusters, ({ merge }) => merge?.into);
  joinAll(clusters, ({ aptSeq }) => aptSeq);
  for (const namesakes of clusters.sharing((sighting) => [nameKeyOf(sighting)])) {
    joinNamesakes(clusters, namesakes, (a, b) => a.lot === b.lot && a.yearBuilt === b.yearBuilt);
    joinNamesakes(clusters, namesakes, (a, b) => a.lot === b.lot && a.lot !== null);
    joinNamesakes(clusters, namesakes, () => true);
  }
  joinRenames(clusters);
  return clusters.all();
}

/** Sources that divide and spell complexes in their own way. They join a property, and never shape one. */
const isOutsider = ({ origin }: Sighting): boolean => origin === 'directory' || origin === 'mention';

/** A directory has one row for an estate that deals divide. Each part takes its pin, and none its households. */
function shareAmong(parts: Cluster[], estate: Sighting, others: Sighting[]): void {
  // An id that the estate had to itself passes to one part.
  const ownId = others.some(({ propertyId }) => propertyId === estate.propertyId) ? 0 : estate.propertyId;
  parts.forEach((part, at) => {
    const name = part.some((one) => !isOutsider(one) && areNumberedApart(one.name, estate.name))
      ? ''
      : estate.name;
    part.push({ ...estate, name, households: null, merge: undefined, propertyId: at === 0 ? ownId : 0 });
  });
}

/** Groups a district's sightings into properties. The groups depend on the sightings alone, not on their order. */
export function groupIntoProperties(sightings: Sighting[]): Cluster[] {
  const insiders = sightings.filter((sighting) => !isOutsider(sighting));
  const complexes = match(insiders);
  const outsiders = sightings.filter(isOutsider);
  if (outsiders.length === 0) return complexes;

  const index = new ComplexIndex(complexes);
  const strays: Sighting[] = [];
  const fits = outsiders.map((outsider) => ({
    outsider,
    home: index.find(outsider),
    site: outsider.origin === 'directory' ? index.onSite(outsider) : [],
  }));
  for (const { outsider, home, site } of fits) {
    if (!home && site.length === 0) strays.push(outsider);
    home?.push(outsider);
    const estate = home ? { ...outsider, id: 0, propertyId: 0, name: '' } : outsider;
    shareAmong(
      site.filter((part) => part !== home),
      estate,
      insiders,
    );
  }
  const clusters = new Clusters([...complexes, ...match(strays)]);
  joinAll(clusters, ({ merge }) => merge?.into);
  return clusters.all();
}
