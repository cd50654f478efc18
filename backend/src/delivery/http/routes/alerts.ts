import {
  collectPushes,
  listAlerts,
  markAlert,
  markAllAlertsRead,
  registerDevice,
  unregisterDevice,
} from '@apt/contract/api/alerts';
import { markAllRead, markRead, readInbox } from '../../../usecase/alerts/inbox';
import { awaitPushes, startPush, stopPush } from '../../../usecase/alerts/push';
import { route } from '../route';

export const alertRoutes = [
  route(listAlerts, ({ services, userId, query }) => readInbox(services, userId, query)),
  route(markAlert, ({ services, userId, params, body }) => markRead(services, userId, params.id, body.read)),
  route(markAllAlertsRead, ({ services, userId }) => markAllRead(services, userId)),
  route(registerDevice, ({ services, userId, sessionId, body }) =>
    startPush(services, { userId, sessionId }, body),
  ),
  route(unregisterDevice, ({ services, sessionId }) => stopPush(services, sessionId)),
  route(collectPushes, async ({ services, sessionId, body, response }) => {
    const connection = new AbortController();
    response.once('close', () => connection.abort());
    return { items: await awaitPushes(services, sessionId, body, connection.signal) };
  }),
];
