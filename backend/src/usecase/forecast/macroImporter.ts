import { macroRow, toMacroValues } from '../../domain/forecast/macro';
import { refusedFile } from '../../domain/refusal';
import { macroValues } from '../../repository/schema/forecast';
import type { Importer } from '../imports/importer';
import { tableLayout } from '../imports/tableLayout';

const layout = tableLayout(macroRow, {
  month: ['년월'],
  baseRate: ['기준금리'],
  bankLoanRate: ['대출금리'],
  treasury10y: ['국고채10년'],
  cpi: ['소비자물가지수'],
  m2: ['통화량'],
  usdKrw: ['환율'],
  unemployment: ['실업률'],
});

const SERIES = Object.keys(macroRow.shape).slice(1).join(', ');

export const macroImporter: Importer = {
  kind: 'macro series',
  topic: 'macro',
  fit: layout.fit,
  async load(source, run) {
    const rows = (await layout.read(source, run, toMacroValues)).flat();
    if (rows.length === 0) throw refusedFile(`No month has a value under any of: ${SERIES}`);
    return (tx) => run.save(tx, { table: macroValues, key: ['series', 'month'], rows });
  },
};
