import { hash } from 'node:crypto';
import type { FeedKind } from '@apt/contract/api/feeds';
import { Semaphore } from 'async-mutex';
import { pauseAfter } from '../../domain/feeds/backOff';
import { Refusal } from '../../domain/refusal';
import { download, type Download, type DownloadLimits } from '../../infrastructure/http/download';
import { registerFeeds, updateFeed, type FeedState } from '../../repository/feeds/polledFeeds';
import type { Services } from '../services';

export interface Feed {
  id: string;
  url: string;
  /** The address as it may be stored, logged and shown: without credentials or query. */
  name: string;
}

export interface FeedPoll extends DownloadLimits {
  kind: FeedKind;
  urls: string[];
  /** Takes in a changed feed. The message of a `Refusal` becomes the feed's last error. */
  take(feed: Feed, reply: Download): Promise<unknown>;
  /** Hears that the feed answered 304. */
  onUnchanged?(feed: Feed): Promise<unknown>;
}

const FEEDS_AT_ONCE = 8;
const ERROR_LENGTH = 300;

function feedAt(kind: FeedKind, url: string): Feed {
  const { origin, pathname } = new URL(url);
  return { id: hash('sha256', `${kind} ${url}`).slice(0, 16), url, name: origin + pathname };
}

const describeFailure = (error: unknown): string =>
  error instanceof Refusal
    ? error.message.slice(0, ERROR_LENGTH).replace(/\p{Cc}/gu, ' ')
    : 'The feed could not be stored; see the server log';

async function pollOne(
  services: Services,
  poll: FeedPoll,
  feed: Feed & FeedState,
  stopping: AbortSignal,
): Promise<void> {
  let reply: Download | undefined;
  try {
    reply = await download(feed.url, { ...poll, validators: feed, signal: stopping });
    if (reply.status === 200) await poll.take(feed, reply);
    else if (reply.status === 304) await poll.onUnchanged?.(feed);
    else throw new Refusal('unavailable', `The feed answered with HTTP ${reply.status}`);

    // Validators are kept only once the content is stored, or a 304 would hide what was lost.
    await updateFeed(services.db, feed.id, {
      ...(reply.status === 200 && reply.validators),
      failures: 0,
      retryAt: null,
      lastSuccessAt: services.now(),
    });
  } catch (err) {
    if (stopping.aborted) return;
    services.log.warn({ err, feed: feed.name }, 'A feed failed');
    const failures = feed.failures + 1;
    const now = services.now();
    await updateFeed(services.db, feed.id, {
      failures,
      retryAt: new Date(now.getTime() + pauseAfter(failures, reply?.retryAfterMs ?? null)),
      lastErrorAt: now,
      lastError: describeFailure(err),
    });
  }
}

/** Polls each feed that is due. Call it from a job, with every address of its kind: any other is forgotten. */
export async function pollFeeds(services: Services, poll: FeedPoll, stopping: AbortSignal): Promise<void> {
  if (services.demo) return;
  const feeds = new Map(poll.urls.map((url) => feedAt(poll.kind, url)).map((feed) => [feed.id, feed]));
  const states = await registerFeeds(services.db, poll.kind, [...feeds.values()]);
  const slots = new Semaphore(FEEDS_AT_ONCE);
  await Promise.all(
    states
      .filter(({ retryAt }) => !retryAt || retryAt <= services.now())
      .map((state) =>
        slots.runExclusive(() => pollOne(services, poll, { ...state, ...feeds.get(state.id)! }, stopping)),
      ),
  );
}
