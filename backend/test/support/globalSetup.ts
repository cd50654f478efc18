import { readSettings } from '../../src/infrastructure/settings';
import { openServices } from '../../src/usecase/services';
import { scratchState } from './scratchState';

/** Creating a database with its regions takes seconds, so tests copy one that is made here. */
export default async function makeEmptyState({ provide }) {
  if (!process.env.REAL_DATA) console.log('REAL_DATA is not set: tests on real data are skipped.');
  const { name, environment, remove } = await scratchState();
  await (await openServices(readSettings(environment))).close();
  provide('emptyState', { folder: environment.STATE_DIR, database: name });
  return remove;
}
