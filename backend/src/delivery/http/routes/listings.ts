import { getListingTrend, listListings } from '@apt/contract/api/listings';
import { slicePage } from '@apt/contract/paging';
import { currentListings, listingTrend } from '../../../usecase/listings/propertyListings';
import { route } from '../route';

export const listingRoutes = [
  route(listListings, async ({ services, params, query }) =>
    slicePage(await currentListings(services, params.id, query), query),
  ),
  route(getListingTrend, ({ services, params, query }) => listingTrend(services, params.id, query)),
];
