import { mean, quantile } from 'd3-array';
import { FORECAST_YEARS } from '@apt/contract/api/forecast';
import type { Steps } from '../market/steps';
import type { Cohort } from './cohort';
import { lessonOf, trainFor, type Lesson } from './model';

/** The forecasts that would have been made for a past cohort. */
export interface Trial {
  cohort: Cohort;
  /** By member, then by horizon. */
  forecasts: number[][];
  /** By horizon: the absolute log errors of the members whose outcome is known. */
  errors: number[][];
}

export interface Band {
  /** In logs, on each side of the forecast. */
  halfWidth: number;
  /** The mean absolute log error. Null when too few years have been seen. */
  pastError: number | null;
}

/** Earlier origins have less than eight years of deals behind them. */
export const FIRST_SCORED_ORIGIN = 2014 * 12;

const BAND_SHARE = 0.8;
const BAND_DEVIATIONS = 1.28;
const FEWEST_ORIGINS = 3;
const unmeasuredHalfWidth = (years: number): number => 0.15 * years ** 0.75;

export function* replayHistory(cohorts: Cohort[]): Steps<{ lessons: Lesson[]; trials: Trial[] }> {
  const lessons: Lesson[] = [];
  for (const cohort of cohorts) {
    yield;
    const lesson = lessonOf(cohort);
    if (lesson) lessons.push(lesson);
  }
  const trials: Trial[] = [];
  for (const cohort of cohorts) {
    yield;
    const forecasts = cohort.members.map(trainFor(cohort, lessons));
    const errors = FORECAST_YEARS.map((_, horizon) =>
      cohort.members
        .map(({ outcomes }, at) => Math.abs(outcomes[horizon]! - forecasts[at]![horizon]!))
        .filter(Number.isFinite),
    );
    trials.push({ cohort, forecasts, errors });
  }
  return { lessons, trials };
}

const originsOf = (trials: Trial[]): number => new Set(trials.map(({ cohort }) => cohort.origin)).size;

/** The band of each horizon, from the errors of earlier forecasts whose outcome was known by a month. */
export function* bandsKnownIn(month: number, trials: Trial[]): Steps<Band[]> {
  const bands: Band[] = [];
  for (const [horizon, years] of FORECAST_YEARS.entries()) {
    yield;
    const errorsOf = (some: Trial[]) => some.flatMap(({ errors }) => errors[horizon]!);
    const known = trials.filter(
      ({ cohort, errors }) => cohort.origin + 12 * years <= month && errors[horizon]!.length > 0,
    );
    const scored = known.filter(({ cohort }) => cohort.origin >= FIRST_SCORED_ORIGIN);
    // Forecasts that overlap share their errors, so a calm spell or two must not make the band narrow.
    const periods = originsOf(known) / years;
    const measured = quantile(errorsOf(known), BAND_SHARE) ?? 0;
    const blended = (measured * periods + unmeasuredHalfWidth(years)) / (periods + 1);
    bands.push({
      // As with any prediction interval, few observations widen it.
      halfWidth: Math.max(bands.at(-1)?.halfWidth ?? 0, blended * Math.sqrt(1 + 1 / (periods + 1))),
      pastError: originsOf(scored) >= FEWEST_ORIGINS ? mean(errorsOf(scored))! : null,
    });
  }
  return bands;
}

/** A size whose present price is less sure than most has a wider band. */
export const halfWidthFor = ({ halfWidth }: Band, deviation: number, { usualDeviation }: Cohort): number =>
  Math.sqrt(halfWidth ** 2 + BAND_DEVIATIONS ** 2 * Math.max(0, deviation ** 2 - usualDeviation ** 2));
