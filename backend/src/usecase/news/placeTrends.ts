import type { PlaceTrend } from '@apt/contract/api/news';
import { toMonthNumber } from '@apt/contract/dates';
import { roundToTenth } from '@apt/contract/ratios';
import { min, range, rollup } from 'd3-array';
import { districtCodeOf, provinceCodeOf } from '../../domain/regions/region';
import { readIndexEnds, readLastFullMonths } from '../../repository/news/placePrices';
import { cachedUntilChanged } from '../figures/cached';

/** A year, and the months after it that are still being reported. */
const MONTHS_READ = 24;

/** They travel with the stories, so that a row needs no call of its own. They end where Statistics' headline does. */
export const loadPlaceTrends = cachedUntilChanged(['deals', 'complexes', 'regions'], async ({ db }) => {
  const districts = await readLastFullMonths(db);
  const lastFullMonths = new Map([
    ...districts.map(({ districtCode, month }) => [districtCode, month] as const),
    ...rollup(
      districts,
      (all) => min(all, ({ month }) => month),
      ({ districtCode }) => provinceCodeOf(districtCode),
    ),
  ]);

  const trends = new Map<string, PlaceTrend>();
  for (const { regionCode, firstMonth, logLevels } of await readIndexEnds(db, MONTHS_READ)) {
    const month = lastFullMonths.get(districtCodeOf(regionCode));
    if (!month) continue;
    const end = toMonthNumber(month) - firstMonth;
    const year = range(end - 12, end + 1).map((at) => logLevels[at] ?? null);
    const { 0: yearAgo = null, 12: latest = null } = year;
    if (yearAgo === null || latest === null) continue;
    const changePcts = year.map((level) =>
      level === null ? null : roundToTenth(Math.expm1(level - yearAgo) * 100),
    );
    trends.set(regionCode, { month, changePcts });
  }
  return trends;
});
