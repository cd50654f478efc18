import type { Cohort } from './cohort';
import type { Observation } from './variables';

/** The share of one year's unusual change that the next year keeps. */
const DAMPING = 0.4;

/** What an unusual change of 1 in the first year adds up to over some years. */
export const fadingOver = (years: number): number => (1 - DAMPING ** years) / (1 - DAMPING);

/** Simple guesses at a size's log change over some years. */
export const BASELINES = {
  noChange: () => 0,
  drift: ({ drift }, _size, years) => drift * years,
  dampedMomentum: ({ drift }, { variables }, years) =>
    drift * years + DAMPING * (variables.districtChange1y - drift) * fadingOver(years),
} satisfies Record<string, (cohort: Cohort, size: Observation, years: number) => number>;

export type Baseline = keyof typeof BASELINES;
