import { accountsCapability } from './accounts/capability';
import { alertsCapability } from './alerts/capability';
import { announcedCapability } from './announced/capability';
import { auctionsCapability } from './auctions/capability';
import { basemapCapability } from './basemap/capability';
import { dealsCapability } from './deals/capability';
import { developmentCapability } from './development/capability';
import { figuresCapability } from './figures/capability';
import { forecastCapability } from './forecast/capability';
import { importsCapability } from './imports/capability';
import { listingsCapability } from './listings/capability';
import { lotteryCapability } from './lottery/capability';
import { marketCapability } from './market/capability';
import { newsCapability } from './news/capability';
import { placesCapability } from './places/capability';
import { regionsCapability } from './regions/capability';
import { registersCapability } from './registers/capability';
import { reportsCapability } from './reports/capability';
import { schoolsCapability } from './schools/capability';
import { statisticsCapability } from './statistics/capability';
import { syncCapability } from './sync/capability';
import type { Capability } from './capability';

/** In the order of refreshing: each may read the figures of those above it. */
export const capabilities: Capability[] = [
  importsCapability,
  figuresCapability,
  regionsCapability,
  dealsCapability,
  announcedCapability,
  placesCapability,
  basemapCapability,
  marketCapability,
  listingsCapability,
  statisticsCapability,
  schoolsCapability,
  developmentCapability,
  registersCapability,
  lotteryCapability,
  auctionsCapability,
  forecastCapability,
  newsCapability,
  accountsCapability,
  alertsCapability,
  reportsCapability,
  syncCapability,
];
