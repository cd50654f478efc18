import { regionsOfAtlas } from '../../domain/regions/atlas';
import { readBundledAtlas } from '../../infrastructure/bundledAtlas';
import type { Database } from '../../infrastructure/database/database';
import { hasRegions, insertRegions } from '../../repository/regions/regions';

/** Gives a new database the bundled regions, so that deals can be imported with no region file. */
export function seedRegions({ db, withLock }: Database): Promise<void> {
  return withLock('seed-regions', async () => {
    if (await hasRegions(db)) return;
    const { regions, outlines } = regionsOfAtlas(readBundledAtlas());
    await db.transaction((tx) => insertRegions(tx, regions, outlines));
  });
}
