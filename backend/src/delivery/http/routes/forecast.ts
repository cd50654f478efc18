import { getForecast, runTraining } from '@apt/contract/api/forecast';
import { forecastOf } from '../../../usecase/forecast/forecastOf';
import { trainForecasts } from '../../../usecase/forecast/training';
import { route } from '../route';

export const forecastRoutes = [
  route(getForecast, ({ services, params, query }) => forecastOf(services, params.id, query.size)),
  route(runTraining, ({ services }) => trainForecasts(services)),
];
