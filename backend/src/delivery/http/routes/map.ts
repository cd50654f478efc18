import { getMapLayer, getMapPrices, listPropertiesInView } from '@apt/contract/api/map';
import { viewLayer } from '../../../usecase/map/mapLayers';
import { viewPrices } from '../../../usecase/map/mapPrices';
import { propertiesInView } from '../../../usecase/map/propertiesInView';
import { route } from '../route';

export const mapRoutes = [
  route(getMapPrices, ({ services, query }) => viewPrices(services, query)),
  route(listPropertiesInView, ({ services, query }) => propertiesInView(services, query)),
  route(getMapLayer, ({ services, params, query }) => viewLayer(services, params.layer, query)),
];
