import type { OffsetPaging } from '@apt/contract/paging';
import { desc, ne } from 'drizzle-orm';
import type { Db } from '../../infrastructure/database/database';
import { imports } from '../schema/imports';

export async function selectPastImports(db: Db, { limit, cursor }: OffsetPaging) {
  const finished = ne(imports.status, 'loading');
  const rows = await db
    .select()
    .from(imports)
    .where(finished)
    .orderBy(desc(imports.id))
    .limit(limit)
    .offset(cursor);
  return { rows, total: await db.$count(imports, finished) };
}
