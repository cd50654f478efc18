import { roundToTenth } from '@apt/contract/ratios';
import { descending, greatest, groups, max, rank, sort, sum } from 'd3-array';

export interface Result {
  year: number;
  measure: string | null;
  graduates: number;
  advancementRate: number;
}

interface Contender {
  schools: { id: string; name: string; results: Result[] }[];
}

const yardstickOf = ({ year, measure }: Result): string => `${year} ${measure ?? ''}`;

/** One year and measure for all: the latest that has at least half as many results as the fullest. */
function chooseYardstick(results: Result[]): string | undefined {
  const candidates = groups(results, yardstickOf);
  const fullest = max(candidates, ([, same]) => same.length) ?? 0;
  return greatest(
    candidates.filter(([, same]) => same.length * 2 >= fullest).map(([yardstick]) => yardstick),
  );
}

/** The share of all graduates, so that a large school counts for more than a small one. */
function scoreOf(results: Result[]): number | null {
  const graduates = sum(results, (result) => result.graduates);
  if (graduates === 0) return null;
  return roundToTenth(sum(results, (result) => result.graduates * result.advancementRate) / graduates);
}

/** Equal scores share a rank. A district without results has none. */
export function rankDistricts<District extends Contender>(districts: District[]) {
  const allResults = ({ schools }: Contender) => schools.flatMap(({ results }) => results);
  const yardstick = chooseYardstick(districts.flatMap(allResults));
  const counted = (results: Result[]) =>
    results.filter((result) => result.graduates > 0 && yardstickOf(result) === yardstick);

  const scores = districts.map((district) => scoreOf(counted(allResults(district))));
  const ranks = rank(scores, (a: number | null, b: number | null) => descending(a ?? -1, b ?? -1));
  const rankedCount = scores.filter((score) => score !== null).length;

  return districts.map((contender, at) => {
    const { schools, ...district } = contender;
    const { year = null, measure = null } = counted(allResults(contender))[0] ?? {};
    const scored = schools.map(({ results, ...school }) => ({
      ...school,
      metricScore: scoreOf(counted(results)),
    }));
    return {
      ...district,
      rank: year === null ? null : ranks[at]! + 1,
      rankedCount,
      metricScore: scores[at] ?? null,
      year,
      measure,
      schools: sort(
        scored,
        ({ metricScore }) => -(metricScore ?? -1),
        ({ name }) => name,
      ),
    };
  });
}
