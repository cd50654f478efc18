import { addDays, lastDayOf, monthOf } from '@apt/contract/dates';
import type { DealKind, PropertyType } from '@apt/contract/vocabulary';
import { group, max } from 'd3-array';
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

const FIRST_RENT_MONTH = '2011-01';

/** The parties had 60 days to report a deal until February 2020, and have had 30 since. */
const reportingEnds = (month: string): string => addDays(lastDayOf(month), month <= '2020-02' ? 60 : 30);

function stateOf(all: Statement[], newestAsOf: string): CoveredMonth['state'] | undefined {
  const { month, trade } = all[0]!;
  const hasRows = all.some(({ digest }) => digest);
  if (!hasRows && trade === 'rent' && month < FIRST_RENT_MONTH) return undefined;

  // An empty answer for a month that has deals is a fault, and vouches for nothing.
  const scoped = all.filter(({ days, digest, overrules }) => days && (digest || overrules || !hasRows));
  // A file's latest date says only that it was not downloaded before then, as with a file of one past year.
  const asOf = max(scoped, (statement) => (statement.dating === 'inferred' ? newestAsOf : statement.asOf));
  if (asOf === undefined) return 'partial';

  const covered = scoped.reduce((bits, { days }) => bits | days, 0);
  const elapsed = month === monthOf(newestAsOf) ? dayBits(1, Number(newestAsOf.slice(8))) : wholeMonth(month);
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
    const newestAsOf = max(ofTrade, ({ asOf }) => asOf)!;
    for (const [month, ofMonth] of group(ofTrade, (statement) => statement.month)) {
      const state = stateOf(ofMonth, newestAsOf);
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
