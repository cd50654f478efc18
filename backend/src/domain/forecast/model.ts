import { mean, sum } from 'd3-array';
import { FORECAST_YEARS } from '@apt/contract/api/forecast';
import { clamp } from '../market/numbers';
import { fadingOver } from './baselines';
import type { Cohort, Member } from './cohort';
import { dot, ExampleSums, fitRidge } from './ridge';
import { standardiser } from './standardise';
import { LOCAL_VARIABLES, MARKET_VARIABLES } from './variables';

/** A shorter history shows one phase of a cycle, so only part of its drift is believed. */
const FULL_CYCLE_YEARS = 8;
/** The share of last year's unusual change that the next year keeps. */
const MOMENTUM = 0.3;
/** The share of the last three years' unusual change that each year after the first gives back. */
const REVERSAL = 0.15;
const LOCAL = { memoryYears: 5, penalty: 200, penaltyPerExample: 0.3, trust: 0.5, largestMiss: 0.25 };
/** A year is one example of the whole market, so twenty years earn its variables little trust. */
const MARKET_PENALTY_YEARS = 120;

/** What a past cohort teaches, once its first year has passed. */
export interface Lesson {
  cohort: Cohort;
  marketMiss: number;
  local: ExampleSums;
}

/** The expected log change for each of `FORECAST_YEARS`. */
export type Forecaster = (member: Member) => number[];

/** The path toward which everything learnt is shrunk: momentum that fades, then partly reverses. */
function basePath(
  { drift: seen, years: history, market }: Cohort,
  { variables }: Member,
  years: number,
): number {
  const drift = seen * Math.min(1, history / FULL_CYCLE_YEARS);
  const unusual = variables.districtChange1y - drift;
  const runUp = market.cityChange3y - 3 * seen || 0;
  return drift * years + MOMENTUM * unusual * fadingOver(years) - REVERSAL * (years - 1) * runUp;
}

export function lessonOf(cohort: Cohort): Lesson | null {
  const known = cohort.members.filter(({ outcomes }) => Number.isFinite(outcomes[0]));
  const missOf = (member: Member) => member.outcomes[0]! - basePath(cohort, member, 1);
  const marketMiss = mean(known, missOf);
  if (marketMiss === undefined) return null;
  const local = new ExampleSums(LOCAL_VARIABLES.length);
  for (const member of known) {
    local.add(member.inputs, clamp(missOf(member) - marketMiss, -LOCAL.largestMiss, LOCAL.largestMiss));
  }
  return { cohort, marketMiss, local };
}

function marketCorrection(lessons: Lesson[], { market }: Cohort): number {
  const toInputs = standardiser(
    MARKET_VARIABLES,
    lessons.map(({ cohort }) => cohort.market),
  );
  const sums = new ExampleSums(MARKET_VARIABLES.length);
  for (const { cohort, marketMiss } of lessons) sums.add(toInputs(cohort.market), marketMiss);
  // Provinces move together, so many of them in one year are still one example.
  const provinces = lessons.length / new Set(lessons.map(({ cohort }) => cohort.origin)).size || 1;
  return dot(fitRidge(MARKET_VARIABLES.length, [sums], MARKET_PENALTY_YEARS * provinces), toInputs(market));
}

/** Trains for one cohort, on only the outcomes that were known at its origin. */
export function trainFor(cohort: Cohort, allLessons: Lesson[]): Forecaster {
  const yearsBefore = (lesson: Lesson) => (cohort.origin - lesson.cohort.origin) / 12;
  const lessons = allLessons.filter((lesson) => yearsBefore(lesson) >= 1);
  const recent = lessons
    .filter((lesson) => yearsBefore(lesson) < LOCAL.memoryYears + 1)
    .map(({ local }) => local);
  const penalty = LOCAL.penalty + LOCAL.penaltyPerExample * sum(recent, ({ count }) => count);
  const coefficients = fitRidge(LOCAL_VARIABLES.length, recent, penalty);
  const shared = marketCorrection(lessons, cohort);

  return (member) => {
    const correction = shared + LOCAL.trust * dot(coefficients, member.inputs);
    return FORECAST_YEARS.map((years) => basePath(cohort, member, years) + correction * fadingOver(years));
  };
}
