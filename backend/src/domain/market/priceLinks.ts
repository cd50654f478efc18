import { sum } from 'd3-array';
import { bySize, isWholeDeal, type LiveDeal } from './deals';
import { middleOf } from './numbers';

/** Changes in a size's log price between two months in which it traded. There are millions, so none is an object. */
export class PriceLinks {
  readonly span = { first: Infinity, last: -Infinity };
  /** A link's series is its position among these sizes, laid end to end. */
  readonly properties: { deals: LiveDeal[]; sizes: number[] }[] = [];
  private readonly numbers: Float32Array;
  private used = 0;

  constructor(capacity: number) {
    this.numbers = new Float32Array(5 * capacity);
  }

  add(from: number, to: number, change: number, variance: number, series: number): void {
    this.numbers[this.used++] = from;
    this.numbers[this.used++] = to;
    this.numbers[this.used++] = change;
    this.numbers[this.used++] = variance;
    this.numbers[this.used++] = series;
    this.span.first = Math.min(this.span.first, from);
    this.span.last = Math.max(this.span.last, to);
  }

  forEach(visit: PriceLinks['add']): void {
    const { numbers } = this;
    for (let at = 0; at < this.used; at += 5)
      visit(numbers[at]!, numbers[at + 1]!, numbers[at + 2]!, numbers[at + 3]!, numbers[at + 4]!);
  }
}

interface Level {
  logPrice: number;
  deals: number;
}

interface TradedMonth {
  month: number;
  all: Level;
  onMarket: Level | null;
}

const MARKED_SHARE = 0.1;
const LONG_LINK_MONTHS = 6;
const OWN_DRIFT_PER_MONTH = 0.011 ** 2;
/** The part of a deal's noise that more deals in the same month do not average away. */
const SHARED_NOISE = 0.5;

/** The months whose source marked direct deals or renewals. A stray entry by hand does not make one. */
export function monthsWithMarks(
  dealsByProperty: LiveDeal[][],
  lastMonth: number,
): (month: number) => boolean {
  const excess = new Float64Array(lastMonth + 1);
  for (const deals of dealsByProperty) {
    for (const { month, offMarket } of deals) excess[month]! += (offMarket === null ? 0 : 1) - MARKED_SHARE;
  }
  return (month) => excess[month]! > 0;
}

const levelOf = (deals: LiveDeal[]): Level => ({
  logPrice: Math.log(deals.length === 1 ? deals[0]!.price : middleOf(deals.map(({ price }) => price))),
  deals: deals.length,
});

function tradedMonths(ofSize: LiveDeal[]): TradedMonth[] {
  const months: TradedMonth[] = [];
  for (let start = 0, end = 0; start < ofSize.length; start = end) {
    const { month } = ofSize[start]!;
    while (end < ofSize.length && ofSize[end]!.month === month) end++;
    const deals = ofSize.slice(start, end);
    const all = levelOf(deals);
    if (deals.some(({ offMarket }) => offMarket)) {
      const rest = deals.filter(({ offMarket }) => !offMarket);
      months.push({ month, all, onMarket: rest.length > 0 ? levelOf(rest) : null });
    } else {
      months.push({ month, all, onMarket: all });
    }
  }
  return months;
}

/**
 * Links each traded month of each size to the one before it, which shows turns, and to one half a year
 * back, which shows slow drift that monthly noise would hide.
 */
export function priceLinks(
  dealsByProperty: LiveDeal[][],
  hasMarks: (month: number) => boolean,
  noise: number,
): PriceLinks {
  const links = new PriceLinks(2 * sum(dealsByProperty, (deals) => deals.length));
  let series = 0;

  function link(from: TradedMonth, to: TradedMonth): void {
    // Where only one month has marks, both keep all their rows: like is compared with like.
    const alike = hasMarks(from.month) === hasMarks(to.month);
    const before = alike ? from.onMarket : from.all;
    const after = alike ? to.onMarket : to.all;
    if (!before || !after) return;
    const variance =
      noise ** 2 * (1 / before.deals + 1 / after.deals + SHARED_NOISE) +
      OWN_DRIFT_PER_MONTH * (to.month - from.month);
    links.add(from.month, to.month, after.logPrice - before.logPrice, variance, series);
  }

  function linkAll(months: TradedMonth[]): void {
    for (let position = 1, far = -1; position < months.length; position++) {
      const current = months[position]!;
      while (months[far + 1]!.month <= current.month - LONG_LINK_MONTHS) far++;
      link(months[position - 1]!, current);
      if (far >= 0 && far < position - 1) link(months[far]!, current);
    }
    series++;
  }

  for (const deals of dealsByProperty) {
    const sizes = bySize(deals, isWholeDeal);
    links.properties.push({ deals, sizes: [...sizes.keys()] });
    for (const ofSize of sizes.values()) linkAll(tradedMonths(ofSize));
  }
  return links;
}
