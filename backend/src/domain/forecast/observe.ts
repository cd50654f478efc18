import { mean, rollup, sum } from 'd3-array';
import { changeTo, curveThrough, type IndexPoint } from '../market/curve';
import type { MarketIndex } from '../market/districtMarket';
import type { Steps } from '../market/steps';
import { clamp } from '../market/numbers';
import type { DistrictIndex } from '../market/priceIndex';
import type { PriceBelief } from '../market/valuation';
import type { DealRecord } from './dealRecord';
import type { Site } from './sites';
import type { Observation } from './variables';

export interface DistrictView {
  districtCode: string;
  records: DealRecord[];
  sites: Map<number, Site>;
  sale: MarketIndex;
  leaseIndex: IndexPoint[];
  /** The last covered month. */
  asOf: number;
}

/** A district as it looked at the end of one month. */
export interface DistrictMoment {
  districtCode: string;
  origin: number;
  index: DistrictIndex;
  observations: Observation[];
}

export interface Origin {
  month: number;
  /** The share of the active sizes to observe. Left out, every size with a market price is. */
  sample?: number;
}

type Valued = { record: DealRecord; site: Site; beliefs: Map<number, Map<number, PriceBelief>> };

const REBUILD_AGES = [20, 35] as const;
const NEW_YEARS = 10;
const SUPPLY_YEARS = 3;
const SMALL_M2 = 50;

const logPerArea = (size: number, { logPrice }: PriceBelief): number => logPrice - Math.log(size + 0.5);

/** A fixed draw from 0 to 1 that owes nothing to ids, which depend on the order of loading. */
const drawOf = ({ logPrice }: PriceBelief): number => (logPrice * 997) % 1;

function observeAt(view: DistrictView, valued: Valued[], { month, sample }: Origin): Observation[] {
  const { districtIndex, dongIndexes } = view.sale;
  const year = month / 12;
  const districtChange1y = changeTo(districtIndex, month, 12);
  if (Number.isNaN(districtChange1y)) return [];
  const districtChange3y = changeTo(districtIndex, month, 36);
  const districtLeaseChange1y = changeTo(view.leaseIndex, month, 12);
  const dongChanges = new Map([...dongIndexes].map(([dong, points]) => [dong, changeTo(points, month, 12)]));

  const householdsBuilt = (since: number) =>
    sum(valued, ({ site }) => (site.yearBuilt > since && site.yearBuilt <= year ? site.households : 0));
  const newSupply = householdsBuilt(year - SUPPLY_YEARS) / householdsBuilt(0);

  const levels = new Map(
    valued.map(({ record, beliefs }) => [
      record.id,
      mean(beliefs.get(month)!, (entry) => logPerArea(...entry)),
    ]),
  );
  const dongLevels = rollup(
    valued,
    (members) => mean(members, ({ record }) => levels.get(record.id)) ?? NaN,
    ({ record }) => record.regionCode,
  );

  const observations: Observation[] = [];
  for (const { record, site, beliefs } of valued) {
    const age = year - site.yearBuilt;
    for (const [size, belief] of beliefs.get(month)!) {
      if (sample !== undefined && drawOf(belief) >= sample) continue;
      const active = record.salesInYearTo(month, size) > 0;
      if (sample !== undefined && !active) continue;

      const { logPrice, deviation } = belief;
      const changeOver = (months: number) =>
        logPrice - (beliefs.get(month - months)!.get(size)?.logPrice ?? NaN);
      const pricePerArea = logPerArea(size, belief);
      const sales = record.salesInYearTo(month) + 1;
      const variables = {
        ownChange1y: changeOver(12) - districtChange1y,
        ownChange3y: changeOver(36) - districtChange3y,
        fromPeak: logPrice - record.logPeak(size, month),
        leaseRatio: record.logLeasePrice(size, month) - logPrice,
        complexSales: Math.log(sales),
        turnover: Math.log(sales / site.households),
        salesChange: Math.log(sales / (record.salesInYearTo(month - 12) + 1)),
        price: logPrice,
        pricePerArea,
        againstDong: pricePerArea - dongLevels.get(record.regionCode)!,
        againstNeighbours: pricePerArea - (mean(site.neighbourIds, (id) => levels.get(id)) ?? NaN),
        age,
        newness: clamp(NEW_YEARS - age, 0, NEW_YEARS),
        rebuildAge: clamp(age, ...REBUILD_AGES),
        area: Math.log(size + 0.5),
        smallness: Math.max(0, Math.log(SMALL_M2 / (size + 0.5))),
        households: Math.log(site.households),
        stationDistance: site.stationDistance,
        centreDistance: site.centreDistance,
        schoolDistance: site.schoolDistance,
        schoolRank: site.schoolRank,
        latitude: site.latitude,
        longitude: site.longitude,
        dongChange1y: (dongChanges.get(record.regionCode) ?? NaN) - districtChange1y,
        districtChange1y,
        districtChange3y,
        districtLeaseChange1y,
        newSupply,
      };
      const outcomes = record.laterLogPrices(size, month, view.asOf).map((later) => later - logPrice);
      observations.push({ propertyId: record.id, size, active, variables, deviation, outcomes });
    }
  }
  return observations;
}

export function* observeDistrict(view: DistrictView, origins: Origin[]): Steps<DistrictMoment[]> {
  const { districtIndex, dongIndexes, model, dealCount } = view.sale;
  const months = origins.flatMap(({ month }) => [month, month - 12, month - 36]);
  const curves = new Map([...dongIndexes].map(([dong, points]) => [dong, curveThrough(points)]));

  const valued: Valued[] = [];
  for (const record of view.records) {
    yield;
    const [site, curve] = [view.sites.get(record.id), curves.get(record.regionCode)];
    if (site && curve) valued.push({ record, site, beliefs: record.beliefsIn(months, curve, model) });
  }

  const moments: DistrictMoment[] = [];
  for (const origin of origins) {
    yield;
    moments.push({
      districtCode: view.districtCode,
      origin: origin.month,
      index: { points: districtIndex.filter(({ month }) => month <= origin.month), weight: dealCount },
      observations: observeAt(view, valued, origin),
    });
  }
  return moments;
}
