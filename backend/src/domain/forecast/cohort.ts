import { max, mean } from 'd3-array';
import { changeTo } from '../market/curve';
import { chainProvinceIndex } from '../market/priceIndex';
import { mapInSteps, type Steps } from '../market/steps';
import { macroVariables, type MacroValue } from './macro';
import type { DistrictMoment } from './observe';
import { standardiser } from './standardise';
import { LOCAL_VARIABLES, type MarketVariable, type Observation } from './variables';

export interface Member extends Observation {
  /** Its variables against the cohort's, in the order of `LOCAL_VARIABLES`. */
  inputs: number[];
}

/** The sizes of one province at one time. */
export interface Cohort {
  origin: number;
  /** The mean yearly log change of the province's index so far, and the years that it spans. */
  drift: number;
  years: number;
  market: Record<MarketVariable, number>;
  usualDeviation: number;
  members: Member[];
}

/** Null when none of the districts had a size to observe. */
export function* toCohort(moments: DistrictMoment[], macro: MacroValue[]): Steps<Cohort | null> {
  const observations = moments.flatMap((moment) => moment.observations);
  if (observations.length === 0) return null;
  const origin = max(moments, (moment) => moment.origin)!;
  const city = chainProvinceIndex(moments.map(({ index }) => index));
  const latest = city.at(-1)!.month;
  const months = latest - city[0]!.month;

  const active = observations.filter((observation) => observation.active);
  const toInputs = standardiser(
    LOCAL_VARIABLES,
    active.map(({ variables }) => variables),
  );
  return {
    origin,
    drift: (12 * changeTo(city, latest, months)) / months,
    years: months / 12,
    market: {
      cityChange3m: changeTo(city, latest, 3),
      cityChange1y: changeTo(city, latest, 12),
      cityChange3y: changeTo(city, latest, 36),
      ...macroVariables(macro, origin),
    },
    usualDeviation: mean(active, ({ deviation }) => deviation) ?? 0,
    members: yield* mapInSteps(observations, (observation) => ({
      ...observation,
      inputs: toInputs(observation.variables),
    })),
  };
}
