import { districtCodeOf } from '../regions/region';
import { anyOf } from './anyOf';
import type { PlaceName } from './placeNames';

export interface NamedComplex {
  id: number;
  name: string;
  regionCode: string;
  dongName: string;
  households: number | null;
}

export interface NamedParts {
  /** The complex, or the numbered parts of one. */
  parts: NamedComplex[];
  /** Our tables lack most of the country's namesakes, so a little-known name counts only beside its place. */
  needsPlace: boolean;
}

/** A famous complex also goes without its brand, unless that leaves a word that every builder uses. */
const LEADING_BRAND = /^(래미안|힐스테이트|e편한세상|롯데캐슬|디에이치|더샵)(?!퍼스티지|힐스테이트)(?=.{4})/;
const KIND_OF_BUILDING = new RegExp(
  `(${anyOf('주택 하우스 타운 빌라 오피스텔 빌딩 랜드마크 프리미엄 르네상스 스마트시티 단지 지구 구역 역').source})$`,
);
const HOUSEHOLDS = { wellKnown: 500, famous: 2000 };
/** A name that is part of other names in this many districts is a brand, a builder or a plain word. */
const DISTRICTS_OF_A_BRAND = 3;

/** `주공아파트 5단지` and `주공5` are one name. */
const keyOf = (name: string): string =>
  name
    .toLowerCase()
    .replace(/\(.*|아파트|[^\p{L}\d]/gu, '')
    .replace(/(?<=\d)(단지|차)$/, '');

const districtsOf = (complexes: NamedComplex[]): number =>
  new Set(complexes.map(({ regionCode }) => districtCodeOf(regionCode))).size;

const householdsOf = (complexes: NamedComplex[]): number =>
  Math.max(...complexes.map(({ households }) => households ?? 0));

const stemOf = (dongName: string): string => dongName.replace(/(?<=..)동(\d가)?$/, '');

function append<Item>(lists: Map<string, Item[]>, key: string, item: Item): void {
  const list = lists.get(key);
  if (list) list.push(item);
  else lists.set(key, [item]);
}

export class ComplexNames {
  private readonly byName = new Map<string, NamedComplex[]>();
  private readonly byDongAndName = new Map<string, NamedComplex[]>();
  private readonly commonNames = new Map<string, boolean>();

  constructor(
    complexes: NamedComplex[],
    private readonly places: Map<string, PlaceName>,
  ) {
    for (const complex of complexes) {
      const key = keyOf(complex.name);
      const isFamous = (complex.households ?? 0) >= HOUSEHOLDS.famous;
      const dongs = new Set([complex.dongName, stemOf(complex.dongName)]);
      for (const name of new Set([
        key,
        key.replace(/\d+$/, ''),
        isFamous ? key.replace(LEADING_BRAND, '') : key,
      ])) {
        if (!/\p{L}{2}/u.test(name)) continue;
        append(this.byName, name, complex);
        for (const dong of dongs) append(this.byDongAndName, dong + name, complex);
      }
    }
  }

  /** What these words name, if our tables hold only one such complex. */
  named(words: string): NamedParts | undefined {
    const key = keyOf(words);
    if (this.isPlace(key) || /^아파트|아파트 \D/.test(words)) return undefined;
    const alone = this.byName.get(key);
    const found = alone && this.standsAlone(key, words, alone) ? alone : this.byDongAndName.get(key);
    // In `반포 한강 아파트` or `목동 서울` the second word is not a name.
    const isLoose = this.isPlace(words.split(' ').at(-1)!) && found !== alone;
    if (!found || isLoose || districtsOf(found) > 1) return undefined;
    const isKnown = householdsOf(found) >= HOUSEHOLDS.wellKnown || this.carriesItsPlace(key, found[0]!);
    return { parts: found, needsPlace: !isKnown };
  }

  private isPlace(name: string): boolean {
    return this.places.get(name)?.doubtful === false;
  }

  /** 잠실르엘 stands in 신천동, yet its name says which district to look in. */
  private carriesItsPlace(key: string, { dongName, regionCode }: NamedComplex): boolean {
    const leading = [2, 3].flatMap((length) => this.places.get(key.slice(0, length))?.meanings.flat() ?? []);
    return (
      key.includes(stemOf(dongName)) || leading.some((code) => code.startsWith(districtCodeOf(regionCode)))
    );
  }

  private standsAlone(key: string, words: string, complexes: NamedComplex[]): boolean {
    const households = householdsOf(complexes);
    const looksLikeName =
      key.length >= 4
        ? households >= HOUSEHOLDS.wellKnown || !KIND_OF_BUILDING.test(key)
        : households >= HOUSEHOLDS.famous || words === `${key}아파트`;
    return looksLikeName && !this.isCommon(key);
  }

  private isCommon(key: string): boolean {
    if (!this.commonNames.has(key)) {
      const bearers: NamedComplex[] = [];
      this.byName.forEach((complexes, name) => name.includes(key) && bearers.push(...complexes));
      this.commonNames.set(key, districtsOf(bearers) >= DISTRICTS_OF_A_BRAND);
    }
    return this.commonNames.get(key)!;
  }
}
