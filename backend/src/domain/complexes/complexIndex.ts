import { group, max } from 'd3-array';
import { districtCodeOf } from '../regions/region';
import {
  agreementsWith,
  areNumberedApart,
  canBeNamesakes,
  nameLikeness,
  narrow,
  plainName,
  siteKeysOf,
  yearsApart,
  type Described,
} from './likeness';

/** A directory gives the day of approval, which can fall a year or two from the year that deals give. */
const YEARS_OF_APPROVAL = 2;
const YEARS_BEFORE_A_REBUILD = 20;

const nameInDistrict = ({ regionCode, name }: Described): string =>
  `${districtCodeOf(regionCode)} ${plainName(name)}`;
const isRentalWing = ({ name }: Described): boolean => name.includes('임대');
const yearOf = (complex: Described[]): number => max(complex, ({ yearBuilt }) => yearBuilt ?? NaN) ?? NaN;

/** Finds complexes, each given as all its descriptions, for a source that spells them in its own way. */
export class ComplexIndex<Entry extends Described> {
  private readonly byKey: Map<string, { entry: Entry; complex: Entry[] }[]>;

  constructor(complexes: Entry[][]) {
    const keyed = complexes.flatMap((complex) =>
      complex.flatMap((entry) =>
        [nameInDistrict(entry), ...siteKeysOf(entry)].map((key) => ({ key, entry, complex })),
      ),
    );
    this.byKey = group(keyed, ({ key }) => key);
  }

  /** Every complex on the lot or at the road address. */
  onSite(wanted: Described): Entry[][] {
    return this.under(siteKeysOf(wanted), wanted, (entry) => yearsApart(entry, wanted) <= YEARS_OF_APPROVAL);
  }

  /** By name, and failing that by site. Nothing where several fit equally. `regionCode` may be a district's. */
  find(wanted: Described): Entry[] | undefined {
    const onSite = this.onSite(wanted);
    const namesakes = this.under(
      wanted.name ? [nameInDistrict(wanted)] : [],
      wanted,
      (entry) => entry.regionCode.startsWith(wanted.regionCode) && canBeNamesakes(entry, wanted),
    );
    const neighbours = onSite.filter(
      (complex) => !complex.every(({ name }) => areNumberedApart(name, wanted.name)),
    );
    const [best, ...equals] = narrow<Entry[]>(
      namesakes.length > 0 ? namesakes : neighbours,
      (complex) => max(complex, ({ name }) => nameLikeness(name, wanted.name))!,
      ...agreementsWith([wanted]),
      (complex) => complex.some((entry) => isRentalWing(entry) === isRentalWing(wanted)),
      // What stands on the lot today.
      (complex) => !onSite.some((other) => yearOf(other) - yearOf(complex) >= YEARS_BEFORE_A_REBUILD),
      ([entry]) => entry!.type === 'apartment',
    );
    return equals.length === 0 ? best : undefined;
  }

  private under(keys: string[], { type }: Described, fits: (entry: Entry) => boolean): Entry[][] {
    const found = keys
      .flatMap((key) => this.byKey.get(key) ?? [])
      .filter(({ entry }) => (!type || entry.type === type) && fits(entry));
    return [...new Set(found.map(({ complex }) => complex))];
  }
}
