import type { listOfferings, LotteryOffering, LotteryOfferingDetail } from '@apt/contract/api/lottery';
import { koreanDate, toDayNumber } from '@apt/contract/dates';
import type { ParsedRequestOf } from '@apt/contract/endpoint';
import { slicePage, type Page } from '@apt/contract/paging';
import { sizeOf } from '@apt/contract/sizes';
import { sort } from 'd3-array';
import { headlineOf, quarterOf, statusOn } from '../../domain/lottery/offering';
import { found } from '../../domain/refusal';
import { readOfferings } from '../../repository/lottery/offerings';
import { cachedUntilChanged } from '../figures/cached';
import { loadRegionDirectory } from '../regions/regionDirectory';
import type { Services } from '../services';

const STATUS_ORDER = ['open', 'upcoming', 'closed'];

const loadOfferingsOn = cachedUntilChanged(
  ['lottery', 'regions', 'complexes', 'deals'],
  async (services, today: string) => {
    const directory = await loadRegionDirectory(services);
    const all = (await readOfferings(services.db)).map(
      ({ notice: { id, province: _, ...notice }, figures }) => {
        const { regionCode = null, unitTypes = [], evidence = null } = figures ?? {};
        const {
          areaM2,
          supplyPrice = null,
          marketEstimate = null,
          gapPct = null,
        } = headlineOf(unitTypes) ?? {};
        const offering: LotteryOffering = {
          id: String(id),
          ...notice,
          quarter: quarterOf(notice.applyStart),
          status: statusOn(today, notice),
          regionCode,
          regionName: (regionCode && directory.byCode(regionCode)?.fullName) ?? null,
          size: areaM2 ? sizeOf(areaM2) : null,
          supplyPrice,
          marketEstimate,
          gapPct,
          belowMarket: gapPct !== null && gapPct > 0,
        };
        return { offering, unitTypes, evidence };
      },
    );
    return sort(
      all,
      ({ offering }) => STATUS_ORDER.indexOf(offering.status),
      ({ offering }) => Math.abs(toDayNumber(offering.applyStart) - toDayNumber(today)),
      ({ offering }) => offering.noticeNo,
    );
  },
  1,
);

const loadOfferings = (services: Services) => loadOfferingsOn(services, koreanDate(services.now()));

export async function findOfferings(
  services: Services,
  { quarter, belowMarket, regionCode, ...paging }: ParsedRequestOf<typeof listOfferings>['query'],
): Promise<Page<LotteryOffering>> {
  const matches = (await loadOfferings(services))
    .map(({ offering }) => offering)
    .filter(
      (offering) =>
        (!quarter || offering.quarter === quarter) &&
        (!belowMarket || offering.belowMarket) &&
        (!regionCode || offering.regionCode?.startsWith(regionCode)),
    );
  return slicePage(matches, paging);
}

export async function findQuarters(services: Services): Promise<{ quarters: string[] }> {
  const quarters = new Set((await loadOfferings(services)).map(({ offering }) => offering.quarter));
  return { quarters: sort(quarters).reverse() };
}

export async function describeOffering(services: Services, id: number): Promise<LotteryOfferingDetail> {
  const match = (await loadOfferings(services)).find(({ offering }) => offering.id === String(id));
  const { offering, ...detail } = found(match, 'offering');
  return { ...offering, ...detail };
}
