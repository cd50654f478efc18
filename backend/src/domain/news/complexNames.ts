import { districtCodeOf } from '../regions/region';
import { anyOf } from './anyOf';

export interface NamedComplex {
  id: number;
  name: string;
  regionCode: string;
  dongName: string;
  households: number | null;
}

const LEADING_BRAND = /^(래미안|힐스테이트|e편한세상|롯데캐슬|디에이치|더샵)(?=.{4})/;
const KIND_OF_BUILDING = new RegExp(
  `(${anyOf('주택 하우스 타운 빌라 오피스텔 빌딩 랜드마크 프리미엄 르네상스 스마트시티 단지 지구 구역 역').source})$`,
);
const HOUSEHOLDS = { wellKnown: 300, famous: 2000 };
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
    private readonly isPlace: (name: string) => boolean,
  ) {
    for (const complex of complexes) {
      const key = keyOf(complex.name);
      const isFamous = (complex.households ?? 0) >= HOUSEHOLDS.famous;
      const dongs = new Set([complex.dongName, complex.dongName.replace(/(?<=..)동(\d가)?$/, '')]);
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

  /** The complex, or the numbered parts of one, that these words name beyond doubt. */
  named(words: string): NamedComplex[] | undefined {
    const key = keyOf(words);
    if (this.isPlace(key) || /^아파트|아파트 \D/.test(words)) return undefined;
    const alone = this.byName.get(key);
    const found = alone && this.standsAlone(key, words, alone) ? alone : this.byDongAndName.get(key);
    // In `반포 한강 아파트` or `목동 서울` the second word is not a name.
    const isLoose = this.isPlace(words.split(' ').at(-1)!) && found !== alone;
    return found && !isLoose && districtsOf(found) === 1 ? found : undefined;
  }

  private standsAlone(key: string, words: string, complexes: NamedComplex[]): boolean {
    const households = Math.max(...complexes.map((complex) => complex.households ?? 0));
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
