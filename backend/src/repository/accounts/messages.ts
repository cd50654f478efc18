import type { OffsetPaging } from '@apt/contract/paging';
import { desc } from 'drizzle-orm';
import type { Db } from '../../infrastructure/database/database';
import { customerMessages } from '../schema/accounts';

export async function insertMessage(db: Db, message: typeof customerMessages.$inferInsert): Promise<void> {
  await db.insert(customerMessages).values(message);
}

export async function selectMessages(db: Db, { limit, cursor }: OffsetPaging) {
  const rows = await db
    .select()
    .from(customerMessages)
    .orderBy(desc(customerMessages.id))
    .limit(limit)
    .offset(cursor);
  return { rows, total: await db.$count(customerMessages) };
}
