import { describe, expect, it } from 'vitest';
import { importAnswers } from '../../src/usecase/deals/importAnswers';
import { apiReply, apiSale, leasesCsv, salesCsv } from '../support/dealFiles';
import { emptyImportServer, MARCH } from './support';

const { server, heard, load, undo, deals, query, coverage } = emptyImportServer();
const CANCELLED = { cancelled: '2025-04-02' };
const LATE = { date: '2025-03-28', price: 120_000 };
const states = async () => (await deals()).map(({ id, cancelled }) => [id, cancelled]);
const sync = (items, month = '2025-03') =>
  importAnswers(server.services, 'sync', [
    { districtCode: '11680', market: 'apartment', trade: 'sale', month, items },
  ]);

describe.each([
  ['complete', MARCH],
  ['incomplete', {}],
])('in %s files', (_, scope) => {
  const file = (...rows) => salesCsv(rows, scope);

  it('adds nothing for the same page twice', async () => {
    await load(file({}, LATE));
    const before = await deals();
    const stored = () =>
      query(
        'select (select count(*) from deal_versions) as deals, (select count(*) from deal_sheets) as sheets',
      );
    const storedBefore = await stored();
    expect(await load(file({}, LATE))).toMatchObject({ added: 0, updated: 0, unchanged: 2 });
    expect([await deals(), await stored(), heard.changes]).toEqual([before, storedBefore, []]);
  });

  it('keeps identical rows as separate deals', async () => {
    expect(await load(file({}, {}))).toMatchObject({ added: 2 });
    expect(await load(file({}, {}, { area: 84.43 }))).toMatchObject({ added: 1, unchanged: 2 });
    expect(await deals()).toHaveLength(3);
  });

  it('cancels a live deal under its id', async () => {
    await load(file({}));
    const [{ id }] = await deals();
    expect(await load(file(CANCELLED))).toMatchObject({ added: 0, updated: 1 });
    expect(await states()).toEqual([[id, true]]);
  });

  it('leaves the id with the live twin of a refiled deal', async () => {
    await load(file({}));
    const [{ id }] = await deals();
    await load(file(CANCELLED, { direct: true }));
    expect(await states()).toEqual([
      [id, false],
      [id + 1, true],
    ]);
  });

  it('knows a deal again when its registration date appears', async () => {
    await load(file({}));
    const before = await deals();
    expect(await load(file({ registered: '2025-05-20' }))).toMatchObject({ added: 0 });
    expect(await deals()).toEqual(before);
  });

  it('never lets an older file revive a cancelled deal', async () => {
    await load(file(CANCELLED));
    await load(file({}));
    expect(await deals()).toMatchObject([{ cancelled: true }]);
  });

  it('counts a deal that came by file and by API once', async () => {
    await load(file({}));
    expect(await load(apiReply([apiSale()]), { asOf: '2025-06-01' })).toMatchObject({ added: 0 });
    expect(await sync([apiSale({ aptSeq: '11680-9001' })])).toMatchObject({ added: 0, withdrawn: 0 });
  });
});

describe('a row that disappears', () => {
  it('is withdrawn by a complete file, and has its id again when that is undone', async () => {
    await load(salesCsv([{}, LATE], MARCH));
    const before = await deals();
    const mistake = await load(salesCsv([LATE], MARCH));
    expect([mistake.withdrawn, await deals()]).toEqual([1, [before[1]]]);
    await undo(mistake);
    expect(await deals()).toEqual(before);
  });

  it.each([
    ['states no scope', salesCsv([LATE])],
    ['is older', salesCsv([{ date: '2025-03-02' }], MARCH)],
    ['has another filter', salesCsv([LATE], MARCH).replace('읍면동 : 전체', '읍면동 : 대치동')],
    ['covers other days', salesCsv([LATE], { ...MARCH, from: '2025-03-11' })],
    ['covers another district', salesCsv([LATE], { ...MARCH, district: '서초구' })],
    ['covers another type', salesCsv([LATE], { ...MARCH, type: 'officetel' })],
    ['covers leases', leasesCsv([LATE], MARCH)],
    ['has a row that cannot be read', salesCsv([{ price: '10억' }, LATE], MARCH)],
  ])('stays if the file %s', async (_, file) => {
    await load(salesCsv([{}, LATE], MARCH));
    const before = await deals();
    expect(await load(file)).toMatchObject({ withdrawn: 0 });
    expect(await deals()).toEqual(expect.arrayContaining(before));
  });

  it('stays after an empty answer or an empty file', async () => {
    await load(salesCsv([{}], MARCH));
    await sync([]);
    await load(salesCsv([], MARCH), { asOf: '2026-01-01' });
    expect(await deals()).toHaveLength(1);
    expect(await coverage()).toEqual({ '2025-03': 'provisional' });
  });
});

it('says so when a newer complete import overrules a file', async () => {
  await load(salesCsv([LATE], MARCH));
  const { added, notes } = await load(salesCsv([{}]));
  expect([added, notes.at(-1)]).toEqual([0, expect.stringContaining('--as-of')]);
  expect(await load(salesCsv([{}]), { asOf: '2025-04-01' })).toMatchObject({ added: 1 });
});

it('does not let a cancelled row cancel its live twin', async () => {
  await load(salesCsv([{}, CANCELLED]));
  await load(salesCsv([CANCELLED]), { asOf: '2025-06-01' });
  expect(await deals()).toMatchObject([{ cancelled: false }, { cancelled: true }]);
});

it('keeps a mark that a newer file does not carry, and leaves an unknown one null', async () => {
  await load(salesCsv([{ direct: true }]));
  await load(salesCsv([{}, LATE]));
  expect(await deals()).toMatchObject([{ direct: true }, { direct: null }]);
});

it('joins a deal dated by a range of days with its exactly dated copy', async () => {
  await load(leasesCsv([{ date: '2015-03-11~20' }, { date: '2015-03-21~31' }]));
  await load(leasesCsv([{ date: '2015-03-17' }]));
  expect(await deals()).toMatchObject([{ date: '2015-03-17' }, { date: '2015-03-21' }]);
});

it('names the district, type and first month of what changed', async () => {
  const months = [{ date: '2025-01-05' }, { date: '2025-02-05' }, {}];
  await load(salesCsv(months));
  await load(salesCsv([...months, { date: '2025-02-06' }, LATE]));
  expect(heard.changes).toEqual([
    { topic: 'deals', districtCode: '11680', propertyType: 'apartment', fromMonth: '2025-02' },
  ]);
});

describe('news of a deal', () => {
  const RECENT = { date: '2026-09-01' };
  const newsOf = async (...rows) => (await load(salesCsv(rows)), heard.newDeals.length);

  it('goes out for a late report of a recent deal, and for its true twin', async () => {
    await load(salesCsv([{ date: '2026-10-10' }]));
    expect(await newsOf(RECENT)).toBe(1);
    expect(heard.newDeals[0]).toMatchObject({
      id: (await deals())[0].id,
      dealDate: RECENT.date,
      price: 100_000,
    });
    expect(await newsOf(RECENT, RECENT)).toBe(1);
  });

  it('does not go out for a deal that is re-sent, cancelled, refiled or old', async () => {
    const cancelled = { ...RECENT, cancelled: '2026-09-20' };
    await load(salesCsv([RECENT]));
    expect([
      await newsOf(RECENT),
      await newsOf(cancelled),
      await newsOf(cancelled, RECENT),
      await newsOf({}),
    ]).toEqual([0, 0, 0, 0]);
    expect(await deals()).toHaveLength(3);
  });
});

it('forgets what a month-old sync replaced, and then refuses to undo that sync', async () => {
  server.setNow('2025-04-01T03:00Z');
  await sync([apiSale()]);
  server.setNow('2025-04-02T03:00Z');
  const second = await sync([apiSale(), apiSale({ dealDay: '20' })]);
  const sheets = async () => (
    await server.runJob('forget-overruled-imports'),
    (await query('select from deal_sheets')).length
  );
  expect(await sheets()).toBe(2);
  server.setNow('2025-05-03T03:00Z');
  expect(await sheets()).toBe(1);
  await expect(undo(second)).rejects.toThrow(/no longer/);
  expect(await deals()).toHaveLength(2);
});
