import { toMonthNumber } from '@apt/contract/dates';
import { expect, it } from 'vitest';
import { macroVariables } from '../../src/domain/forecast/macro';
import { readMacro } from '../../src/repository/forecast/inputs';
import { serverForSuite } from '../support/testServer';

const server = serverForSuite();
const economyIn = async (month) => macroVariables(await readMacro(server.services.db), toMonthNumber(month));

it('loads each value, and leaves alone the series and cells that a later file lacks', async () => {
  const file = 'month,baseRate,cpi\n2023-01,3.5,100\n2024-01,3.25,\n';
  expect((await server.upload(file)).body).toMatchObject({ kind: 'macro series', added: 3 });
  expect((await server.upload(file)).body).toMatchObject({ added: 0, unchanged: 3 });
  const korean = '년월,기준금리,소비자물가지수\n2023.01,,\n2024년 1월,3%,104\n';
  expect((await server.upload(korean)).body).toMatchObject({ added: 1, updated: 1 });

  expect(await economyIn('2024-03')).toMatchObject({
    baseRate: 3,
    baseRateChange: -0.5,
    inflation: Math.log(1.04),
    loanRate: NaN,
  });
});

it('uses a value from two months after its month until it is a year old', async () => {
  await server.upload('month,unemployment\n2020-01,4\n');
  const seen = await Promise.all(['2020-02', '2020-03', '2021-01', '2021-02'].map(economyIn));
  expect(seen.map(({ unemployment }) => unemployment)).toEqual([NaN, 4, 4, NaN]);
});

it('names the line and column of a bad cell, and refuses a file with no series', async () => {
  const { body } = await server.upload('month,usdKrw\n2019-01,"1,120.5"\n2019-13,1100\n2019-03,0\n');
  expect(body).toMatchObject({ added: 1, rejected: 2 });
  expect(body.reasons).toEqual([
    { line: 3, message: expect.stringContaining('month') },
    { line: 4, message: expect.stringContaining('usdKrw') },
  ]);

  const refused = await server.upload('month,gold\n2019-01,5\n', { topic: 'macro' });
  expect(refused.status).toBe(400);
  expect(refused.body.error.message).toContain('baseRate');
});
