import type { PlaceTrend } from '@apt/contract/api/news';
import { fromMonthNumber } from '@apt/contract/dates';
import { roundToTenth } from '@apt/contract/ratios';
import { readLastYearOfIndexes } from '../../repository/news/subjects';
import { cachedUntilChanged } from '../figures/cached';

/** They travel with the stories, so that a row needs no call of its own and is whole offline. */
export const loadPlaceTrends = cachedUntilChanged(['deals', 'complexes', 'regions'], async ({ db }) => {
  const trends = new Map<string, PlaceTrend>();
  for (const { regionCode, lastMonth, logLevels } of await readLastYearOfIndexes(db)) {
    const { 0: yearAgo = null, 12: latest = null } = logLevels;
    if (yearAgo === null || latest === null) continue;
    trends.set(regionCode, {
      month: fromMonthNumber(lastMonth),
      changePcts: logLevels.map((level) =>
        level === null ? null : roundToTenth(Math.expm1(level - yearAgo) * 100),
      ),
    });
  }
  return trends;
});
