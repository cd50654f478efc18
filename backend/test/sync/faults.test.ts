import { describe, expect, it } from 'vitest';
import { apiReply } from '../support/dealFiles';
import { gatewayError, plainAnswer } from '../support/portal';
import { emptySyncServer, saleOn, SEPTEMBER } from './support';

const rig = emptySyncServer();
const SALE = saleOn('2026-09-10');
const hangUp = (request) => request.socket.destroy();

describe('a fault that lasts', () => {
  it.each([
    ['code 10', gatewayError('10'), 'failing', 'does not accept'],
    ['code 12', gatewayError('12', 400), 'failing', 'no such service'],
    ['code 20', gatewayError('20', 401), 'denied', 'no access'],
    ['code 22', gatewayError('22'), 'paused', 'allowance'],
    ['code 22', plainAnswer(apiReply([]).replace('>000<', '>22<')), 'paused', 'allowance'],
    ['code 29', gatewayError('29', 403), 'denied', 'IP address'],
    ['code 30', gatewayError('30'), 'denied', /not applied for.*wrong or encoded twice.*moved/],
    ['code 31', gatewayError('31', 500), 'denied', 'expired'],
    ['code 32', gatewayError('32'), 'denied', 'IP address'],
    ['HTTP 401', plainAnswer('Unauthorized\n', 401), 'denied', 'key is refused'],
    ['HTTP 200', plainAnswer('Unauthorized'), 'denied', 'key is refused'],
    ['HTTP 429', plainAnswer('API token quota exceeded', 429), 'paused', 'allowance'],
  ])(
    'stops a data set at its first %s, and harms no other (%#)',
    async (evidence, answer, status, message) => {
      rig.portal.data.OffiTrade = [{ ...SALE, aptNm: undefined, offiNm: '가람' }];
      rig.portal.fault = ({ name }) => name === 'AptRent' && answer;
      const [sales, leases, officetels] = await rig.sync({
        from: '2026-08',
        types: ['apartment', 'officetel'],
      });
      expect([sales.status, leases.status, leases.waiting]).toEqual(['ok', status, 3]);
      expect(leases.problem).toMatch(message);
      expect(leases.problem).toContain(evidence);
      expect([rig.monthsAsked('AptRent'), officetels.imports[0].added]).toEqual([['202610'], 1]);
    },
  );

  it('reads apartment sales from the basic service when only that was applied for', async () => {
    rig.portal.data = { AptTrade: [SALE] };
    expect((await rig.sync(SEPTEMBER))[0]).toMatchObject({ status: 'ok', imports: [{ added: 1 }] });
  });

  it('imports no month that is short of rows or holds another, and comes back for just those', async () => {
    rig.portal.data.AptTradeDev = [SALE, SALE];
    await rig.sync(SEPTEMBER);
    rig.portal.data.AptTradeDev.push(saleOn('2026-10-01'));
    rig.portal.fault = ({ name, month, page }) =>
      name === 'AptTradeDev' &&
      { 202609: plainAnswer(apiReply(page === 1 ? [SALE] : [], 2)), 202608: plainAnswer(apiReply([SALE])) }[
        month
      ];
    await rig.runSchedule('2026-10-16T03:00Z');
    expect(await rig.deals()).toHaveLength(3);
    expect((await rig.health()).sources[0]).toMatchObject({ status: 'failing', waiting: 2 });

    rig.portal.fault = () => {};
    await rig.runSchedule('2026-10-16T09:00Z');
    expect(rig.monthsAsked()).toEqual(['202608', '202609']);
    expect((await rig.health()).sources[0]).toMatchObject({ status: 'ok', problem: null, waiting: 0 });
  });

  it('gives up on a service that is down after a few calls, with the months still waiting', async () => {
    rig.portal.fault = () => hangUp;
    const sources = await rig.sync({ regions: ['11'], types: undefined });
    expect(sources.map(({ status, waiting }) => [status, waiting])).toEqual(Array(9).fill(['failing', 300]));
    expect([sources[0].problem, rig.portal.calls.length]).toEqual([
      expect.stringMatching(/^The connection failed/),
      12,
    ]);
  });
});

describe('a fault that passes', () => {
  it('is tried again', async () => {
    const faults = [
      ...['01', '04', '05', '23'].map((code) => gatewayError(code)),
      plainAnswer('<html>Bad gateway</html>', 502),
      plainAnswer('', 429),
      plainAnswer(apiReply([SALE]).slice(0, 200)),
      hangUp,
    ];
    rig.portal.data.AptTradeDev = faults.map((_, at) => saleOn(`2026-0${at + 1}-10`));
    const unsent = new Map(faults.map((fault, at) => [`20260${at + 1}`, [fault]]));
    rig.portal.fault = ({ month }) => unsent.get(month).pop();
    const [sales] = await rig.sync({ from: '2026-01', to: '2026-08' });
    expect([sales.status, sales.imports[0].added, rig.monthsAsked().length]).toEqual(['ok', 8, 16]);
  });
});
