import { z } from 'zod';
import { endpoint } from '../endpoint';
import { offsetPaging, pageOf } from '../paging';

export const FEED_KINDS = ['news', 'listings'] as const;
export type FeedKind = (typeof FEED_KINDS)[number];

const moment = z.iso.datetime().nullable();

const feedHealth = z.object({
  id: z.string(),
  kind: z.enum(FEED_KINDS),
  /** The address without its credentials and query, which can hold a key. */
  name: z.string(),
  /** `waiting` until its first poll ends. */
  status: z.enum(['waiting', 'ok', 'failing']),
  /** Polls that have failed in a row. */
  failures: z.number().int(),
  lastSuccessAt: moment,
  lastErrorAt: moment,
  lastError: z.string().nullable(),
  /** A failing feed is left alone until then. */
  retryAt: moment,
});
export type FeedHealth = z.infer<typeof feedHealth>;

export const listFeedHealth = endpoint({
  method: 'get',
  path: '/admin/feeds',
  summary: 'The last success and last error of each news and partner feed',
  access: 'operator',
  query: z.object(offsetPaging),
  response: pageOf(feedHealth),
});
