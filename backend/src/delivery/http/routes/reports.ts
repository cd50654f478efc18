import { listAllReports, listReports, moveReport, submitReport } from '@apt/contract/api/reports';
import { advanceReport, fileReport, readReports } from '../../../usecase/reports/reports';
import { route } from '../route';

export const reportRoutes = [
  route(submitReport, ({ services, userId, body }) => fileReport(services, userId, body)),
  route(listReports, ({ services, userId, query }) => readReports(services, { userId }, query)),
  route(listAllReports, ({ services, query }) => readReports(services, { status: query.status }, query)),
  route(moveReport, ({ services, params, body }) => advanceReport(services, params.id, body.status)),
];
