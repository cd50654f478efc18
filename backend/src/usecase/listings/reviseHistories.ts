import { koreanDate, monthOf } from '@apt/contract/dates';
import { group, min } from 'd3-array';
import type { Change } from '../../domain/changes';
import type { Span } from '../../domain/listings/advert';
import { partnersReporting } from '../../domain/listings/calendar';
import { PartnerHistory, type Feed } from '../../domain/listings/partnerHistory';
import type { Db } from '../../infrastructure/database/database';
import { readFeedCalendar, readPartnerFeeds, replacePartnerFeeds } from '../../repository/listings/feeds';
import { exchangeSpans, readSpansReaching } from '../../repository/listings/spans';
import type { Publish } from '../imports/importer';
import type { Services } from '../services';
import { recountListings } from './listingFigures';

/** A change to the feed of one partner and date. */
export interface Revision extends Pick<Feed, 'partner' | 'date'> {
  apply(history: PartnerHistory): void;
}

async function planPartner(db: Db, partner: string, revisions: Revision[]) {
  const from = min(revisions, ({ date }) => date)!;
  const stored = await readSpansReaching(db, from, { partner });
  const history = new PartnerHistory(await readPartnerFeeds(db, partner, from), stored);
  for (const revision of revisions) revision.apply(history);
  history.settle(from);

  const added = new Set<Span>(history.spans);
  const removed = stored.filter((span) => !added.delete(span));
  return { partner, from, history, removed, added: [...added] };
}

/** Works out the revised histories in memory, and gives the step that stores what differs. Needs the import lock. */
export async function reviseHistories(
  services: Services,
  revisions: Revision[],
): Promise<{ histories: PartnerHistory[]; publish: Publish }> {
  const plans = await Promise.all(
    [...group(revisions, ({ partner }) => partner)].map(([partner, own]) =>
      planPartner(services.db, partner, own),
    ),
  );
  const reportingNow = async (tx: Db) =>
    JSON.stringify([...partnersReporting(await readFeedCalendar(tx), koreanDate(services.now()))].sort());

  async function publish(tx: Db): Promise<Change[]> {
    const reportingBefore = await reportingNow(tx);
    for (const { partner, from, history, removed, added } of plans) {
      await replacePartnerFeeds(tx, partner, from, history.feeds);
      await exchangeSpans(tx, removed, added);
    }
    const touched = new Set(
      plans.flatMap(({ removed, added }) => [...removed, ...added].map(({ propertyId }) => propertyId)),
    );
    // A partner that returns from silence brings back adverts that did not change.
    await recountListings(
      services,
      tx,
      (await reportingNow(tx)) === reportingBefore ? [...touched] : undefined,
    );
    return plans.map(({ from }) => ({ topic: 'listings', fromMonth: monthOf(from) }));
  }
  return { histories: plans.map(({ history }) => history), publish };
}
