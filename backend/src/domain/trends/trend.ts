import type { DealColumns, FloorBand, Trend } from '@apt/contract/api/trends';
import { fromMonthNumber } from '@apt/contract/dates';
import { roundPrice } from '@apt/contract/money';
import type { DealKind } from '@apt/contract/vocabulary';
import { bisectRight, groups, max, mean, min, range, rollup } from 'd3-array';
import { isWholeDeal, setsPriceLevel, type DealsByKind, type LiveDeal } from '../market/deals';
import { stateOf, type CoveredMonths } from '../statistics/monthStates';
import type { IndexByMonth } from '../statistics/priceIndex';
import { bandOf, floorBands } from './floors';
import { trendLine } from './trendLine';

export type DrawnDeal = Omit<LiveDeal, 'id' | 'offMarket'>;

export interface TrendSources {
  live: DealsByKind;
  cancelled: DrawnDeal[];
  covered: CoveredMonths;
  districtIndex: IndexByMonth;
  /** The month from which the district's deals of this kind say whether they were off the market. */
  markedFrom: number | null;
}

export interface TrendChoice {
  kind: DealKind;
  /** 0 is every size, by the m². */
  size: number;
  floor?: FloorBand;
}

/** A trend is an estimate, and more digits would pass it off as a deal. */
const TREND_DIGITS = 4;
const LINKING_MONTHS = 6;
const LEAST_SHIFT = 0.01;

const countByMonth = (deals: LiveDeal[]) =>
  rollup(
    deals,
    ({ length }) => length,
    ({ month }) => month,
  );

const daySteps = (deals: DrawnDeal[]): number[] =>
  deals.map(({ day }, index) => day - (deals[index - 1]?.day ?? 0));

/** How much higher the trend lies, in the first marked months, for leaving the marked deals out. */
function shiftAt(markedFrom: number, deals: LiveDeal[], priceOf: (deal: LiveDeal) => number): number {
  const linking = deals.filter(({ month }) => month >= markedFrom && month < markedFrom + LINKING_MONTHS);
  const lineOf = (kept: LiveDeal[]) =>
    trendLine(kept.map((deal) => ({ month: deal.month, value: priceOf(deal) })));
  const withAll = new Map(lineOf(linking.filter(isWholeDeal)).map(({ month, value }) => [month, value]));
  const shift = mean(
    lineOf(linking.filter(setsPriceLevel)),
    ({ month, value }) => value / (withAll.get(month) ?? NaN),
  );
  return shift === undefined || Math.abs(shift - 1) < LEAST_SHIFT ? 1 : Math.round(shift * 1e4) / 1e4;
}

export function buildTrend(
  { live, cancelled, covered, districtIndex, markedFrom }: TrendSources,
  { kind, size, floor }: TrendChoice,
): Omit<Trend, 'households' | 'announced'> {
  const floors = floorBands(live);
  const isChosen = (deal: DrawnDeal) =>
    (size === 0 || deal.size === size) && (!floor || bandOf(deal.floor, floors) === floor);
  const chosen = live[kind].filter(isChosen);
  const struck = cancelled.filter(isChosen);

  const rounded = size === 0 ? roundPrice : Math.round;
  const amountOf = (field: 'price' | 'monthlyRent') => (deal: DrawnDeal) =>
    size === 0 ? deal[field] / deal.areaM2 : deal[field];
  const [priceOf, rentOf] = [amountOf('price'), amountOf('monthlyRent')];

  const volumes = countByMonth(chosen);
  const propertyVolumes = countByMonth(live[kind]);
  const dealMonths = [...volumes.keys(), ...struck.map(({ month }) => month)];
  const first = min(dealMonths);
  // Every kind starts together, so that leases drawn beside sales show their missing years as a gap.
  const firsts = Object.values(live).map((deals) => deals.find(isChosen)?.month ?? Infinity);
  const months =
    first === undefined
      ? []
      : range(Math.min(first, ...firsts), max([...dealMonths, ...covered.keys()])! + 1);
  const stateIn = (month: number) => stateOf(covered.get(month), propertyVolumes.has(month));

  const marking =
    markedFrom !== null && first !== undefined && markedFrom > first
      ? {
          month: fromMonthNumber(markedFrom),
          shift: shiftAt(markedFrom, chosen, kind === 'monthly' ? rentOf : priceOf),
        }
      : null;

  // No deal pulls on the line across a gap, or across a change in which deals count.
  const breaks = months.filter(
    (month) => stateIn(month) === 'missing' || (month === markedFrom && marking?.shift !== 1),
  );
  const stretches = groups(chosen.filter(setsPriceLevel), ({ month }) => bisectRight(breaks, month));
  const lineOf = (valueOf: (deal: LiveDeal) => number) =>
    new Map(
      stretches
        .flatMap(([, deals]) => trendLine(deals.map((deal) => ({ month: deal.month, value: valueOf(deal) }))))
        .map(({ month, value }) => [month, rounded(Number(value.toPrecision(TREND_DIGITS)))]),
    );
  const prices = lineOf(priceOf);
  const rents = kind === 'monthly' ? lineOf(rentOf) : undefined;

  const toColumns = (deals: DrawnDeal[]): DealColumns => {
    const whole = deals.filter(({ share }) => !share);
    return {
      days: daySteps(whole),
      prices: whole.map((deal) => rounded(priceOf(deal))),
      monthlyRents: rents ? whole.map((deal) => rounded(rentOf(deal))) : [],
    };
  };

  return {
    kind,
    size,
    floors,
    marking,
    months: months.map((month) => {
      const state = stateIn(month);
      const none = state === 'missing' ? null : 0;
      return {
        month: fromMonthNumber(month),
        state,
        price: prices.get(month) ?? null,
        monthlyRent: rents?.get(month) ?? null,
        volume: volumes.get(month) ?? none,
        propertyVolume: propertyVolumes.get(month) ?? none,
        districtIndex: state === 'missing' ? null : (districtIndex.get(month) ?? null),
      };
    }),
    deals: {
      ordinary: toColumns(chosen.filter(({ offMarket }) => !offMarket)),
      offMarket: toColumns(chosen.filter(({ offMarket }) => offMarket)),
      cancelled: toColumns(struck),
      shares: { days: daySteps(chosen.filter(({ share }) => share)) },
    },
  };
}
