import { least } from 'd3-array';
import type { Address, RegionDirectory } from './directory';

/** Reads an address whose dong may be out of place, run into its lot or numbered: `양천구 목2동523-45번지일대`. */
export function readFreeAddress(directory: RegionDirectory, text: string): Address | undefined {
  const address = directory.readAddress(text.replace(/[(),]/g, ' '));
  if (address?.region.level !== 'district') return address;

  const rest = address.rest.replace(/(?<=[가-힣])\d{1,2}동/g, '동').replace(/ (?=\d가)/g, '');
  const mentions = directory.children(address.region.code).flatMap((region) => {
    const at = rest.indexOf(region.name);
    const after = rest.slice(at + region.name.length);
    // More letters would make it the start of a road's or a project's name.
    return at >= 0 && /^(산|[^가-힣]|$)/.test(after) ? [{ region, at, after }] : [];
  });
  const first = least(mentions, ({ at }) => at);
  return first ? { region: first.region, village: null, rest: first.after.trim() } : address;
}
