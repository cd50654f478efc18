import type { AuditEntry } from '@apt/contract/api/audit';
import { pgTable, text } from 'drizzle-orm/pg-core';
import { instant, serialId } from './columns';

export const auditEntries = pgTable('audit_entries', {
  id: serialId(),
  action: text().notNull(),
  input: text().notNull(),
  address: text().notNull(),
  outcome: text().$type<AuditEntry['outcome']>().notNull().default('started'),
  result: text(),
  createdAt: instant().notNull().defaultNow(),
});
