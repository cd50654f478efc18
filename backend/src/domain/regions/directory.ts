import { group } from 'd3-array';
import { LRUCache } from 'lru-cache';
import { refusedFile } from '../refusal';
import { isMerger, isReformed, reformedCodes } from './reforms';
import {
  districtCodeOf,
  levelOf,
  parentCodeOf,
  provinceCodeOf,
  toRegionCode,
  type Region,
  type RegionNames,
} from './region';

export interface Address {
  /** The smallest of today's regions that the text settles on. */
  region: Region;
  /** The 리 of a rural address, within which lots are numbered. */
  village: string | null;
  /** What follows: a lot, a road or a name. */
  rest: string;
}

const only = <T>(items: T[]): T | undefined => (items.length === 1 ? items[0] : undefined);
const distinct = <T>(items: T[]): T[] => [...new Set(items)];

/** The ways in which addresses write a region's name, without spaces. */
export function spellingsOf({ level, name }: Region): string[] {
  if (level === 'province') {
    const short = /^(충청|전라|경상)/.test(name) ? name[0]! + name[2]! : name.slice(0, 2);
    return [name, short, short + name.at(-1)!];
  }
  // A 면 that grows becomes an 읍.
  if (level === 'dong') return [name, name.replace(/읍$/, '면'), name.replace(/면$/, '읍')];
  const [city = '', ward] = name.split(' ');
  return ward ? [city + ward, city.slice(0, -1) + ward, city, ward] : [name];
}

/** Finds today's regions from the codes and names of any year. */
export class RegionDirectory {
  /** Today's regions, in the order of their codes. */
  readonly all: Region[];
  private readonly stored: Map<string, Region>;
  private readonly byParent: Map<string, Region[]>;
  private readonly bySpelling: Map<string, { region: Region }[]>;
  private readonly recentAddresses = new LRUCache<string, Address>({ max: 10_000 });

  constructor(readonly regions: Region[]) {
    this.all = regions.filter(({ retired }) => !retired);
    this.stored = new Map(regions.map((region) => [region.code, region]));
    this.byParent = group(this.all, ({ code }) => parentCodeOf(code));
    this.bySpelling = group(
      regions.flatMap((region) => distinct(spellingsOf(region)).map((spelling) => ({ spelling, region }))),
      ({ spelling }) => spelling,
    );
  }

  /** The districts of a province, the dongs of a district or, without a code, the provinces. */
  children(code = ''): Region[] {
    return this.byParent.get(code) ?? [];
  }

  /** Today's region for a code, retired or not. Nothing for an unknown code, or a district that was split. */
  byCode(code: string): Region | undefined {
    return only(this.successors(code));
  }

  /** Today's regions on the ground of a code: itself, or those that replaced it. */
  successors(officialCode: string): Region[] {
    const code = toRegionCode(officialCode);
    const region = this.stored.get(code);
    if (region && !region.retired) return [region];
    if (region?.level === 'dong') return this.heirsOfDong(region);
    if (isReformed(code)) return reformedCodes(code).flatMap((reformed) => this.successors(reformed));
    return region ? this.named(region.name).filter((ward) => this.isLiveIn(ward, code.slice(0, 4))) : [];
  }

  /** The region that an address or a region's name begins with, as in `서울 강남구 대치동 316`. */
  fromAddress(text: string): Region | undefined {
    return this.readAddress(text)?.region;
  }

  /** `within` is the code of a region that the text leaves out. */
  readAddress(text: string, within?: string): Address | undefined {
    const key = `${within} ${text}`;
    const address = this.recentAddresses.get(key) ?? this.parseAddress(text, within);
    this.recentAddresses.set(key, address);
    return address;
  }

  private parseAddress(text: string, within?: string): Address | undefined {
    let words = text.trim().split(/\s+/);
    let scope = within ? this.scopeOf(within) : [''];
    let found: Address | undefined;
    while (words.length > 0) {
      const step = this.nextRegions(words, scope);
      if (!step) break;
      words = words.slice(step.words);
      scope = step.regions.flatMap(({ code }) => this.scopeOf(code));
      const today = distinct(step.regions.flatMap(({ code }) => this.successors(code)));
      // 세종 names both a province and its one district.
      const region = only(
        today.filter(({ code }) => !today.some((inner) => parentCodeOf(inner.code) === code)),
      );
      if (!region) continue;
      const village = /[읍면]$/.test(region.name)
        ? (/^[가-힣\d]+리(?=\(|$)/.exec(words[0] ?? '')?.[0] ?? null)
        : null;
      found = { region, village, rest: words.slice(village ? 1 : 0).join(' ') };
    }
    return found;
  }

  /** For a row of a file, which is rejected unless its address reaches a dong. */
  dongOrRefuse(text: string, within?: string): Address {
    let address = this.readAddress(text, within);
    // A complex on a border can be reported under one district with a dong of the next.
    if (address?.region.level === 'district')
      address = this.readAddress(address.rest, provinceCodeOf(address.region.code));
    else if (!address && within) address = this.readAddress(text, provinceCodeOf(within));
    if (address?.region.level === 'dong') return address;
    const given = [within, text.trim()].filter(Boolean).join(' ');
    throw refusedFile(given ? `"${given}" is not a known legal dong (법정동)` : 'has no region');
  }

  /** Of a region that something is filed under, even a retired one. If it was removed, those of its parent. */
  namesOf(code: string): RegionNames {
    return this.stored.get(code) ?? (code ? this.namesOf(parentCodeOf(code)) : { name: '', fullName: '' });
  }

  /** Today's districts that lie wholly within a province and district, named as in any year. Left out means all. */
  districtsWithin(province?: string, district?: string): Region[] {
    if (!province) return district ? [] : this.all.filter(({ level }) => level === 'district');
    const provinces = this.named(province).filter(({ level }) => level === 'province');
    const scope = provinces.flatMap(({ code }) => this.scopeOf(code));
    const named = district
      ? this.named(district.replaceAll(' ', '')).filter(({ code }) => scope.includes(parentCodeOf(code)))
      : provinces;
    const codes = distinct(named.flatMap(({ code }) => this.codesOnGroundOf(code)));
    return codes.flatMap((code) =>
      levelOf(code) === 'province' ? this.children(code) : this.stored.get(code)!,
    );
  }

  /** As `successors`, but never reaching beyond the old ground: 광주 is five districts of today's larger province. */
  codesOnGroundOf(code: string): string[] {
    const successors = this.successors(code).map((successor) => successor.code);
    if (!successors.some((successor) => successor !== code && isMerger(successor))) return successors;
    const parts = [...this.stored.keys()].filter(
      (part) => levelOf(part) === 'district' && parentCodeOf(part) === code,
    );
    return distinct([
      ...successors.filter((successor) => !isMerger(successor)),
      ...parts.flatMap((part) => this.codesOnGroundOf(part)),
    ]);
  }

  private named(spelling: string): Region[] {
    return (this.bySpelling.get(spelling) ?? []).map(({ region }) => region);
  }

  private isLiveIn(region: Region, prefix: string): boolean {
    return !region.retired && region.code.startsWith(prefix);
  }

  /** A code and its successors, since an address may mix old and new names. */
  private scopeOf(code: string): string[] {
    return distinct([code, ...this.successors(code).map((successor) => successor.code)]);
  }

  private nextRegions(words: string[], scope: string[]): { regions: Region[]; words: number } | undefined {
    for (const count of [2, 1]) {
      const regions = this.named(words.slice(0, count).join('')).filter(({ code }) =>
        scope.some((outer) => code.length > outer.length && code.startsWith(outer)),
      );
      // Where a split district is named, its own dong knows which of the new namesakes it became.
      const own = regions.filter(
        ({ code }) => levelOf(code) === 'dong' && isReformed(code) && this.byCode(code),
      );
      if (regions.length > 0)
        return { regions: own.length > 0 && scope[0]!.length === 5 ? own : regions, words: count };
    }
    return undefined;
  }

  /** The live dongs of the same name, looked for ever further from where the retired one was. */
  private heirsOfDong({ code, name }: Region): Region[] {
    const districts = this.successors(districtCodeOf(code)).map((district) => district.code);
    // The wards of one city share four digits.
    const surroundings = districts.length > 0 ? [code.slice(0, 4)] : reformedCodes(provinceCodeOf(code));
    const namesakes = this.named(name).filter(({ level }) => level === 'dong');
    return (
      [reformedCodes(code), districts, surroundings]
        .map((prefixes) => namesakes.filter((dong) => prefixes.some((prefix) => this.isLiveIn(dong, prefix))))
        .find((heirs) => heirs.length > 0) ?? []
    );
  }
}
