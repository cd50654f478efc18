import { z } from 'zod';
import { endpoint } from '../endpoint';
import { isoMonth, typedText } from '../fields';
import { importSummary } from './imports';

const SYNC_TYPES = ['apartment', 'officetel', 'villa', 'presale', 'commercial', 'land', 'lottery'] as const;

const webAddress = z.url({ protocol: /^https?$/ });

/** Where to call, and with which key. They come together, so a server's own key cannot be sent elsewhere. */
const portal = z.object({
  serviceKey: z.string().min(1),
  ministryUrl: webAddress,
  lotteryUrl: webAddress.optional(),
  /** The new names of the ministry's services that have moved. */
  renamed: z.record(z.string(), z.string().regex(/^\w+$/)).default({}),
});
export type Portal = z.infer<typeof portal>;

export const syncRequest = z.object({
  regions: z.array(typedText(100)).min(1).optional(),
  types: z
    .array(z.enum(SYNC_TYPES, `must be one of ${SYNC_TYPES.join(', ')}`))
    .min(1)
    .optional(),
  from: isoMonth.optional(),
  to: isoMonth.optional(),
  /** In place of the server's settings. It is neither stored nor audited. */
  credentials: portal.optional(),
});
export type SyncRequest = z.infer<typeof syncRequest>;

const sourceState = z.object({
  title: z.string(),
  /** `doubted`: an empty answer was not believed. `paused`: the day's allowance is spent. `denied`: the key is refused. */
  status: z.enum(['ok', 'doubted', 'paused', 'denied', 'failing']),
  problem: z.string().nullable(),
  /** Months still to be read, counted once for each district. */
  waiting: z.number().int(),
});
export type SyncStatus = z.infer<typeof sourceState>['status'];

const sourceReport = sourceState.extend({ imports: z.array(importSummary) });
export type SourceReport = z.infer<typeof sourceReport>;

const syncReport = z.object({ notes: z.array(z.string()), sources: z.array(sourceReport) });
export type SyncReport = z.infer<typeof syncReport>;

export const runSync = endpoint({
  method: 'post',
  path: '/admin/sync',
  summary: 'Reads deals from the ministry and offerings from 청약홈, and answers once figures are up to date',
  access: 'operator',
  body: syncRequest,
  response: syncReport,
});

const syncHealth = z.object({
  hasKey: z.boolean(),
  /** The districts that the schedule keeps current. */
  districtCount: z.number().int(),
  sources: z.array(
    sourceState.extend({ lastRunAt: z.iso.datetime(), lastSuccessAt: z.iso.datetime().nullable() }),
  ),
});
export type SyncHealth = z.infer<typeof syncHealth>;

export const getSyncHealth = endpoint({
  method: 'get',
  path: '/admin/sync',
  summary: 'How the last sync of each data set ended, and what is left to read',
  access: 'operator',
  response: syncHealth,
});
