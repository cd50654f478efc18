import { z } from 'zod';
import { endpoint } from '../endpoint';
import { idParams, isoDate, isoMonth, money } from '../fields';
import { sizeQuery } from './market';

export const FORECAST_YEARS = [1, 2, 3, 4] as const;

export const SCORE_PARTS = ['outlook', 'value', 'leaseSupport', 'liquidity', 'location'] as const;

const outOfHundred = z.number().int().min(0).max(100);

const scorePart = z.object({
  name: z.enum(SCORE_PARTS),
  /** Its standing among sizes of the same type in the province. Null when its data is missing. */
  score: outOfHundred.nullable(),
  weightPct: z.number(),
});
export type ScorePart = z.infer<typeof scorePart>;

const horizon = z.object({
  years: z.number().int().min(1).max(4),
  price: money,
  /** The band is meant to hold eight outcomes in ten. */
  low: money,
  high: money,
  /** The mean miss of past forecasts this far ahead. Null when the deals are too few years to tell. */
  pastErrorPct: z.number().nullable(),
});
export type Horizon = z.infer<typeof horizon>;

const readyForecast = z.object({
  propertyId: z.string(),
  size: z.number().int(),
  status: z.literal('ready'),
  /** The day on which the model was trained. */
  modelDate: isoDate,
  /** The horizons count from this month and its market price. */
  asOf: isoMonth,
  marketPrice: z.number(),
  horizons: z.array(horizon),
  investmentScore: outOfHundred,
  scoreParts: z.array(scorePart),
});

const noForecast = z.object({
  propertyId: z.string(),
  status: z.enum(['training', 'pricedByArea', 'noMarketPrice', 'shortHistory']),
  modelDate: z.null(),
  horizons: z.array(horizon).max(0),
  investmentScore: z.null(),
});
export type NoForecast = z.infer<typeof noForecast>;

const forecast = z.union([readyForecast, noForecast]);
export type Forecast = z.infer<typeof forecast>;

export const getForecast = endpoint({
  method: 'get',
  path: '/properties/:id/forecast',
  summary: "A size's estimated price 1 to 4 years ahead, and its investment score",
  access: 'public',
  params: idParams,
  query: sizeQuery,
  response: forecast,
});

export const runTraining = endpoint({
  method: 'post',
  path: '/admin/forecasts',
  summary: 'Trains the forecasts now if the data has changed, and answers when they are ready',
  access: 'operator',
});
