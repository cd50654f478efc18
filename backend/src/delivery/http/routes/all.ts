import type { Route } from '../route';
import { accountRoutes } from './accounts';
import { alertRoutes } from './alerts';
import { auctionRoutes } from './auctions';
import { consoleRoutes } from './console';
import { developmentRoutes } from './development';
import { forecastRoutes } from './forecast';
import { listingRoutes } from './listings';
import { lotteryRoutes } from './lottery';
import { mapRoutes } from './map';
import { marketRoutes } from './market';
import { newsRoutes } from './news';
import { propertyRoutes } from './properties';
import { regionRoutes } from './regions';
import { registerRoutes } from './registers';
import { reportRoutes } from './reports';
import { schoolRoutes } from './schools';
import { statisticsRoutes } from './statistics';
import { systemRoutes } from './system';
import { trendRoutes } from './trends';
import { watchRoutes } from './watches';

/** Express tries routes in order, so the busiest come first. */
export const featureRoutes: Route[] = [
  ...mapRoutes,
  ...propertyRoutes,
  ...marketRoutes,
  ...trendRoutes,
  ...listingRoutes,
  ...regionRoutes,
  ...statisticsRoutes,
  ...newsRoutes,
  ...forecastRoutes,
  ...lotteryRoutes,
  ...schoolRoutes,
  ...auctionRoutes,
  ...developmentRoutes,
  ...registerRoutes,
  ...accountRoutes,
  ...watchRoutes,
  ...alertRoutes,
  ...reportRoutes,
  ...consoleRoutes,
  ...systemRoutes,
];
