import { z } from 'zod';
import { endpoint } from '../endpoint';
import { offsetPaging, pageOf } from '../paging';

const auditEntry = z.object({
  id: z.string(),
  /** The call: `POST /admin/deals`. */
  action: z.string(),
  /** What was sent, as JSON. */
  input: z.string(),
  address: z.string(),
  /** It stays `started` if the server stopped midway. */
  outcome: z.enum(['started', 'done', 'refused', 'failed']),
  /** The start of the answer, or the reason for a refusal. */
  result: z.string().nullable(),
  createdAt: z.iso.datetime(),
});
export type AuditEntry = z.infer<typeof auditEntry>;

export const listAuditEntries = endpoint({
  method: 'get',
  path: '/admin/audit',
  summary: "The operator's changes, newest first",
  access: 'operator',
  query: z.object(offsetPaging),
  response: pageOf(auditEntry),
});
