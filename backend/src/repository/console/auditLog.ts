import type { OffsetPaging } from '@apt/contract/paging';
import { desc, eq } from 'drizzle-orm';
import type { Db } from '../../infrastructure/database/database';
import { auditEntries } from '../schema/audit';

type NewEntry = typeof auditEntries.$inferInsert;

export async function openAuditEntry(db: Db, entry: NewEntry): Promise<number> {
  const [opened] = await db.insert(auditEntries).values(entry).returning({ id: auditEntries.id });
  return opened!.id;
}

export async function closeAuditEntry(
  db: Db,
  id: number,
  ending: Pick<NewEntry, 'outcome' | 'result'>,
): Promise<void> {
  await db.update(auditEntries).set(ending).where(eq(auditEntries.id, id));
}

export async function selectAuditEntries(db: Db, { limit, cursor }: OffsetPaging) {
  const rows = await db
    .select()
    .from(auditEntries)
    .orderBy(desc(auditEntries.id))
    .limit(limit)
    .offset(cursor);
  return { rows, total: await db.$count(auditEntries) };
}
