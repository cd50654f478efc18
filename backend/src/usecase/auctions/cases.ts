import type { Auction, Right } from '@apt/contract/api/auctions';
import { koreanDate, monthOf } from '@apt/contract/dates';
import { toPage, type OffsetPaging, type Page } from '@apt/contract/paging';
import { isPricedByArea, sizeOf } from '@apt/contract/sizes';
import type { PropertyType } from '@apt/contract/vocabulary';
import { bisector, group } from 'd3-array';
import { roundGroupOf, suggestBid } from '../../domain/auctions/bid';
import { analyseRights, totalAssumedDeposit } from '../../domain/auctions/rights';
import { found } from '../../domain/refusal';
import { provinceCodeOf } from '../../domain/regions/region';
import {
  countCases,
  findCase,
  readCases,
  readSoldCases,
  type CaseFilter,
  type StoredCase,
} from '../../repository/auctions/cases';
import { readMarketPrices } from '../../repository/auctions/marketPrices';
import { loadPropertyFinder } from '../deals/propertyFinder';
import { cachedUntilChanged } from '../figures/cached';
import type { Services } from '../services';

const HOMES: PropertyType[] = ['apartment', 'officetel', 'villa'];
const PAST_RESULTS_USED = 100;
const NO_BID = { suggestedBid: null, suggestedLow: null, suggestedHigh: null, bidBasis: null };

/** Until a case is sold, only its minimum bid can be counted on to repay anyone. */
const rightsOf = ({ winningBid, minBid, region, type, entries, tenants }: StoredCase): Right[] =>
  analyseRights({
    proceeds: winningBid ?? minBid,
    address: region,
    isHome: HOMES.includes(type),
    entries: entries ?? [],
    tenants: tenants ?? [],
  });

const loadResults = cachedUntilChanged(
  ['auctions'],
  async ({ db }, provinceCode: string, type: PropertyType) => {
    const results = (await readSoldCases(db, provinceCode, type)).map((sold) => ({
      round: sold.round,
      saleDate: sold.saleDate,
      // A deposit that the winner took on was part of the price.
      ratio: (sold.winningBid! + totalAssumedDeposit(rightsOf(sold))) / sold.appraisal,
    }));
    return group(results, ({ round }) => roundGroupOf(round));
  },
);

const bySaleDate = bisector(({ saleDate }: { saleDate: string }) => saleDate);

async function ratiosBefore(
  services: Services,
  { regionCode, type, round, saleDate }: StoredCase,
): Promise<number[]> {
  const results =
    (await loadResults(services, provinceCodeOf(regionCode), type)).get(roundGroupOf(round)) ?? [];
  const end = bySaleDate.left(results, saleDate);
  return results.slice(Math.max(0, end - PAST_RESULTS_USED), end).map(({ ratio }) => ratio);
}

async function analyse(services: Services, cases: StoredCase[]): Promise<Auction[]> {
  if (cases.length === 0) return [];
  const finder = await loadPropertyFinder(services);
  const properties = cases.map((stored) => finder.find(stored));
  const markets = await readMarketPrices(
    services.db,
    cases.map(({ type, areaM2, saleDate }, at) => ({
      id: properties[at]?.id,
      ...(areaM2 && { size: isPricedByArea(type) ? 0 : sizeOf(areaM2) }),
      month: monthOf(saleDate),
    })),
  );

  const analysed = cases.map(async (stored, at): Promise<Auction> => {
    const { id, regionCode: _code, region, lot, entries: _entries, tenants: _tenants, ...facts } = stored;
    const [property, { price, month }] = [properties[at], markets[at]!];
    const address = [region, lot].filter(Boolean).join(' ');
    const marketPrice = price
      ? Math.round((price * (isPricedByArea(facts.type) ? facts.areaM2! : 1)) / 10) * 10
      : null;
    const rights = rightsOf(stored);
    const assumedDeposit = totalAssumedDeposit(rights);
    const pastRatios = await ratiosBefore(services, stored);
    return {
      id: String(id),
      propertyId: property?.id.toString() ?? null,
      ...facts,
      name: facts.name ?? property?.name ?? address,
      address,
      marketPrice,
      marketMonth: price ? month : null,
      ...(facts.status === 'withdrawn'
        ? NO_BID
        : suggestBid({ ...facts, marketPrice, assumedDeposit, pastRatios })),
      assumedDeposit,
      rights,
    };
  });
  return Promise.all(analysed);
}

export async function findAuctions(
  services: Services,
  query: CaseFilter & OffsetPaging,
): Promise<Page<Auction>> {
  const today = koreanDate(services.now());
  const [cases, total] = await Promise.all([
    readCases(services.db, query, today),
    countCases(services.db, query),
  ]);
  return toPage(await analyse(services, cases), total, query);
}

export async function describeAuction(services: Services, id: number): Promise<Auction> {
  const [auction] = await analyse(services, [found(await findCase(services.db, id), 'auction')]);
  return auction!;
}
