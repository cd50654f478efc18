import { getMarketPrice, listSnapshots } from '@apt/contract/api/market';
import { slicePage } from '@apt/contract/paging';
import { explainMarketPrice } from '../../../usecase/market/evidence';
import { priceSnapshots } from '../../../usecase/market/snapshots';
import { route } from '../route';

export const marketRoutes = [
  route(getMarketPrice, async ({ services, params, query }) => ({
    propertyId: String(params.id),
    estimate: await explainMarketPrice(services, params.id, query.size),
  })),
  route(listSnapshots, async ({ services, params, query }) =>
    slicePage(await priceSnapshots(services, params.id, query.size), query),
  ),
];
