import path from 'node:path';
import { openDatabase, type Database } from '../infrastructure/database/database';
import { createLogger, type Logger } from '../infrastructure/logger';
import type { Settings } from '../infrastructure/settings';
import { capabilities } from './capabilities';
import type { Capability } from './capability';
import { liveVersions, type DataVersions } from './figures/dataVersions';
import type { WarmView } from './figures/warmView';
import { seedRegions } from './regions/seedRegions';

export type Dataset = 'real' | 'demo';

/** What every use case is given. */
export interface Services extends Database {
  settings: Settings;
  log: Logger;
  demo: boolean;
  capabilities: Capability[];
  versions: DataVersions;
  /** Only a server has readers. */
  readers?: WarmView;
  now(): Date;
}

export const databaseFolder = ({ STATE_DIR }: Settings, dataset: Dataset): string =>
  path.join(STATE_DIR, dataset === 'demo' ? 'demo-database' : 'database');

export async function openServices(settings: Settings, dataset: Dataset = 'real'): Promise<Services> {
  const log = createLogger(settings);
  const demo = dataset === 'demo';
  const url = demo ? undefined : settings.DATABASE_URL;
  const folder = databaseFolder(settings, dataset);
  const database = await openDatabase(url ? { url } : { folder }, log);
  await seedRegions(database);
  return {
    ...database,
    settings,
    log,
    demo,
    capabilities,
    versions: liveVersions(database.db),
    now: () => new Date(),
  };
}
