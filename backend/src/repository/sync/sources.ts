import type { Db } from '../../infrastructure/database/database';
import { syncSources } from '../schema/sync';

export async function readSourceStates(db: Db): Promise<Map<string, typeof syncSources.$inferSelect>> {
  return new Map((await db.select().from(syncSources)).map((state) => [state.id, state]));
}

export async function saveSourceState(db: Db, state: typeof syncSources.$inferInsert): Promise<void> {
  await db.insert(syncSources).values(state).onConflictDoUpdate({ target: syncSources.id, set: state });
}
