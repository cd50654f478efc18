import { max, sort } from 'd3-array';
import { DEAL_KINDS, type DealKind, type PropertyType } from '@apt/contract/vocabulary';
import { inComparableUnits, PRICED_KINDS, type TradedProperty } from './deals';
import { fitDistrictMarket, type PropertyHistory } from './districtMarket';
import type { Steps } from './steps';
import { sizeFiguresOf, type Markets, type SizeFigures } from './sizeFigures';

export const historiesOf = (properties: TradedProperty[], kind: DealKind): PropertyHistory[] =>
  properties
    .filter(({ deals }) => deals[kind].length > 0)
    .map(({ id, regionCode, deals }) => ({ id, regionCode, deals: deals[kind] }));

/** With no record of what was covered, the months that have deals are all that is known. */
export const knownMonths = (covered: number[], histories: PropertyHistory[]): number[] =>
  covered.length > 0
    ? covered
    : sort(new Set(histories.flatMap(({ deals }) => deals.map(({ month }) => month))));

/** Everything that is stored for one district and type. */
export function* computeDistrictFigures(
  type: PropertyType,
  traded: TradedProperty[],
  covered: Record<DealKind, number[]>,
): Steps<{ markets: Markets; figures: SizeFigures[] }> {
  const properties = traded.map(({ deals, ...property }) => ({
    ...property,
    deals: {
      sale: inComparableUnits(type, deals.sale),
      lease: inComparableUnits(type, deals.lease),
      monthly: inComparableUnits(type, deals.monthly),
    },
  }));
  const monthsOf = (kind: DealKind) => knownMonths(covered[kind], historiesOf(properties, kind));

  const markets: Markets = {};
  for (const kind of PRICED_KINDS) {
    const histories = historiesOf(properties, kind);
    if (histories.length > 0) markets[kind] = yield* fitDistrictMarket(type, histories, monthsOf(kind));
  }

  const asOf = markets.sale?.asOf ?? max(DEAL_KINDS.flatMap(monthsOf))!;
  const figures: SizeFigures[] = [];
  for (const { id, deals } of properties) {
    yield;
    figures.push(...sizeFiguresOf(id, deals, markets, asOf));
  }
  return { markets, figures };
}
