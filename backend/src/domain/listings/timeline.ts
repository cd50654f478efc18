import type { ListingDay } from '@apt/contract/api/listings';
import type { DealKind } from '@apt/contract/vocabulary';
import { least, median, min, sort } from 'd3-array';
import { covers, type Advert, type Span } from './advert';
import { partnersReporting, reportedDays, type FeedCalendar } from './calendar';
import {
  advertKey,
  asksAlike,
  byAsking,
  comparablePrice,
  groupIntoHomes,
  placeOf,
  type Asking,
  type Home,
} from './homes';

export interface TrackedHome {
  adverts: Home;
  /** Oldest first. The first is the day on which it was listed. */
  priceHistory: (Asking & { date: string })[];
}

const askingLevel = (advert: Advert): number =>
  advert.kind === 'monthly' ? (advert.monthlyRent ?? 0) : comparablePrice(advert);

export function askingLevels(homes: TrackedHome[]): Pick<ListingDay, 'lowest' | 'median'> {
  const levels = homes.map(({ adverts }) => askingLevel(adverts[0]));
  return { lowest: min(levels) ?? null, median: median(levels) ?? null };
}

/** Follows homes from one day to the next: by their adverts, or by likeness when an agency posts one afresh. */
function follow(before: TrackedHome[], homes: Home[], date: string) {
  const byAdvert = new Map(
    before.flatMap((home) => home.adverts.map((advert) => [advertKey(advert), home] as const)),
  );
  const forebears = homes.map((adverts) =>
    adverts.flatMap((advert) => byAdvert.get(advertKey(advert)) ?? []),
  );
  const gone = new Set(before);
  for (const forebear of forebears.flat()) gone.delete(forebear);

  const arrived: Home[] = [];
  let repriced = 0;
  const tracked = homes.map((adverts, position): TrackedHome => {
    const [cheapest] = adverts;
    const forebear =
      least(forebears[position]!, ({ priceHistory }) => priceHistory[0]!.date) ??
      [...gone].find(({ adverts: [old] }) => asksAlike(old, cheapest) && placeOf(old) === placeOf(cheapest));
    const step = { date, price: cheapest.price, monthlyRent: cheapest.monthlyRent };
    if (!forebear) {
      arrived.push(adverts);
      return { adverts, priceHistory: [step] };
    }
    gone.delete(forebear);
    if (byAsking(forebear.adverts[0], cheapest) === 0) return { ...forebear, adverts };
    repriced++;
    return { adverts, priceHistory: [...forebear.priceHistory, step] };
  });
  return { tracked, arrived, repriced, gone: [...gone].map(({ adverts }) => adverts) };
}

const countOf = (homes: Home[], partners: Set<string>): number =>
  homes.filter((adverts) => adverts.some(({ partner }) => partners.has(partner))).length;

/** The days that have a feed, and the homes of one kind that are listed today. */
export function buildTimeline(
  spans: Span[],
  calendar: FeedCalendar,
  kind: DealKind,
  today: string,
): { days: ListingDay[]; current: TrackedHome[] } {
  const waiting = sort(spans, ({ since }) => since).reverse();
  let standing: Span[] = [];
  let current: TrackedHome[] = [];
  let partnersBefore = new Set<string>();

  function advanceTo(date: string): ListingDay {
    while (waiting.length > 0 && waiting.at(-1)!.since <= date) standing.push(waiting.pop()!);
    standing = standing.filter((span) => covers(span, date));
    const partners = partnersReporting(calendar, date);
    const homes = groupIntoHomes(standing.filter(({ partner }) => partners.has(partner)));
    const ofKind = (wanted: DealKind) => homes.filter(([advert]) => advert.kind === wanted);
    const { tracked, arrived, gone, repriced } = follow(current, ofKind(kind), date);
    // A partner that joins or falls silent is no news about the market.
    const [added, withdrawn] = [countOf(arrived, partnersBefore), countOf(gone, partners)];
    current = tracked;
    partnersBefore = partners;
    const counts = {
      sale: ofKind('sale').length,
      lease: ofKind('lease').length,
      monthly: ofKind('monthly').length,
    };
    return { date, counts, added, withdrawn, repriced, ...askingLevels(tracked) };
  }

  const days = reportedDays(calendar).map(advanceTo);
  advanceTo(today);
  return { days, current };
}
