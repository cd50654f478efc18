import { mean, range, sort } from 'd3-array';
import { FORECAST_YEARS } from '@apt/contract/api/forecast';
import type { Steps } from '../market/steps';
import { BASELINES, type Baseline } from './baselines';
import { investmentScore, scoreMembers } from './score';
import { bandsKnownIn, FIRST_SCORED_ORIGIN, halfWidthFor, type Trial } from './trials';

const FIFTHS = 5;

export interface HorizonAccuracy {
  years: number;
  origins: number;
  forecasts: number;
  /** Mean absolute log errors. */
  errors: Record<Baseline | 'model', number>;
  bandHeld: number;
  /** The mean log change above its cohort's of each fifth by score, the lowest first. */
  gainByScore: number[];
  /** The share of cohorts in which the top fifth did better than the bottom one. */
  topFifthWon: number;
}

export function* scoreForecasts(trials: Trial[]): Steps<HorizonAccuracy[]> {
  const scored = [];
  for (const { cohort, forecasts } of trials.filter(({ cohort }) => cohort.origin >= FIRST_SCORED_ORIGIN)) {
    const scores = (yield* scoreMembers(cohort.members, forecasts)).map(investmentScore);
    const sizes = cohort.members.map((member, at) => ({
      member,
      forecast: forecasts[at]!,
      score: scores[at]!,
    }));
    scored.push({
      cohort,
      bands: yield* bandsKnownIn(cohort.origin, trials),
      sizes: sort(sizes, ({ score }) => score),
    });
  }

  const accuracies: HorizonAccuracy[] = [];
  for (const [horizon, years] of FORECAST_YEARS.entries()) {
    const byCohort = scored
      .map(({ cohort, bands, sizes }) => {
        const known = sizes.filter(({ member }) => Number.isFinite(member.outcomes[horizon]));
        const usual = mean(known, ({ member }) => member.outcomes[horizon])!;
        return known.map(({ member, forecast }, rank) => {
          const outcome = member.outcomes[horizon]!;
          const error = Math.abs(outcome - forecast[horizon]!);
          const held = error <= halfWidthFor(bands[horizon]!, member.deviation, cohort);
          return {
            cohort,
            member,
            outcome,
            error,
            held,
            gain: outcome - usual,
            fifth: Math.floor((FIFTHS * rank) / known.length),
          };
        });
      })
      .filter((cases) => cases.length > 0);
    const all = byCohort.flat();
    const errorOf = (baseline: Baseline) =>
      mean(all, ({ cohort, member, outcome }) =>
        Math.abs(outcome - BASELINES[baseline](cohort, member, years)),
      ) ?? NaN;
    const gainOf = (cases: typeof all, wanted: number) =>
      mean(cases, ({ fifth, gain }) => (fifth === wanted ? gain : NaN)) ?? NaN;
    accuracies.push({
      years,
      origins: new Set(all.map(({ cohort }) => cohort.origin)).size,
      forecasts: all.length,
      errors: {
        noChange: errorOf('noChange'),
        drift: errorOf('drift'),
        dampedMomentum: errorOf('dampedMomentum'),
        model: mean(all, ({ error }) => error) ?? NaN,
      },
      bandHeld: mean(all, ({ held }) => Number(held)) ?? NaN,
      gainByScore: range(FIFTHS).map((fifth) => gainOf(all, fifth)),
      topFifthWon: mean(byCohort, (cases) => Number(gainOf(cases, FIFTHS - 1) > gainOf(cases, 0))) ?? NaN,
    });
  }
  return accuracies;
}
