import { bisectLeft, bisectRight, mean, sum } from 'd3-array';
import { SCORE_PARTS, type ScorePart } from '@apt/contract/api/forecast';
import type { Steps } from '../market/steps';
import type { Member } from './cohort';
import { LOCAL_VARIABLES, type LocalVariable } from './variables';

/** A size's standing in each of `SCORE_PARTS`. */
export type PartScores = (number | null)[];

/** The mean standing of those of the variables that are known. */
function standingIn(...names: LocalVariable[]): (member: Member) => number {
  const positions = names.map((name) => LOCAL_VARIABLES.indexOf(name));
  return ({ variables, inputs }) =>
    mean(names, (name, at) => (Number.isNaN(variables[name]) ? NaN : inputs[positions[at]!])) ?? NaN;
}

const dearness = standingIn('againstDong', 'againstNeighbours', 'ownChange3y');
const remoteness = standingIn('stationDistance', 'centreDistance', 'schoolDistance', 'schoolRank');

const PARTS: Record<
  ScorePart['name'],
  { weightPct: number; measure(member: Member, forecast: number[]): number }
> = {
  outlook: { weightPct: 30, measure: (_, forecast) => forecast[1]! },
  value: { weightPct: 20, measure: (member) => -dearness(member) },
  leaseSupport: { weightPct: 10, measure: ({ variables }) => variables.leaseRatio },
  liquidity: { weightPct: 25, measure: standingIn('complexSales', 'households') },
  location: { weightPct: 15, measure: (member) => -remoteness(member) },
};

/** Ties share the middle of their ranks, so a size with no peer scores 50. */
function percentiles(values: number[]): (number | null)[] {
  const known = new Float64Array(values.filter(Number.isFinite)).sort();
  return values.map((value) =>
    Number.isFinite(value)
      ? Math.round((50 * (bisectLeft(known, value) + bisectRight(known, value))) / known.length)
      : null,
  );
}

export function* scoreMembers(members: Member[], forecasts: number[][]): Steps<PartScores[]> {
  const byPart: PartScores[] = [];
  for (const name of SCORE_PARTS) {
    yield;
    byPart.push(percentiles(members.map((member, at) => PARTS[name].measure(member, forecasts[at]!))));
  }
  return members.map((_, at) => byPart.map((scores) => scores[at]!));
}

export const nameParts = (scores: PartScores): ScorePart[] =>
  SCORE_PARTS.map((name, at) => ({ name, score: scores[at] ?? null, weightPct: PARTS[name].weightPct }));

/** The weighted mean of the parts that are known. */
export function investmentScore(scores: PartScores): number {
  const known = nameParts(scores).filter(({ score }) => score !== null);
  return Math.round(
    sum(known, ({ score, weightPct }) => score! * weightPct) / sum(known, ({ weightPct }) => weightPct),
  );
}
