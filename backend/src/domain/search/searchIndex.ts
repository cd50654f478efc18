import { sort } from 'd3-array';
import { INITIAL_PAIRS, initialPairs, isInitial } from './hangul';
import { FITS, readingsOf, type Fit } from './readings';
import type { SearchText } from './searchText';

const SPACE = 0x20;
const LISTS_CROSSED = 3;

/** Lists items under each of their characters and pairs of initials, so that a query tests only those in its shortest lists. */
export class SearchIndex<Item extends { searchText: SearchText }> {
  private readonly byCharacter = new Array<number[] | undefined>(2 ** 16).fill(undefined);
  private readonly byInitials = new Array<number[] | undefined>(INITIAL_PAIRS).fill(undefined);

  constructor(private readonly items: readonly Item[]) {
    for (const [position, item] of items.entries()) {
      const { names, places } = item.searchText;
      const text = names + places;
      for (let at = 0; at < text.length; at++)
        addOnce((this.byCharacter[text.charCodeAt(at)] ??= []), position);
      for (const pair of initialPairs(names)) addOnce((this.byInitials[pair] ??= []), position);
    }
  }

  /** The best fits first, and otherwise in the order in which the items were given. */
  find(query: string): Item[] {
    for (const { required, fit } of readingsOf(query)) {
      const found: Record<Fit, Item[]> = { exact: [], name: [], lot: [], address: [] };
      for (const item of this.candidates(required)) {
        const how = fit(item.searchText);
        if (how) found[how].push(item);
      }
      const ranked = ([] as Item[]).concat(...FITS.map((how) => found[how]));
      if (ranked.length > 0) return ranked;
    }
    return [];
  }

  private candidates(required: string): readonly Item[] {
    const characters = required
      .split('')
      .map((character) => character.charCodeAt(0))
      .filter((code) => code !== SPACE && !isInitial(code));
    const lists =
      characters.length > 0
        ? characters.map((code) => this.byCharacter[code] ?? [])
        : initialPairs(required).map((pair) => this.byInitials[pair] ?? []);
    if (lists.length === 0) return this.items;
    return sort(new Set(lists), (list) => list.length)
      .slice(0, LISTS_CROSSED)
      .reduce(inBoth)
      .map((position) => this.items[position]!);
  }
}

/** Both lists ascend. */
function inBoth(some: number[], others: number[]): number[] {
  let at = 0;
  return some.filter((position) => {
    while (at < others.length && others[at]! < position) at++;
    return others[at] === position;
  });
}

function addOnce<Item>(list: Item[], item: Item): void {
  if (list.at(-1) !== item) list.push(item);
}
