import { createHash } from 'node:crypto';
import type { PropertyType } from '@apt/contract/vocabulary';
import { ascending, group, max, union } from 'd3-array';
import { nameKeyOf, siteKeysOf, type Described } from './likeness';

/** In the order of trust: our complexes file, deals, an official directory, and records of other kinds. */
export const ORIGINS = ['list', 'deals', 'directory', 'mention'] as const;
type Origin = (typeof ORIGINS)[number];

/** One way in which a source describes a property. */
export interface Description extends Described {
  origin: Origin;
  type: PropertyType;
  aptSeq: string | null;
  /** The deals of one use with a masked lot. Its `name` is that use. */
  masked: boolean;
  households: number | null;
  lat: number | null;
  lng: number | null;
}

export const UNDESCRIBED = {
  name: '',
  village: null,
  lot: null,
  yearBuilt: null,
  roadAddress: null,
  aptSeq: null,
  masked: false,
  households: null,
  lat: null,
  lng: null,
} satisfies Partial<Description>;

/** What all imports together say of a description. It is the same in whatever order they came. */
export interface Evidence {
  /** Of the newest import that has it, or empty if none has. */
  asOf: string;
  /** Orders sightings of one as-of date: the day of the last deal as `YYYYMMDD`, or the id of a list's import. */
  turn: number;
  sizes: number[];
  /** Marks shared with the look-alikes that one import named beside it, which are then no renames of it. */
  crowds: string[];
}

export const NO_EVIDENCE: Evidence = { asOf: '', turn: 0, sizes: [], crowds: [] };

/** A stored description. A property is a group of these. */
export interface Sighting extends Description, Evidence {
  id: number;
  /** 0 until it has been placed. */
  propertyId: number;
  /** Set when the data team merged its property with another. */
  merge?: { into: number; kept: boolean };
}

/** What one import says of a sighting. */
export type Appearance = Pick<Evidence, 'turn'> & { sizes: Iterable<number> };

const DESCRIBING_FIELDS = [
  'origin',
  'type',
  'regionCode',
  ...Object.keys(UNDESCRIBED),
] as (keyof Description)[];

const vagueness = ({ lot, yearBuilt, aptSeq }: Description): number =>
  (lot ? 0 : 4) + (yearBuilt ? 0 : 2) + (aptSeq ? 0 : 1);

/** An order in which ids play no part. Fuller descriptions come first, so that a vague one finds all its candidates. */
export function compareDescriptions(one: Description, other: Description): number {
  const field = DESCRIBING_FIELDS.find((name) => one[name] !== other[name]);
  if (!field) return 0;
  return (
    vagueness(one) - vagueness(other) || ascending(JSON.stringify(one[field]), JSON.stringify(other[field]))
  );
}

/** Adds the descriptions that are new, and gives the id of each. */
export function enrol(
  stored: Sighting[],
  descriptions: Description[],
): { sightings: Sighting[]; ids: number[] } {
  const sightings = [...stored];
  const keyOf = ({ regionCode, lot, name }: Description) => regionCode + lot + name;
  const known = new Map(group(stored, keyOf));
  let lastId = max(stored, ({ id }) => id) ?? 0;
  const ids = descriptions.map((description) => {
    const alike = known.get(keyOf(description)) ?? [];
    const same = alike.find((other) =>
      DESCRIBING_FIELDS.every((field) => other[field] === description[field]),
    );
    if (same) return same.id;
    const sighting = { ...description, ...NO_EVIDENCE, id: ++lastId, propertyId: 0 };
    known.set(keyOf(description), [...alike, sighting]);
    sightings.push(sighting);
    return sighting.id;
  });
  return { sightings, ids };
}

function crowdMarks(together: Sighting[]): Map<number, { mark: string }[]> {
  const keyed = together.flatMap((sighting) => {
    // Villas of one name on different lots are always apart, and need no mark.
    const keys = [...siteKeysOf(sighting), ...(sighting.type === 'villa' ? [] : [nameKeyOf(sighting)])];
    return keys.map((key) => ({ key, id: sighting.id }));
  });
  const marked = [...group(keyed, ({ key }) => key).values()].flatMap((crowd) => {
    if (crowd.length < 2) return [];
    const ids = crowd.map(({ id }) => id);
    const mark = createHash('sha256').update(ids.join()).digest('base64url').slice(0, 10);
    return ids.map((id) => ({ id, mark }));
  });
  return group(marked, ({ id }) => id);
}

/** Adds one import's word to the evidence. */
export function witness(sightings: Sighting[], asOf: string, seen: Map<number, Appearance>): Sighting[] {
  const marks = crowdMarks(sightings.filter(({ id }) => seen.has(id)));
  return sightings.map((sighting) => {
    const appearance = seen.get(sighting.id);
    if (!appearance) return sighting;
    const isNewer = (ascending(asOf, sighting.asOf) || appearance.turn - sighting.turn) > 0;
    const crowds = marks.get(sighting.id)?.map(({ mark }) => mark);
    return {
      ...sighting,
      asOf: isNewer ? asOf : sighting.asOf,
      turn: isNewer ? appearance.turn : sighting.turn,
      sizes: [...new Set([...sighting.sizes, ...appearance.sizes])],
      crowds: crowds ? [...union(sighting.crowds, crowds)] : sighting.crowds,
    };
  });
}
