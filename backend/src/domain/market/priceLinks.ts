import { group } from 'd3-array';
import { isWholeDeal, type LiveDeal } from './deals';
import { middleOf } from './numbers';

/** The change in one size's log price between two months in which it traded. */
export interface PriceLink {
  from: number;
  to: number;
  change: number;
  variance: number;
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
export function monthsWithMarks(dealsByProperty: LiveDeal[][]): Set<number> {
  const excess = new Map<number, { marks: number }>();
  for (const deals of dealsByProperty) {
    for (const { month, offMarket } of deals) {
      let tally = excess.get(month);
      if (!tally) excess.set(month, (tally = { marks: 0 }));
      tally.marks += (offMarket === null ? 0 : 1) - MARKED_SHARE;
    }
  }
  return new Set([...excess].filter(([, { marks }]) => marks > 0).map(([month]) => month));
}

const levelOf = (deals: LiveDeal[]): Level => ({
  logPrice: middleOf(deals.map(({ price }) => Math.log(price))),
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
export function priceLinks(deals: LiveDeal[], markedMonths: Set<number>, noise: number): PriceLink[] {
  const links: PriceLink[] = [];

  function link(from: TradedMonth, to: TradedMonth): void {
    // Where only one month has marks, both keep all their rows: like is compared with like.
    const alike = markedMonths.has(from.month) === markedMonths.has(to.month);
    const before = alike ? from.onMarket : from.all;
    const after = alike ? to.onMarket : to.all;
    if (!before || !after) return;
    links.push({
      from: from.month,
      to: to.month,
      change: after.logPrice - before.logPrice,
      variance:
        noise ** 2 * (1 / before.deals + 1 / after.deals + SHARED_NOISE) +
        OWN_DRIFT_PER_MONTH * (to.month - from.month),
    });
  }

  for (const ofSize of group(deals.filter(isWholeDeal), ({ size }) => size).values()) {
    const months = tradedMonths(ofSize);
    for (let position = 1, far = -1; position < months.length; position++) {
      const current = months[position]!;
      while (months[far + 1]!.month <= current.month - LONG_LINK_MONTHS) far++;
      link(months[position - 1]!, current);
      if (far >= 0 && far < position - 1) link(months[far]!, current);
    }
  }
  return links;
}
