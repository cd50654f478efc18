import { anyPair, type Cluster } from './clusters';
import { differ, plainName } from './likeness';
import type { Sighting } from './sighting';

function areToldApart(one: Sighting, other: Sighting): boolean {
  if (one.aptSeq && other.aptSeq) return one.aptSeq !== other.aptSeq;
  if (!one.crowds.some((mark) => other.crowds.includes(mark))) return false;
  if (plainName(one.name) !== plainName(other.name)) return true;
  const otherLot = differ(one.lot, other.lot);
  const otherYear = differ(one.yearBuilt, other.yearBuilt);
  // A list has one row for each complex, while deals name each lot of a large one.
  return one.origin === 'deals' ? otherLot && (otherYear || one.name !== other.name) : otherLot || otherYear;
}

/** Known to be two properties: the ministry numbers them differently, or one file names them side by side. */
export const areRivals = (one: Cluster, other: Cluster): boolean => anyPair(one, other, areToldApart);
