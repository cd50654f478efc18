import { getDevelopmentArea, listDevelopmentAreas } from '@apt/contract/api/development';
import { describeArea, findAreas } from '../../../usecase/development/areas';
import { route } from '../route';

export const developmentRoutes = [
  route(listDevelopmentAreas, ({ services, query }) => findAreas(services, query)),
  route(getDevelopmentArea, ({ services, params }) => describeArea(services, params.id)),
];
