import { MAX_WATCHES, type Watch, type WatchToggles } from '@apt/contract/api/watches';
import { group } from 'd3-array';
import { latestPrice } from '../../domain/alerts/latestPrice';
import { found, Refusal } from '../../domain/refusal';
import type { Db } from '../../infrastructure/database/database';
import { holdProperty } from '../../repository/accounts/heldProperty';
import {
  deleteWatch,
  insertWatch,
  selectLatestOfSizes,
  selectWatches,
  updateWatch,
} from '../../repository/alerts/watches';
import { writeAsUser } from '../accounts/sessions';
import type { Services } from '../services';

async function describeWatches(db: Db, userId: number, id?: number): Promise<Watch[]> {
  const rows = await selectWatches(db, userId, id);
  const propertyIds = rows.map(({ propertyId }) => propertyId);
  const sizes = group(await selectLatestOfSizes(db, propertyIds), ({ propertyId }) => propertyId);
  return rows.map((row) => ({
    ...row,
    id: String(row.id),
    userId: String(row.userId),
    propertyId: String(row.propertyId),
    createdAt: row.createdAt.toISOString(),
    latest: latestPrice(sizes.get(row.propertyId) ?? []),
  }));
}

const describeWatch = async (db: Db, userId: number, id: number): Promise<Watch> =>
  found((await describeWatches(db, userId, id))[0], 'watch');

export const readWatchlist = ({ db }: Services, userId: number): Promise<Watch[]> =>
  describeWatches(db, userId);

export const startWatching = (
  services: Services,
  userId: number,
  { propertyId, ...toggles }: Partial<WatchToggles> & { propertyId: number },
): Promise<Watch> =>
  writeAsUser(services, userId, async (tx) => {
    found(await holdProperty(tx, propertyId), 'property');
    const held = await selectWatches(tx, userId);
    const existing = held.find((watch) => watch.propertyId === propertyId);
    if (existing) {
      await updateWatch(tx, userId, existing.id, toggles);
      return describeWatch(tx, userId, existing.id);
    }
    if (held.length >= MAX_WATCHES)
      throw new Refusal('conflict', `You can watch ${MAX_WATCHES} properties at most`, 'watch_limit');
    return describeWatch(tx, userId, await insertWatch(tx, { userId, propertyId, ...toggles }));
  });

export async function setWatchToggles(
  { db }: Services,
  userId: number,
  id: number,
  toggles: Partial<WatchToggles>,
): Promise<Watch> {
  await updateWatch(db, userId, id, toggles);
  return describeWatch(db, userId, id);
}

export async function stopWatching({ db }: Services, userId: number, id: number): Promise<void> {
  found(await deleteWatch(db, userId, id), 'watch');
}
