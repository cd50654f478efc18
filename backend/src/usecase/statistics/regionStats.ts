import type { RegionStats, StatsQuery, SubRegionStat } from '@apt/contract/api/statistics';
import { fromMonthNumber, toMonthNumber } from '@apt/contract/dates';
import { slicePage, type Page } from '@apt/contract/paging';
import type { DataTopic, DealKind, PropertyType } from '@apt/contract/vocabulary';
import { districtCodeOf } from '../../domain/regions/region';
import { monthFigures, monthsOf, periodFigures, type RegionRecord } from '../../domain/statistics/figures';
import { markingMonth, untraded } from '../../domain/statistics/tally';
import { readIndices, readListingCounts } from '../../repository/statistics/sources';
import { readTallies } from '../../repository/statistics/tallies';
import { cachedUntilChanged } from '../figures/cached';
import type { Services } from '../services';
import { describeRegion, regionsWithin } from './regionSummaries';

const TOPICS: DataTopic[] = ['regions', 'complexes', 'deals', 'listings'];
const TABLES_KEPT = 30;

async function readRecords(
  { db }: Services,
  codes: string[],
  type: PropertyType,
  kind: DealKind,
): Promise<RegionRecord[]> {
  const [tallies, indices, listings] = await Promise.all([
    readTallies(db, [...codes, ...codes.map(districtCodeOf)], type),
    readIndices(db, codes, type, kind),
    readListingCounts(db, codes, type, kind),
  ]);
  return codes.map((code) => ({
    kind,
    tally: tallies.get(code) ?? untraded(tallies.get(districtCodeOf(code))),
    index: indices.get(code) ?? new Map(),
    listings: listings.get(code) ?? new Map(),
  }));
}

const loadRecords = cachedUntilChanged(TOPICS, readRecords, TABLES_KEPT);

const loadMonths = cachedUntilChanged(
  TOPICS,
  async (services, regionCode: string, type: PropertyType, kind: DealKind) => {
    const [record] = await readRecords(services, [regionCode], type, kind);
    const marked = markingMonth(record!.tally, kind);
    return {
      months: monthsOf(record!).map((month) => monthFigures(regionCode, record!, month)),
      markedFrom: marked === null ? null : fromMonthNumber(marked),
    };
  },
);

export async function regionStats(services: Services, query: StatsQuery): Promise<RegionStats> {
  const { type, kind, from, to, last = Infinity } = query;
  const { code, level } = await describeRegion(services, query.regionCode);
  const { months, markedFrom } = await loadMonths(services, code, type, kind);
  const districts = level === 'province' ? await regionsWithin(services, code) : null;
  return {
    ...slicePage(
      months.filter(({ month }) => month >= (from ?? month) && month <= (to ?? month)).slice(-last),
      query,
    ),
    markedFrom,
    districts: districts && {
      covered: districts.filter(({ types }) => types.includes(type)).length,
      total: districts.length,
    },
  };
}

export async function subRegionStats(services: Services, query: StatsQuery): Promise<Page<SubRegionStat>> {
  const { type, kind, last = Infinity } = query;
  const [from, to] = [query.from, query.to].map((month) => (month ? toMonthNumber(month) : undefined));
  const { code: parentCode } = await describeRegion(services, query.regionCode);
  const regions = (await regionsWithin(services, parentCode)).filter(({ types }) => types.includes(type));
  const codes = [parentCode, ...regions.map(({ code }) => code)];
  const [parent, ...records] = await loadRecords(services, codes, type, kind);
  const months = monthsOf(parent!, from, to).slice(-last);
  const rows = regions.map(({ code, name, nameEn }, index) => ({
    code,
    name,
    nameEn,
    ...periodFigures(records[index]!, parent!, months),
  }));
  return slicePage(rows, query);
}
