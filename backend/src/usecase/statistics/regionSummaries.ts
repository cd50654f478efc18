import type { RegionName, RegionSummary } from '@apt/contract/api/regions';
import { slicePage, type OffsetPaging, type Page } from '@apt/contract/paging';
import { PROPERTY_TYPES } from '@apt/contract/vocabulary';
import { rollup, sort } from 'd3-array';
import { found } from '../../domain/refusal';
import type { RegionDirectory } from '../../domain/regions/directory';
import { parentCodeOf, type Region } from '../../domain/regions/region';
import { readTradedRegions } from '../../repository/statistics/tallies';
import { cachedUntilChanged } from '../figures/cached';
import { loadRegionDirectory } from '../regions/regionDirectory';
import type { Services } from '../services';

const searchable = (text: string): string =>
  text
    .normalize()
    .toLowerCase()
    .replace(/[\s.-]/g, '');

function parentsOf({ code }: Region, directory: RegionDirectory): RegionName[] {
  const parent = parentCodeOf(code) && directory.byCode(parentCodeOf(code));
  return parent
    ? [...parentsOf(parent, directory), { code: parent.code, name: parent.name, nameEn: parent.nameEn }]
    : [];
}

const loadSummaries = cachedUntilChanged(['regions', 'deals'], async (services) => {
  const directory = await loadRegionDirectory(services);
  const typesByCode = rollup(
    await readTradedRegions(services.db),
    (rows) => PROPERTY_TYPES.filter((type) => rows.some((row) => row.type === type)),
    ({ regionCode }) => regionCode,
  );
  const entries = directory.all.map((region) => {
    const { code, level, name, nameEn, fullName, lat, lng } = region;
    const types = typesByCode.get(code) ?? [];
    const parents = parentsOf(region, directory);
    const summary: RegionSummary = {
      code,
      level,
      name,
      nameEn,
      fullName,
      lat,
      lng,
      parents,
      hasData: types.length > 0,
      types,
    };
    const wordsOf = (names: RegionName[]) =>
      searchable(names.flatMap((each) => [each.name, each.nameEn]).join('|'));
    return { summary, ownWords: wordsOf([region]), allWords: wordsOf([...parents, region]) };
  });
  return { directory, entries, byCode: new Map(entries.map(({ summary }) => [summary.code, summary])) };
});

export async function describeRegion(services: Services, code: string): Promise<RegionSummary> {
  const { directory, byCode } = await loadSummaries(services);
  return byCode.get(found(directory.byCode(code), 'region').code)!;
}

/** In the order of their names. Without a code, the provinces in their official order. */
export async function regionsWithin(services: Services, code?: string): Promise<RegionSummary[]> {
  const parent = code ? await describeRegion(services, code) : undefined;
  const { directory, byCode } = await loadSummaries(services);
  const children = directory.children(parent?.code).map((child) => byCode.get(child.code)!);
  return parent ? sort(children, ({ name }) => name) : children;
}

/** The last word must be in the region's own name, and the others may name its parents: `강남 신사`. */
async function regionsNamed(services: Services, text: string, within = ''): Promise<RegionSummary[]> {
  const words = text.split(/\s+/).map(searchable);
  const matches = (await loadSummaries(services)).entries
    .filter(
      ({ ownWords, allWords }) =>
        ownWords.includes(words.at(-1)!) && words.every((word) => allWords.includes(word)),
    )
    .map(({ summary }) => summary)
    .filter(({ code }) => code.startsWith(within));
  return matches.sort((a, b) => Number(b.hasData) - Number(a.hasData) || a.code.length - b.code.length);
}

export async function findRegions(
  services: Services,
  { parent, q, hasData, ...paging }: OffsetPaging & { parent?: string; q?: string; hasData?: boolean },
): Promise<Page<RegionSummary>> {
  const regions = await (q ? regionsNamed(services, q, parent) : regionsWithin(services, parent));
  return slicePage(
    regions.filter((region) => hasData === undefined || region.hasData === hasData),
    paging,
  );
}
