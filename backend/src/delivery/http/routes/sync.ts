import { getSyncHealth, runSync } from '@apt/contract/api/sync';
import { Refusal } from '../../../domain/refusal';
import { syncNow } from '../../../usecase/sync/sync';
import { readSyncHealth } from '../../../usecase/sync/syncHealth';
import { route } from '../route';

export const syncRoutes = [
  route(runSync, ({ services, body, response }) => {
    const callerLeft = new AbortController();
    response.once('close', () => callerLeft.abort());
    return syncNow(services, body, callerLeft.signal).catch((error: unknown) => {
      throw callerLeft.signal.aborted ? new Refusal('conflict', 'The sync was stopped midway') : error;
    });
  }),
  route(getSyncHealth, ({ services }) => readSyncHealth(services)),
];
