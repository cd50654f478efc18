import { getHealth } from '@apt/contract/api/system';
import { checkHealth } from '../../../usecase/system/health';
import { route } from '../route';

export const systemRoutes = [route(getHealth, ({ services }) => checkHealth(services))];
