import { csvParse } from 'd3-dsv';
import { z } from 'zod';
import { toMonthNumber } from '@apt/contract/dates';
import { monthCell, numberCell } from '../../domain/cells';
import { compareYearlyChanges, type IndexAgreement } from '../../domain/market/backtest';
import { parseOrRefuse } from '../../domain/refusal';
import { openSource } from '../../infrastructure/files/source';
import { readIndex } from '../../repository/market/indexes';
import type { Services } from '../services';

const SEOUL = '11';
const officialRows = z.array(z.object({ month: monthCell, index: numberCell }));

/** Holds Seoul's apartment sale index against a CSV file of `month,index`. */
export async function compareWithOfficialIndex({ db }: Services, file: string): Promise<IndexAgreement> {
  const text = await (await openSource(file)).text();
  const official = parseOrRefuse(
    officialRows,
    csvParse(text, (row) => (row.month === '' ? null : row)),
  );
  return compareYearlyChanges(
    await readIndex(db, { regionCode: SEOUL, type: 'apartment', kind: 'sale' }),
    official.map(({ month, index }) => ({ month: toMonthNumber(month), logLevel: Math.log(index) })),
  );
}
