import { monthsBetween } from '@apt/contract/dates';
import { expect, it } from 'vitest';
import { salesCsv } from '../support/dealFiles';
import { gatewayError } from '../support/portal';
import { emptySyncServer, saleOn } from './support';

const rig = emptySyncServer();
const months = (from, to) => monthsBetween(from, to).map((month) => month.replace('-', ''));
const aSaleEachMonth = () => monthsBetween('2023-01', '2026-10').map((month) => saleOn(`${month}-01`));
const allowCalls = (allowed) => (rig.portal.fault = () => allowed-- <= 0 && gatewayError('22', 429));

it('rereads three months each Korean day, and twelve each month', async () => {
  rig.portal.data.AptTradeDev = aSaleEachMonth();
  for (const [instant, due] of [
    ['2026-10-01T03:00Z', months('2025-11', '2026-10')],
    ['2026-10-01T14:59Z', []],
    ['2026-10-01T15:00Z', months('2026-08', '2026-10')],
    ['2026-10-30T03:00Z', months('2026-08', '2026-10')],
    ['2026-10-31T03:00Z', months('2025-11', '2026-10')],
  ]) {
    await rig.runSchedule(instant);
    expect(rig.monthsAsked(), instant).toEqual(due);
  }
  await rig.sync({ types: undefined });
  expect(rig.monthsAsked()).toEqual(months('2026-08', '2026-10'));
});

it('leaves no hole after files that end over a year ago', async () => {
  await rig.load(salesCsv([{}], { from: '2025-03-01', to: '2025-03-31', district: '강남구' }));
  rig.portal.data.AptTradeDev = aSaleEachMonth();
  await rig.runSchedule('2026-10-15T03:00Z');
  expect(rig.monthsAsked()).toEqual(months('2025-01', '2026-10'));
  expect(await rig.coverage()).toMatchObject({
    '2025-07': 'complete',
    '2026-08': 'complete',
    '2026-09': 'provisional',
  });
});

it('resumes a backfill when the same command is given again, and then starts it afresh', async () => {
  const backfill = { from: '2023-01', to: '2023-12' };
  rig.portal.data.AptTradeDev = aSaleEachMonth();
  allowCalls(8);
  expect(await rig.sync(backfill)).toMatchObject([
    { status: 'paused', waiting: 4 },
    { status: 'paused', waiting: 12 },
  ]);
  expect(await rig.deals()).toHaveLength(8);

  allowCalls(8);
  expect(await rig.sync(backfill)).toMatchObject([{ status: 'ok' }, { status: 'paused', waiting: 8 }]);
  allowCalls(8);
  expect(await rig.sync(backfill)).toMatchObject([{ status: 'ok', waiting: 0 }]);
  expect(await rig.deals()).toHaveLength(12);

  allowCalls(Infinity);
  await rig.sync(backfill);
  expect(rig.portal.calls).toHaveLength(24);
});

it("goes on with a backfill by itself, after the day's deals of every data set", async () => {
  rig.portal.data.AptTradeDev = aSaleEachMonth();
  allowCalls(5);
  await rig.sync({ from: '2023-01', to: '2023-12' });

  allowCalls(Infinity);
  await rig.runSchedule('2026-10-16T03:00Z');
  const { calls } = rig.portal;
  const lastRecent = calls.findLastIndex(({ month }) => month >= '202511');
  expect(calls.findIndex(({ month }) => month < '202511')).toBe(lastRecent + 1);
  expect([rig.monthsAsked().length, (await rig.deals()).length]).toEqual([41, 46]);
});

it('says how each data set fared', async () => {
  expect(await rig.health()).toEqual({ hasKey: true, districtCount: 1, sources: [] });
  await rig.runSchedule('2026-10-15T03:00Z');
  rig.portal.fault = () => gatewayError('31');
  await rig.runSchedule('2026-10-16T03:00Z');
  const [sales, , presales] = (await rig.health()).sources;
  expect(sales).toEqual({
    title: 'apartment sales (15126468 or 15126469)',
    status: 'denied',
    problem: 'The key has expired (code 31)',
    waiting: 3,
    lastRunAt: '2026-10-16T03:00:00.000Z',
    lastSuccessAt: '2026-10-15T03:00:00.000Z',
  });
  expect(presales.lastSuccessAt).toBeNull();
});

it('calls nothing without a key, and takes no orders from a user', async () => {
  rig.configure({ MOLIT_SERVICE_KEY: '' });
  await rig.runSchedule('2026-10-15T03:00Z');
  const statuses = [
    (await rig.server.post('/admin/sync', {})).status,
    (await rig.server.get('/admin/sync')).status,
  ];
  expect([rig.portal.calls, statuses]).toEqual([[], [401, 401]]);
});
