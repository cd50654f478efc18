import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import { toMonthNumber } from '@apt/contract/dates';
import { monthCell, numberCell } from '../../domain/cells';
import { compareYearlyChanges, type IndexAgreement } from '../../domain/market/backtest';
import { parseOrRefuse } from '../../domain/refusal';
import { readIndex } from '../../repository/market/indexes';
import type { Services } from '../services';

const SEOUL = '11';
const officialRows = z.array(z.object({ month: monthCell, index: numberCell }));

/** Holds Seoul's apartment sale index against a CSV of `month,index`. */
export async function compareWithOfficialIndex({ db }: Services, csv: string): Promise<IndexAgreement> {
  const official = parseOrRefuse(
    officialRows,
    parse(csv, { columns: true, bom: true, skip_empty_lines: true }),
  );
  return compareYearlyChanges(
    await readIndex(db, { regionCode: SEOUL, type: 'apartment', kind: 'sale' }),
    official.map(({ month, index }) => ({ month: toMonthNumber(month), logLevel: Math.log(index) })),
  );
}
