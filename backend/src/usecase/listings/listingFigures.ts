import { koreanDate, monthOf } from '@apt/contract/dates';
import { rollup, sum } from 'd3-array';
import type { Change } from '../../domain/changes';
import { covers, type Span } from '../../domain/listings/advert';
import { partnersReporting, reportedDays, type FeedCalendar } from '../../domain/listings/calendar';
import { summariseHomes, type HomesListed } from '../../domain/listings/homes';
import type { Db } from '../../infrastructure/database/database';
import { readFeedCalendar } from '../../repository/listings/feeds';
import {
  keepListingMonths,
  replaceListingFigures,
  replaceListingMonth,
} from '../../repository/listings/figures';
import { readSpansReaching } from '../../repository/listings/spans';
import { bumpDataVersions } from '../../repository/system';
import type { ListingCountChange } from '../capability';
import { IMPORT_LOCK } from '../imports/runImport';
import type { Services } from '../services';

function listedOn(day: string, spans: Span[], calendar: FeedCalendar): HomesListed[] {
  const partners = partnersReporting(calendar, day);
  return summariseHomes(spans.filter((span) => covers(span, day) && partners.has(span.partner)));
}

function countChanges(replaced: HomesListed[], rows: HomesListed[]): ListingCountChange[] {
  const totalsOf = (figures: HomesListed[]) =>
    rollup(
      figures,
      (own) => sum(own, ({ count }) => count),
      ({ propertyId }) => propertyId,
    );
  const [before, after] = [totalsOf(replaced), totalsOf(rows)];
  return [...new Set([...before.keys(), ...after.keys()])]
    .map((propertyId) => ({
      propertyId,
      before: before.get(propertyId) ?? 0,
      after: after.get(propertyId) ?? 0,
    }))
    .filter((change) => change.before !== change.after);
}

async function storeTodaysFigures(
  services: Services,
  tx: Db,
  propertyIds?: number[],
): Promise<ListingCountChange[]> {
  const today = koreanDate(services.now());
  const rows = listedOn(
    today,
    await readSpansReaching(tx, today, { propertyIds }),
    await readFeedCalendar(tx),
  );
  return countChanges(await replaceListingFigures(tx, rows, propertyIds), rows);
}

/** Recounts what is listed today at these properties, or at all, and raises the alerts. */
export async function recountListings(services: Services, tx: Db, propertyIds?: number[]): Promise<void> {
  const changes = await storeTodaysFigures(services, tx, propertyIds);
  if (changes.length === 0) return;
  for (const { onListingCountsChanged } of services.capabilities) await onListingCountsChanged?.(tx, changes);
}

export async function expireListings(services: Services): Promise<void> {
  if ((await readFeedCalendar(services.db)).size === 0) return;
  await services.withLock(IMPORT_LOCK, () =>
    services.db.transaction(async (tx) => {
      await recountListings(services, tx);
      await bumpDataVersions(tx, [{ topic: 'listings' }]);
    }),
  );
  services.versions.recheck();
}

export async function refreshListings(services: Services, changes: Change[]): Promise<void> {
  const { db } = services;
  const [from] = changes
    .filter(({ topic }) => topic === 'listings')
    .map(({ fromMonth }) => fromMonth ?? '')
    .sort();
  if (from === undefined) return;
  // A change with no month is a merge or a rebuild, which moves counts and is no news to a watcher.
  if (from === '') await db.transaction((tx) => storeTodaysFigures(services, tx));
  const calendar = await readFeedCalendar(db);
  const lastDays = new Map(reportedDays(calendar).map((day) => [monthOf(day), day]));
  await keepListingMonths(db, [...lastDays.keys()]);

  const days = [...lastDays.values()].filter((day) => day >= from);
  const spans = days[0] ? await readSpansReaching(db, days[0]) : [];
  for (const day of days) await replaceListingMonth(db, monthOf(day), listedOn(day, spans, calendar));
}
