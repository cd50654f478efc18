import { groups } from 'd3-array';
import { enrol, witness, type Description, type Sighting } from '../../../domain/complexes/sighting';
import { bookKey, bookOf } from '../../../domain/deals/book';
import { districtCodeOf } from '../../../domain/regions/region';
import { complexListRow, type ComplexList } from '../../../repository/deals/sightings';
import type { Publish } from '../../imports/importer';
import type { ImportRun } from '../../imports/importRun';
import { openBook } from './openBook';
import { reviseBook } from './reviseBook';
import { Revision } from './revision';

export interface EnteredComplex {
  propertyId: number;
  outcome: 'added' | 'updated' | 'unchanged';
}

export const witnessList = (
  sightings: Sighting[],
  { asOf, importId, sightingIds }: ComplexList,
): Sighting[] =>
  witness(sightings, asOf, new Map(sightingIds.map((id) => [id, { turn: importId, sizes: [] }])));

/** Enters descriptions that come with no deal, as of `run.asOf` or else today, and says what became of each. */
export async function enterComplexes(
  run: ImportRun,
  descriptions: Description[],
): Promise<{ entered: Map<Description, EnteredComplex>; publish: Publish }> {
  const revision = await Revision.open(run.services);
  const entered = new Map<Description, EnteredComplex>();
  const homeOf = ({ regionCode, type }: Description) =>
    bookOf({ districtCode: districtCodeOf(regionCode), type });

  await revision.forEachBook(
    groups(descriptions, (one) => bookKey(homeOf(one))),
    async ([, listed]) => {
      const before = await openBook(revision, homeOf(listed[0]!));
      const { sightings, ids } = enrol(before.sightings, listed);
      const list = {
        ...before.book,
        importId: run.id,
        asOf: run.asOf ?? revision.today,
        revision: revision.number,
        sightingIds: [...new Set(ids)],
      };
      await revision.draft.add(complexListRow(list));
      const { propertyIds, changed } = await reviseBook(before, { sightings: witnessList(sightings, list) });
      listed.forEach((description, at) => {
        const propertyId = propertyIds.get(ids[at]!)!;
        const change = before.properties.has(propertyId) ? 'updated' : 'added';
        entered.set(description, { propertyId, outcome: changed.delete(propertyId) ? change : 'unchanged' });
      });
    },
  );
  return { entered, publish: revision.publish };
}
