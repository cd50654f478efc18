import type { AuditEntry } from '@apt/contract/api/audit';
import { toPage, type OffsetPaging, type Page } from '@apt/contract/paging';
import { Refusal } from '../../domain/refusal';
import { closeAuditEntry, openAuditEntry, selectAuditEntries } from '../../repository/console/auditLog';
import type { Services } from '../services';

const RESULT_LENGTH = 1000;

/** A refusal may quote a file, and PostgreSQL cannot store NUL. */
const excerpt = (text?: string) => text?.slice(0, RESULT_LENGTH).replaceAll('\0', ' ');

const withoutCredentials = (field: string, value: unknown) => (field === 'credentials' ? undefined : value);

/** The entry is written first, so that not even a crash leaves a change without one. */
export async function audited<Result>(
  { db }: Services,
  { input, ...call }: { action: string; input: object; address: string },
  change: () => Result | Promise<Result>,
): Promise<Result> {
  const id = await openAuditEntry(db, { ...call, input: JSON.stringify(input, withoutCredentials) });
  let result: Result;
  try {
    result = await change();
  } catch (error) {
    const reason = error instanceof Refusal ? error.message : undefined;
    await closeAuditEntry(db, id, { outcome: reason ? 'refused' : 'failed', result: excerpt(reason) });
    throw error;
  }
  await closeAuditEntry(db, id, { outcome: 'done', result: excerpt(JSON.stringify(result)) });
  return result;
}

export async function readAuditLog({ db }: Services, paging: OffsetPaging): Promise<Page<AuditEntry>> {
  const { rows, total } = await selectAuditEntries(db, paging);
  const entries = rows.map((row) => ({ ...row, id: String(row.id), createdAt: row.createdAt.toISOString() }));
  return toPage(entries, total, paging);
}
