import { groupIntoProperties } from '../../../domain/complexes/matching';
import { profileOf, type Profile } from '../../../domain/complexes/profile';
import { inheritIds } from '../../../domain/complexes/propertyIds';
import type { Sighting } from '../../../domain/complexes/sighting';
import { reservePropertyIds, type StoredProperty } from '../../../repository/deals/properties';
import { sightingsRow } from '../../../repository/deals/sightings';
import type { OpenBook } from './openBook';

export interface Placement {
  /** By sighting. */
  propertyIds: Map<number, number>;
  properties: Map<number, StoredProperty>;
  /** Properties that are new, or are shown differently. */
  changed: Set<number>;
  /** Properties that lost a sighting to another, so that their deals have to be matched again. */
  regrouped: number[];
}

const looksTheSame = (stored: Profile, profile: Profile): boolean =>
  (Object.keys(profile) as (keyof Profile)[]).every((field) =>
    field === 'formerNames'
      ? stored[field].join('\0') === profile[field].join('\0')
      : stored[field] === profile[field],
  );

/** Groups a book's sightings into properties, and notes in the revision how those differ from the stored ones. */
export async function placeSightings(before: OpenBook, sightings: Sighting[]): Promise<Placement> {
  const { revision, book } = before;
  const clusters = groupIntoProperties(sightings);
  const { ids, merges } = inheritIds(clusters);
  const unusedIds = (
    await reservePropertyIds(revision.services.db, ids.filter((id) => !id).length)
  ).reverse();

  const propertyIds = new Map<number, number>();
  const properties = new Map<number, StoredProperty>();
  const changed = new Set<number>();
  clusters.forEach((cluster, at) => {
    const id = ids[at] ?? unusedIds.pop()!;
    for (const sighting of cluster) propertyIds.set(sighting.id, id);
    const property = Object.assign(
      profileOf(cluster, (code) => revision.directory.namesOf(code)),
      { id },
    );
    properties.set(id, property);
    const stored = before.properties.get(id);
    if (stored && looksTheSame(stored, property)) return;
    changed.add(id);
    revision.savedProperties.push(property);
    revision.changes.note('complexes', property);
  });
  for (const stored of before.properties.values()) {
    if (properties.has(stored.id)) continue;
    revision.removedProperties.push(stored.id);
    revision.changes.note('complexes', stored);
  }
  revision.merges.push(...merges);

  const hasMoved = ({ id, propertyId }: Sighting) => propertyId !== propertyIds.get(id);
  const json = JSON.stringify(
    sightings.map((sighting) =>
      hasMoved(sighting) ? { ...sighting, propertyId: propertyIds.get(sighting.id) } : sighting,
    ),
  );
  if (json !== before.sightingsJson) await revision.draft.add(sightingsRow(book, revision.number, json));
  const regrouped = sightings.filter(hasMoved).flatMap(({ propertyId }) => propertyId || []);
  return { propertyIds, properties, changed, regrouped };
}
