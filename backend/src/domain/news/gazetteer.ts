import { districtCodeOf, provinceCodeOf, type Region } from '../regions/region';
import { ComplexNames, type NamedComplex, type NamedParts } from './complexNames';
import { findPlaces, type PlaceMention } from './placeMentions';
import { placeNamesOf, type PlaceName } from './placeNames';
import { findSpans, type Span } from './spans';

export interface Whereabouts {
  /** The narrowest regions that it is about, those of its complexes first. */
  regionCodes: string[];
  propertyIds: number[];
  /** Names of places that could not be told from their namesakes. */
  unsettled: string[];
  /** The headline without its places and complexes. */
  rest: string;
}

const narrowest = (codes: string[]): string[] =>
  [...new Set(codes)].filter((code) => !codes.some((other) => other !== code && other.startsWith(code)));

/** `부산 트리마제` and `트리마제 순천` are not the one in Seoul, even if that is the only one in our tables. */
function fitsPlaces({ start, end, parts, needsPlace }: Span & NamedParts, places: PlaceMention[]): boolean {
  const holdsIt = (areaOf: (code: string) => string) => (place: PlaceMention) =>
    place.codes.some((code) => parts[0]!.regionCode.startsWith(areaOf(code)));
  const settled = places.filter(({ codes }) => codes.length > 0);
  const around = settled.filter((place) => place.start < start || place.start >= end);
  const before = around.find((place) => place.end === start - 1);
  if (before && !holdsIt(districtCodeOf)(before)) return false;
  if (needsPlace) return settled.filter(({ codes }) => codes[0]!.length > 2).some(holdsIt(districtCodeOf));
  return around.length === 0 || around.some(holdsIt(provinceCodeOf));
}

/** Finds our regions and complexes in headlines. It would rather miss one than name the wrong one. */
export class Gazetteer {
  private readonly places: Map<string, PlaceName>;
  private readonly complexes: ComplexNames;

  constructor(regions: Region[], complexes: NamedComplex[]) {
    this.places = placeNamesOf(regions);
    this.complexes = new ComplexNames(complexes, this.places);
  }

  locate(headline: string): Whereabouts {
    const title = headline.replace(/ ?[·ㆍ・‧∙] ?/g, '·');
    const allPlaces = findPlaces(title, this.places);
    const complexes = findSpans(title, (words) => this.complexes.named(words)).filter((complex) =>
      fitsPlaces(complex, allPlaces),
    );
    const places = allPlaces.filter(
      (place) => !complexes.some(({ start, end }) => place.start >= start && place.start < end),
    );

    const parts = complexes.flatMap((complex) => complex.parts);
    // The number of a zone stays, since it tells one story from another.
    const blank = (text: string, { start, end }: Span) =>
      text.slice(0, start) +
      (/\d+(구역|지구)$/.exec(text.slice(start, end))?.[0] ?? '').padStart(end - start) +
      text.slice(end);
    return {
      regionCodes: narrowest([
        ...parts.map((part) => part.regionCode),
        ...places.flatMap(({ codes }) => codes),
      ]),
      propertyIds: [...new Set(parts.map(({ id }) => id))],
      unsettled: places
        .filter(({ codes }) => codes.length === 0)
        .map(({ start, end }) => title.slice(start, end)),
      rest: [...complexes, ...places].reduce(blank, title),
    };
  }
}
