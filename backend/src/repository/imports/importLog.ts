import { and, eq } from 'drizzle-orm';
import type { Db } from '../../infrastructure/database/database';
import { imports } from '../schema/imports';

export type ImportRecord = typeof imports.$inferSelect;

export async function beginImport(db: Db, name: string, kind: string): Promise<number> {
  const [begun] = await db.insert(imports).values({ name, kind }).returning({ id: imports.id });
  return begun!.id;
}

export async function updateImport(db: Db, id: number, fields: Partial<ImportRecord>): Promise<void> {
  await db.update(imports).set(fields).where(eq(imports.id, id));
}

export async function findImport(db: Db, id: number): Promise<ImportRecord | undefined> {
  const [record] = await db.select().from(imports).where(eq(imports.id, id));
  return record;
}

export const listUnfinishedImports = (db: Db): Promise<ImportRecord[]> =>
  db.select().from(imports).where(eq(imports.status, 'loading'));

export async function deleteUnfinishedImport(db: Db, id: number): Promise<void> {
  await db.delete(imports).where(and(eq(imports.id, id), eq(imports.status, 'loading')));
}
