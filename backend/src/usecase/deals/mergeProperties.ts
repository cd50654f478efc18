import { markMerged, type PropertyMerge } from '../../domain/complexes/propertyIds';
import { bookOf } from '../../domain/deals/book';
import { found, Refusal } from '../../domain/refusal';
import { findStoredProperty, type StoredProperty } from '../../repository/deals/properties';
import type { Services } from '../services';
import { openBook } from './ledger/openBook';
import { reviseBook } from './ledger/reviseBook';
import { reviseByHand, type Alongside } from './ledger/reviseByHand';

/** The two as they were before the merge. */
export type MergedProperties = Record<'kept' | 'removed', StoredProperty>;

/** Makes two properties one, for later imports too. A deal that two files reported under the two names becomes one. */
export function mergeProperties(
  services: Services,
  merge: PropertyMerge,
  alongside?: Alongside<MergedProperties>,
): Promise<MergedProperties> {
  return reviseByHand(
    services,
    async (revision) => {
      const kept = found(await findStoredProperty(services.db, merge.keptId), 'property');
      const removed = found(await findStoredProperty(services.db, merge.removedId), 'property');
      if (kept.id === removed.id) throw new Refusal('invalid', 'Choose two different properties');
      if (kept.type !== removed.type || kept.districtCode !== removed.districtCode)
        throw new Refusal('invalid', 'Only properties of one type in one district can be merged');
      if (kept.masked || removed.masked)
        throw new Refusal('invalid', 'Deals with a masked lot are not one place, and cannot be merged');

      const before = await openBook(revision, bookOf(kept));
      await reviseBook(before, { sightings: markMerged(before.sightings, merge) });
      return { kept, removed };
    },
    alongside,
  );
}
