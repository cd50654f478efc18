import type { Listing, ListingTrend } from '@apt/contract/api/listings';
import { koreanDate } from '@apt/contract/dates';
import { changePct, roundToTenth } from '@apt/contract/ratios';
import type { DealKind } from '@apt/contract/vocabulary';
import { mean, median } from 'd3-array';
import { daysBetween, missedDays, partnersReporting } from '../../domain/listings/calendar';
import { advertKey, byAsking } from '../../domain/listings/homes';
import { askingLevels, buildTimeline, type TrackedHome } from '../../domain/listings/timeline';
import { readFeedCalendar } from '../../repository/listings/feeds';
import { readPropertySpans } from '../../repository/listings/spans';
import { cachedUntilChanged } from '../figures/cached';
import { requireProperty } from '../properties/catalogue';
import { describeProperty } from '../properties/propertyDetail';
import type { Services } from '../services';
import { propertyTrend } from '../trends/propertyTrend';

interface Selection {
  kind: DealKind;
  size?: number;
}

const MONTHS_OF_PACE = 12;

const loadCalendar = cachedUntilChanged(['listings'], ({ db }) => readFeedCalendar(db));

const loadTimeline = cachedUntilChanged(
  ['listings'],
  async (services, propertyId: number, today: string, kind: DealKind, size?: number) => {
    const spans = await readPropertySpans(services.db, propertyId);
    // A partner that never listed this property says nothing about the days that its own partners missed.
    const partners = new Set(spans.map(({ partner }) => partner));
    const calendar = new Map(
      [...(await loadCalendar(services))].filter(([partner]) => partners.size === 0 || partners.has(partner)),
    );
    const ofSize = spans.filter((span) => size === undefined || span.size === size);
    return { calendar, ...buildTimeline(ofSize, calendar, kind, today) };
  },
);

function toListing({ adverts, priceHistory }: TrackedHome, today: string): Listing {
  const { kind, areaM2, floor, price, monthlyRent } = adverts[0];
  const listedOn = priceHistory[0]!.date;
  return {
    id: advertKey(adverts[0]),
    ...{ kind, areaM2, floor, price, monthlyRent, listedOn, priceHistory },
    daysOnMarket: daysBetween(listedOn, today),
    adverts: adverts.map(({ partner, agency, phone, link, price, monthlyRent }) => ({
      partner,
      agency,
      phone,
      link,
      price,
      monthlyRent,
    })),
  };
}

export async function currentListings(
  services: Services,
  propertyId: number,
  { kind, size }: Selection,
): Promise<Listing[]> {
  await requireProperty(services, propertyId);
  const today = koreanDate(services.now());
  const { current } = await loadTimeline(services, propertyId, today, kind, size);
  return current.map((home) => toListing(home, today));
}

async function monthlyDeals(
  services: Services,
  propertyId: number,
  { kind, size }: Selection,
): Promise<number | undefined> {
  const { months } = await propertyTrend(services, propertyId, { kind, size: size ?? 0, deals: false });
  return mean(
    months.filter(({ state }) => state === 'complete').slice(-MONTHS_OF_PACE),
    ({ volume }) => volume,
  );
}

export async function listingTrend(
  services: Services,
  propertyId: number,
  selection: Selection,
): Promise<ListingTrend> {
  const { kind, size } = selection;
  const figures = (await describeProperty(services, propertyId)).sizes.find(
    (candidate) => candidate.size === size,
  );
  const today = koreanDate(services.now());
  const { calendar, days, current } = await loadTimeline(services, propertyId, today, kind, size);
  const history = {
    connected: calendar.size > 0,
    days,
    gaps: missedDays(
      days.map(({ date }) => date),
      today,
    ),
  };
  if (partnersReporting(calendar, today).size === 0) return { ...history, current: null };

  const levels = askingLevels(current);
  const marketPrice = { sale: figures?.marketPrice, lease: figures?.leasePrice, monthly: null }[kind];
  const pace = await monthlyDeals(services, propertyId, selection);
  const cutShare = mean(current, ({ adverts, priceHistory }) =>
    Number(byAsking(adverts[0], priceHistory[0]!) < 0),
  );
  return {
    ...history,
    current: {
      count: current.length,
      ...levels,
      premiumPct: changePct(marketPrice ?? null, levels.median),
      priceCutPct: cutShare === undefined ? null : roundToTenth(cutShare * 100),
      medianDaysOnMarket:
        median(current, ({ priceHistory }) => daysBetween(priceHistory[0]!.date, today)) ?? null,
      monthsOfSupply: pace ? roundToTenth(current.length / pace) : null,
    },
  };
}
