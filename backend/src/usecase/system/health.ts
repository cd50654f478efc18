import type { getHealth } from '@apt/contract/api/system';
import type { ResponseOf } from '@apt/contract/endpoint';
import { pingDatabase } from '../../repository/system';
import type { Services } from '../services';

export async function checkHealth({ db, demo }: Services): Promise<ResponseOf<typeof getHealth>> {
  await pingDatabase(db);
  return { status: 'ok', demo };
}
