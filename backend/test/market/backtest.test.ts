import { expect, it, onTestFinished } from 'vitest';
import { toMonthNumber } from '@apt/contract/dates';
import { backtestPrices } from '../../src/usecase/market/backtestPrices';
import { runCommand, spawnServer } from '../support/commands';
import { salesCsv } from '../support/dealFiles';
import { scratchState } from '../support/scratchState';
import { serverForSuite } from '../support/testServer';
import { complex, marketIn } from './support';

const server = serverForSuite();

it('scores only ordinary sales of sizes that had sold before, and cannot see the month that it prices', async () => {
  const market = marketIn(server, '서울특별시 강남구 대치동', '2023-01', '2024-12');
  await market.load(salesCsv, [
    ...market.monthly((_, month) => Array(3).fill({ price: month === '2024-12' ? 125_000 : 100_000 })),
    { date: '2024-12-11', direct: true },
    { date: '2024-12-12', cancelled: true },
    { ...complex('새단지', 2), date: '2024-12-13' },
  ]);

  const surprised = await backtestPrices(server.services, { from: toMonthNumber('2024-12') });
  expect(surprised).toMatchObject({ sales: 4, scored: 3, rangeHeld: 0 });
  expect(surprised.methods.map(({ medianError }) => medianError)).toEqual([0.2, 0.2, 0.2]);

  const lastYear = await backtestPrices(server.services, {});
  expect(lastYear).toMatchObject({ from: toMonthNumber('2024-01'), scored: 36, rangeHeld: 33 / 36 });
});

it('says in one line that the database is in use, or empty', async () => {
  const state = await scratchState('');
  const running = await spawnServer(state.environment);
  onTestFinished(() => running.stop().then(state.remove));
  const backtest = () => runCommand(['backtest'], state.environment);

  expect(await backtest()).toEqual({
    code: 1,
    output: expect.stringMatching(/^Another process is using .*Stop it.*\n$/),
  });
  await running.stop();
  expect(await backtest()).toEqual({
    code: 1,
    output: expect.stringMatching(/^The real database has no apartment sales.*\n$/),
  });
}, 120_000);
