import { sql } from 'drizzle-orm';
import { deals } from '../schema/deals';

/** Counts in volume. */
export const isLive = sql<boolean>`(not ${deals.cancelled})`;

/** Direct deals, renewals and share sales are not at the market's price. A mark that is unknown excludes nothing. */
export const setsPriceLevel = sql<boolean>`(${isLive} and ${deals.direct} is not true
  and ${deals.renewal} is not true and not ${deals.share})`;
