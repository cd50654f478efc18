import { Readable } from 'node:stream';
import type { PartnerFeed } from '@apt/contract/api/console';
import { koreanDate } from '@apt/contract/dates';
import { group } from 'd3-array';
import { partnersReporting } from '../../domain/listings/calendar';
import { found } from '../../domain/refusal';
import { FILE_LIMITS } from '../../infrastructure/files/limits';
import { readFeedCalendar, readFeedHeadings } from '../../repository/listings/feeds';
import { noteChanges } from '../../repository/system';
import { pollFeeds } from '../feeds/pollFeeds';
import { refreshFigures } from '../figures/refreshFigures';
import { importStream } from '../imports/importStream';
import { IMPORT_LOCK } from '../imports/runImport';
import type { Services } from '../services';
import { reviseHistories } from './reviseHistories';

/** Each partner's latest accepted feed, and its held ones. */
export async function listPartnerFeeds({ db, now }: Services): Promise<PartnerFeed[]> {
  const reporting = partnersReporting(await readFeedCalendar(db), koreanDate(now()));
  return [...group(await readFeedHeadings(db), ({ partner }) => partner).values()].flatMap((feeds) => {
    const latest = feeds.find(({ held }) => !held);
    return feeds
      .filter((feed) => feed.held || feed === latest)
      .map(({ id, partner, date, advertCount, held }): PartnerFeed => ({
        id: String(id),
        partner,
        date,
        advertCount,
        status: held ? 'held' : reporting.has(partner) ? 'current' : 'expired',
      }));
  });
}

export async function releaseHeldFeed(services: Services, id: number): Promise<void> {
  await services.withLock(IMPORT_LOCK, async () => {
    const feed = found(
      (await readFeedHeadings(services.db)).find((heading) => heading.id === id && heading.held),
      'held feed',
    );
    const { publish } = await reviseHistories(services, [
      { ...feed, apply: (history) => history.release(id) },
    ]);
    await services.db.transaction(async (tx) => noteChanges(tx, await publish(tx)));
  });
  await refreshFigures(services);
}

export const pollPartners = (services: Services, stopping: AbortSignal): Promise<void> =>
  pollFeeds(
    services,
    {
      kind: 'listings',
      urls: services.settings.LISTING_FEEDS,
      maxBytes: FILE_LIMITS.document,
      timeoutMs: 120_000,
      take: ({ name }, { body }) =>
        importStream(services, Readable.from([body]), { name, topic: 'listings' }).then(() =>
          refreshFigures(services),
        ),
    },
    stopping,
  );
