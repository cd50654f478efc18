import type { RegionStat, SubRegionStat } from '@apt/contract/api/statistics';
import { fromMonthNumber } from '@apt/contract/dates';
import { changePct, leaseRatio, roundToTenth } from '@apt/contract/ratios';
import type { DealKind } from '@apt/contract/vocabulary';
import { extent, range } from 'd3-array';
import type { IndexByMonth } from './priceIndex';
import { byKind, lengthOf, stateIn, type Sum, type Tally } from './tally';

/** All that is known of one region, property type and kind. */
export interface RegionRecord {
  kind: DealKind;
  tally: Tally;
  index: IndexByMonth;
  listings: Map<number, number>;
}

const RECENT_MONTHS = 12;
const SPARKLINE_POINTS = 30;

/** From the first month of which anything is known to the last, within the bounds. */
export function monthsOf({ kind, tally, listings }: RegionRecord, from = -Infinity, to = Infinity): number[] {
  const covered = range(tally.first, tally.first + lengthOf(tally)).filter((month) =>
    [kind, 'lease' as const].some((either) => stateIn(tally, either, month) !== 'missing'),
  );
  const [first, last] = extent([...covered, ...listings.keys()]);
  return first === undefined ? [] : range(Math.max(first, from), Math.min(last, to) + 1);
}

/** Spelt once, since a key that is put together for each month is slow to look up. */
const SUMS_OF = byKind(
  (kind) =>
    ({
      priced: `${kind}.priced`,
      price: `${kind}.price`,
      area: `${kind}.area`,
      volume: `${kind}.volume`,
    }) as const,
);

function figuresOver({ kind, tally }: RegionRecord, months: number[]) {
  const withData = (of: DealKind, among = months) =>
    among.filter((month) => stateIn(tally, of, month) !== 'missing');
  const total = (name: Sum, over: number[]) =>
    over.reduce((soFar, month) => soFar + (tally.sums[name][month - tally.first] ?? 0), 0);
  const meanPrice = (of: DealKind, over: number[]) => {
    const count = total(SUMS_OF[of].priced, over);
    return count > 0 ? Math.round(total(SUMS_OF[of].price, over) / count) : null;
  };
  const [own, leased] = [withData(kind), withData('lease')];
  const paired = withData('sale', leased);
  const { area, price, volume } = SUMS_OF[kind];
  const areaM2 = total(area, own) / 100;
  return {
    avgPrice: meanPrice(kind, own),
    pricePerM2: areaM2 > 0 ? roundToTenth(total(price, own) / areaM2) : null,
    leasePrice: meanPrice('lease', leased),
    leaseRatio: leaseRatio(total('paired.lease', paired), total('paired.sale', paired)),
    dealVolume: own.length > 0 ? total(volume, own) : null,
  };
}

const indexIn = ({ kind, tally, index }: RegionRecord, month: number | undefined): number | null =>
  month === undefined || stateIn(tally, kind, month) === 'missing' ? null : (index.get(month) ?? null);

export function monthFigures(regionCode: string, record: RegionRecord, month: number): RegionStat {
  const state = stateIn(record.tally, record.kind, month);
  const priceIndex = indexIn(record, month);
  const { avgPrice, pricePerM2, leasePrice, leaseRatio, dealVolume } = figuresOver(record, [month]);
  return {
    regionCode,
    month: fromMonthNumber(month),
    state,
    avgPrice,
    pricePerM2,
    leasePrice,
    leaseRatio,
    dealVolume,
    priceIndex,
    changePct: state === 'provisional' ? null : changePct(indexIn(record, month - 1), priceIndex),
    listingVolume: record.listings.get(month) ?? null,
  };
}

/** A region's figures over the months in which its parent has them, so that it compares with its neighbours. */
export function periodFigures(
  record: RegionRecord,
  parent: RegionRecord,
  months: number[],
): Omit<SubRegionStat, 'code' | 'name' | 'nameEn'> {
  const stateOfParent = (month: number) => stateIn(parent.tally, parent.kind, month);
  const isCovered = (month: number) => stateOfParent(month) !== 'missing';
  const final = months.filter(
    (month) => indexIn(parent, month) !== null && stateOfParent(month) !== 'provisional',
  );
  const step = Math.ceil(months.length / SPARKLINE_POINTS);
  const listed = months.findLast((month) => record.listings.has(month));
  return {
    ...figuresOver(record, months.slice(-RECENT_MONTHS).filter(isCovered)),
    changePct: final.length > 1 ? changePct(indexIn(record, final[0]), indexIn(record, final.at(-1))) : null,
    dealVolume: figuresOver(record, months.filter(isCovered)).dealVolume,
    listingVolume: listed === undefined ? null : record.listings.get(listed)!,
    trend: months
      .filter(
        (month) => month <= final.at(-1)! && (month === final[0] || (final.at(-1)! - month) % step === 0),
      )
      .map((month) => indexIn(record, month)),
  };
}
