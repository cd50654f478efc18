import type { collectPushes, Device, PushMessage } from '@apt/contract/api/alerts';
import type { ParsedRequestOf } from '@apt/contract/endpoint';
import type { Db } from '../../infrastructure/database/database';
import { holdSession } from '../../repository/accounts/sessions';
import {
  deleteDevice,
  deletePushes,
  selectPendingPushes,
  upsertDevice,
} from '../../repository/alerts/pushes';
import { signInNeeded, type SignedIn } from '../accounts/sessions';
import type { Services } from '../services';
import { toPushMessage } from './inbox';
import { WaitingRoom } from './waitingRoom';

const waitingRooms = new WeakMap<Db, WaitingRoom>();

function waitingRoomOf(db: Db): WaitingRoom {
  const room = waitingRooms.get(db) ?? new WaitingRoom(db);
  waitingRooms.set(db, room);
  return room;
}

export const startPush = (
  services: Services,
  { userId, sessionId }: SignedIn,
  device: Device,
): Promise<void> =>
  services.db.transaction(async (tx) => {
    if (!(await holdSession(tx, sessionId))) throw signInNeeded();
    await upsertDevice(tx, { ...device, userId, sessionId, updatedAt: services.now() });
  });

export const stopPush = ({ db }: Services, sessionId: number): Promise<void> => deleteDevice(db, sessionId);

/** A long poll, which React Native's networking and every proxy carry as an ordinary request. */
export async function awaitPushes(
  { db }: Services,
  sessionId: number,
  { received, waitSeconds, language }: ParsedRequestOf<typeof collectPushes>['body'],
  hungUp: AbortSignal,
): Promise<PushMessage[]> {
  await deletePushes(db, sessionId, received);
  let pending = await selectPendingPushes(db, sessionId);
  if (pending.length === 0 && waitSeconds > 0) {
    const wait = { sessionId, until: performance.now() + waitSeconds * 1000, hungUp };
    if (await waitingRoomOf(db).waitForPushes(wait)) pending = await selectPendingPushes(db, sessionId);
  }
  // What was read on another device in the meantime is no longer news.
  const alreadyRead = pending.filter(({ read }) => read).map(({ id }) => id);
  await deletePushes(db, sessionId, alreadyRead);
  return pending.filter(({ read }) => !read).map((alert) => toPushMessage(alert, language));
}
