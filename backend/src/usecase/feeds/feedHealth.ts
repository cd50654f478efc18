import type { FeedHealth } from '@apt/contract/api/feeds';
import { listFeeds } from '../../repository/feeds/polledFeeds';
import type { Services } from '../services';

export async function readFeedHealth({ db }: Services): Promise<FeedHealth[]> {
  return (await listFeeds(db)).map((feed) => ({
    id: feed.id,
    kind: feed.kind,
    name: feed.name,
    status: feed.failures > 0 ? 'failing' : feed.lastSuccessAt ? 'ok' : 'waiting',
    failures: feed.failures,
    lastSuccessAt: feed.lastSuccessAt?.toISOString() ?? null,
    lastErrorAt: feed.lastErrorAt?.toISOString() ?? null,
    lastError: feed.lastError,
    retryAt: feed.retryAt?.toISOString() ?? null,
  }));
}
