import { addDays, addMonths, lastDayOf, monthOf, monthsBetween } from '@apt/contract/dates';
import type { DealKind, PropertyType } from '@apt/contract/vocabulary';
import { group, max } from 'd3-array';
import { remembered } from '../remembered';
import { kindsOf, typesOf, type Book } from './book';
import { dayBits, wholeMonth, type Statement } from './statement';

export interface CoveredMonth {
  districtCode: string;
  type: PropertyType;
  kind: DealKind;
  month: string;
  state: 'complete' | 'partial' | 'provisional';
}

/** Months in which the files hold less than their notice lines say. `complete` takes such a line back. */
export interface CoverageGap {
  regionCode: string;
  type: PropertyType;
  kind: DealKind;
  fromMonth: string;
  toMonth: string;
  state: 'partial' | 'missing' | 'complete';
}

export const FIRST_RENT_MONTH = '2011-01';

/** The parties had 60 days to report a deal until February 2020, and have had 30 since. */
const reportingEnds = remembered((month) => addDays(lastDayOf(month), month <= '2020-02' ? 60 : 30));

/** An empty answer may be a fault of the source, and vouches for no date. */
const vouches = ({ days, digest, overrules }: Statement): boolean =>
  days > 0 && (digest !== null || overrules);

/**
 * A file's latest date says only that it was not downloaded before then. The end of one past year's file is not still
 * being reported if the next year's file follows it, or if the data goes on for over a year.
 */
function presumedAsOf(month: string, byMonth: Map<string, Statement[]>, newestAsOf = ''): string | undefined {
  if (monthOf(newestAsOf) > addMonths(month, 12)) return newestAsOf;
  const following = monthsBetween(month, addMonths(month, 3)).flatMap((next) => byMonth.get(next) ?? []);
  return max(following.filter(vouches), ({ asOf }) => asOf);
}

function stateOf(all: Statement[], presumed?: string): CoveredMonth['state'] | undefined {
  const { month, trade } = all[0]!;
  const hasRows = all.some(({ digest }) => digest);
  if (!hasRows && trade === 'rent' && month < FIRST_RENT_MONTH) return undefined;

  const scoped = hasRows ? all.filter(vouches) : all;
  const asOf = max(scoped, (statement) => (statement.dating === 'inferred' && presumed) || statement.asOf);
  if (asOf === undefined) return 'partial';

  const covered = scoped.reduce((bits, { days }) => bits | days, 0);
  const elapsed = month === monthOf(asOf) ? dayBits(1, Number(asOf.slice(8))) : wholeMonth(month);
  if (elapsed & ~covered) return 'partial';
  return asOf < reportingEnds(month) ? 'provisional' : 'complete';
}

/** The months of a book for which there is data. */
export function coverageOf(
  { districtCode, market }: Book,
  statements: Statement[],
  gaps: CoverageGap[],
): CoveredMonth[] {
  const localGaps = gaps.filter(({ regionCode }) => districtCode.startsWith(regionCode));
  const covered: CoveredMonth[] = [];
  for (const [trade, ofTrade] of group(statements, (statement) => statement.trade)) {
    const newestAsOf = max(ofTrade.filter(vouches), ({ asOf }) => asOf);
    const byMonth = group(ofTrade, (statement) => statement.month);
    for (const [month, ofMonth] of byMonth) {
      const state = stateOf(ofMonth, presumedAsOf(month, byMonth, newestAsOf));
      if (!state) continue;
      // A gap describes files. A sync has since read the month from its source.
      const synced = ofMonth.some(({ dating, overrules }) => dating === 'sync' && overrules);
      const open = synced
        ? []
        : localGaps.filter(({ fromMonth, toMonth }) => fromMonth <= month && month <= toMonth);
      for (const type of typesOf(market)) {
        for (const kind of kindsOf(trade)) {
          const said = open.filter((gap) => gap.type === type && gap.kind === kind).map((gap) => gap.state);
          if (said.includes('missing')) continue;
          covered.push({
            districtCode,
            type,
            kind,
            month,
            state: said.includes('partial') ? 'partial' : state,
          });
        }
      }
    }
  }
  return covered;
}
