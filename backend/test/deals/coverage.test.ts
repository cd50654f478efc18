import { expect, it } from 'vitest';
import { importAnswers } from '../../src/usecase/deals/importAnswers';
import { apiSale, leasesCsv, salesCsv } from '../support/dealFiles';
import { emptyImportServer } from './support';

const { server, load, undo, coverage, query } = emptyImportServer();
const gaps = (...lines) => ['regionCode,type,kind,from,to,state', ...lines].join('\n');
const QUARTER = { from: '2025-01-01', to: '2025-03-31' };
const LATER = { asOf: '2026-01-01' };

it('covers a whole scope, deals or none, and marks months still being reported', async () => {
  await load(salesCsv([{}], QUARTER));
  const expected = { '2025-01': 'complete', '2025-02': 'provisional', '2025-03': 'provisional' };
  expect([await coverage(), await coverage('sale', '11110'), await coverage('lease')]).toEqual([
    expected,
    expected,
    {},
  ]);
});

it('does not leave the end of each yearly file provisional', async () => {
  await load(salesCsv([{ date: '2024-12-30' }], { from: '2024-12-01', to: '2024-12-31' }));
  await load(salesCsv([{}], QUARTER));
  expect((await coverage())['2024-12']).toBe('complete');
});

it('completes a month from two files that meet in its middle', async () => {
  await load(salesCsv([{}], { from: '2025-03-01', to: '2025-03-14' }), LATER);
  expect(await coverage()).toEqual({ '2025-03': 'partial' });
  await load(salesCsv([{ date: '2025-03-15' }], { from: '2025-03-15', to: '2025-03-31' }), LATER);
  expect(await coverage()).toEqual({ '2025-03': 'complete' });
});

it('counts the months of a file with no scope as partial', async () => {
  await load(salesCsv([{}, { date: '2025-01-05' }]));
  expect(await coverage()).toEqual({ '2025-01': 'partial', '2025-03': 'partial' });
});

it('covers only the ground of a province that has since been merged', async () => {
  await load(salesCsv([{ region: '광주광역시 북구 용봉동' }], { ...QUARTER, province: '광주광역시' }));
  const districts = await query('select distinct district_code as code from coverage order by 1');
  expect(districts.map(({ code }) => code)).toEqual(['12210', '12240', '12270', '12300', '12330']);
});

it('has no lease data before 2011', async () => {
  await load(leasesCsv([{ date: '2011-01-05' }], { from: '2010-12-01', to: '2011-01-31' }), LATER);
  expect(await coverage('monthly')).toEqual({ '2011-01': 'complete' });
});

it('applies named gaps, loaded before or after, until they are undone or a sync fills them', async () => {
  await load(gaps('11,apartment,sale,2025-03,2025-03,missing'));
  await load(salesCsv([{}], QUARTER), LATER);
  const second = await load(gaps('11680,apartment,sale,2024-06,2025-01,partial'));
  expect(await coverage()).toEqual({ '2025-01': 'partial', '2025-02': 'complete' });
  await undo(second);
  const answer = {
    districtCode: '11680',
    market: 'apartment',
    trade: 'sale',
    month: '2025-03',
    items: [apiSale()],
  };
  await importAnswers(server.services, 'sync', [answer]);
  expect(Object.values(await coverage())).toEqual(['complete', 'complete', 'complete']);
});
