import { groups, range, sort } from 'd3-array';
import { mapInSteps, type Steps } from '../market/steps';
import { toCohort, type Cohort } from './cohort';
import type { MacroValue } from './macro';
import { trainFor } from './model';
import type { DistrictMoment, Origin } from './observe';
import { scoreMembers, type PartScores } from './score';
import { bandsKnownIn, halfWidthFor, replayHistory } from './trials';

/** A size's forecast as log changes, so that it can start from a market price that is newer than the model. */
export interface Outlook {
  propertyId: number;
  size: number;
  changes: number[];
  halfWidths: number[];
  partScores: PartScores;
}

export interface TrainedOutlooks {
  outlooks: Outlook[];
  pastErrors: (number | null)[];
}

export const USUAL_ORIGIN_MONTH = 6;

/** Beyond this many sales, past sizes are sampled, so that the whole country fits in memory. */
export const SALES_OBSERVED = { training: 500_000, backtest: 2_000_000 };

/** One a year, in a month from 1 to 12, for as long as a year's outcome is known. */
export function pastOrigins(
  firstMonth: number,
  asOf: number,
  sample: number,
  monthOfYear = USUAL_ORIGIN_MONTH,
): Origin[] {
  return range(firstMonth + 12, asOf - 11)
    .filter((month) => month % 12 === monthOfYear - 1)
    .map((month) => ({ month, sample }));
}

const provinceOf = ({ districtCode }: DistrictMoment): string => districtCode.slice(0, 2);

function* cohortsBy(
  key: (moment: DistrictMoment) => string,
  moments: DistrictMoment[],
  macro: MacroValue[],
): Steps<Cohort[]> {
  const cohorts: Cohort[] = [];
  for (const [, together] of groups(
    sort(moments, ({ origin }) => origin),
    key,
  )) {
    const cohort = yield* toCohort(together, macro);
    if (cohort) cohorts.push(cohort);
  }
  return cohorts;
}

export function* replayMoments(
  past: DistrictMoment[],
  macro: MacroValue[],
): ReturnType<typeof replayHistory> {
  return yield* replayHistory(
    yield* cohortsBy((moment) => `${provinceOf(moment)} ${moment.origin}`, past, macro),
  );
}

export function* trainOutlooks(
  past: DistrictMoment[],
  present: DistrictMoment[],
  macro: MacroValue[],
): Steps<TrainedOutlooks> {
  const { lessons, trials } = yield* replayMoments(past, macro);
  const bands = yield* bandsKnownIn(Infinity, trials);
  const outlooks: Outlook[] = [];
  for (const cohort of yield* cohortsBy(provinceOf, present, macro)) {
    const forecasts = yield* mapInSteps(cohort.members, trainFor(cohort, lessons));
    const scores = yield* scoreMembers(cohort.members, forecasts);
    cohort.members.forEach(({ propertyId, size, deviation }, at) =>
      outlooks.push({
        propertyId,
        size,
        changes: forecasts[at]!,
        halfWidths: bands.map((band) => halfWidthFor(band, deviation, cohort)),
        partScores: scores[at]!,
      }),
    );
  }
  return { outlooks, pastErrors: bands.map(({ pastError }) => pastError) };
}
