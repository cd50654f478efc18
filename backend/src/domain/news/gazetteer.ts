import { districtCodeOf, type Region } from '../regions/region';
import { ComplexNames, type NamedComplex } from './complexNames';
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

/** `부산 트리마제` is not the one in Seoul, even if that is the only one in our tables. */
const isPlacedElsewhere = ({ start, parts }: Span & { parts: NamedComplex[] }, places: PlaceMention[]) =>
  places.some(
    ({ end, codes }) =>
      end === start - 1 &&
      codes.length > 0 &&
      !codes.some((code) => parts[0]!.regionCode.startsWith(districtCodeOf(code))),
  );

/** Finds our regions and complexes in headlines. It would rather miss one than name the wrong one. */
export class Gazetteer {
  private readonly places: Map<string, PlaceName>;
  private readonly complexes: ComplexNames;

  constructor(regions: Region[], complexes: NamedComplex[]) {
    this.places = placeNamesOf(regions);
    this.complexes = new ComplexNames(complexes, (name) => this.places.get(name)?.doubtful === false);
  }

  locate(headline: string): Whereabouts {
    const title = headline.replace(/ ?[·ㆍ・‧∙] ?/g, '·');
    const allPlaces = findPlaces(title, this.places);
    const complexes = findSpans(title, (words) => {
      const parts = this.complexes.named(words);
      return parts && { parts };
    }).filter((complex) => !isPlacedElsewhere(complex, allPlaces));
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
