import { FORECAST_YEARS, type Forecast, type NoForecast } from '@apt/contract/api/forecast';
import { koreanDate } from '@apt/contract/dates';
import { roundToTenth } from '@apt/contract/ratios';
import { isPricedByArea } from '@apt/contract/sizes';
import { investmentScore, nameParts } from '../../domain/forecast/score';
import { roundEstimate } from '../../domain/market/numbers';
import { found } from '../../domain/refusal';
import { readLastTraining, readOutlook } from '../../repository/forecast/outlooks';
import { readPricedSize } from '../../repository/market/pricedSize';
import type { Services } from '../services';
import { isCurrent } from './training';

export async function forecastOf(
  services: Services,
  propertyId: number,
  chosenSize?: number,
): Promise<Forecast> {
  const { db } = services;
  const { type, size, marketPrice, sales } = found(
    await readPricedSize(db, propertyId, chosenSize),
    'property',
  );
  const none = (status: NoForecast['status']): NoForecast => ({
    propertyId: String(propertyId),
    status,
    modelDate: null,
    horizons: [],
    investmentScore: null,
  });
  if (isPricedByArea(type)) return none('pricedByArea');
  if (size === null || marketPrice === null || !sales) return none('noMarketPrice');

  // In this order, a training that ends between the two reads cannot look like one that skipped the size.
  const training = await readLastTraining(db);
  const outlook = await readOutlook(db, propertyId, size);
  if (!training || !outlook) return none((await isCurrent(services, training)) ? 'shortHistory' : 'training');

  const horizons = FORECAST_YEARS.map((years, horizon) => {
    const priceAt = (side: number) =>
      Math.round(
        roundEstimate(
          marketPrice * Math.exp(outlook.changes[horizon]! + side * outlook.halfWidths[horizon]!),
        ),
      );
    const pastError = training.pastErrors[type]?.[horizon] ?? null;
    const pastErrorPct = pastError === null ? null : roundToTenth(pastError * 100);
    return { years, price: priceAt(0), low: priceAt(-1), high: priceAt(1), pastErrorPct };
  });
  return {
    propertyId: String(propertyId),
    size,
    status: 'ready',
    modelDate: koreanDate(training.endedAt),
    asOf: sales.asOf,
    marketPrice,
    horizons,
    investmentScore: investmentScore(outlook.partScores),
    scoreParts: nameParts(outlook.partScores),
  };
}
