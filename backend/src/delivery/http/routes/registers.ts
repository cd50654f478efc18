import { listRegisters } from '@apt/contract/api/registers';
import { findRegisters } from '../../../usecase/registers/findRegisters';
import { route } from '../route';

export const registerRoutes = [
  route(listRegisters, ({ services, params, query }) => findRegisters(services, params.id, query)),
];
