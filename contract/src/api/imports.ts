import { z } from 'zod';
import { endpoint } from '../endpoint';
import { isoDate, queryFlag, typedText } from '../fields';
import { DATA_TOPICS } from '../vocabulary';

export const importSummary = z.object({
  id: z.string(),
  name: z.string(),
  kind: z.string(),
  added: z.number().int(),
  updated: z.number().int(),
  unchanged: z.number().int(),
  withdrawn: z.number().int(),
  rejected: z.number().int(),
  /** The first rejected rows. `line` is the line of a table, or the position of an item. */
  reasons: z.array(z.object({ line: z.number().int(), message: z.string() })),
  notes: z.array(z.string()),
});
export type ImportSummary = z.infer<typeof importSummary>;

export const uploadImport = endpoint({
  method: 'post',
  path: '/admin/imports',
  summary: 'Imports the file in the body, and answers once figures are up to date',
  access: 'operator',
  upload: true,
  query: z.object({
    name: typedText(255).min(1).default('upload'),
    /** What the file holds, as the sub-folder of a data folder says it. Left out, its content decides. */
    topic: z.enum(DATA_TOPICS).optional(),
    asOf: isoDate.optional(),
    /** False leaves the figures to a later import or to `POST /admin/refresh`, for a run of many files. */
    refresh: queryFlag.default(true),
  }),
  response: importSummary,
});

export const runRefresh = endpoint({
  method: 'post',
  path: '/admin/refresh',
  summary: 'Brings figures up to date with the imports made so far',
  access: 'operator',
});
