import {
  getProperty,
  listSimilarProperties,
  listTransactions,
  searchProperties,
} from '@apt/contract/api/properties';
import { findProperties } from '../../../usecase/properties/findProperties';
import { describeProperty, pageSimilar, pageTransactions } from '../../../usecase/properties/propertyDetail';
import { keptRoute, route } from '../route';

export const propertyRoutes = [
  route(searchProperties, ({ services, query }) => findProperties(services, query)),
  keptRoute(getProperty, ({ services, params }) => describeProperty(services, params.id)),
  keptRoute(listTransactions, ({ services, params, query }) => pageTransactions(services, params.id, query)),
  route(listSimilarProperties, ({ services, params, query }) => pageSimilar(services, params.id, query)),
];
