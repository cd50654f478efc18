import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { apiReply, salesCsv } from '../support/dealFiles';
import { gatewayError, plainAnswer, SERVICE_KEY } from '../support/portal';
import { describeOnRealData, realFile } from '../support/realData';
import { emptySyncServer, leaseOn, saleOn, SEPTEMBER } from './support';

const rig = emptySyncServer();
const SALE = saleOn('2026-09-10');
const SEPTEMBER_FILE = { from: '2026-09-01', to: '2026-09-30', district: '강남구' };

describe('deals', () => {
  it('reads every page, and keeps identical rows apart', async () => {
    rig.portal.data.AptTradeDev = Array(250).fill(SALE);
    rig.portal.pageSize = 100;
    const [sales] = await rig.sync(SEPTEMBER);
    expect(sales).toMatchObject({ status: 'ok', waiting: 0, imports: [{ added: 250 }] });

    const first = await rig.deals();
    expect((await rig.sync(SEPTEMBER))[0].imports).toMatchObject([{ added: 0, unchanged: 250 }]);
    expect(await rig.deals()).toEqual(first);
  });

  it('starts a month over when a deal is reported between two pages', async () => {
    const sales = (rig.portal.data.AptTradeDev = ['1', '2', '3'].map((floor) => ({ ...SALE, floor })));
    rig.portal.pageSize = 2;
    rig.portal.fault = ({ page }) =>
      void (page === 2 && sales.length === 3 && sales.unshift({ ...SALE, floor: '4' }));
    await rig.sync(SEPTEMBER);
    expect((await rig.deals()).map(({ floor }) => floor).sort()).toEqual([1, 2, 3, 4]);
  });

  it('takes a deal that came by file and by API for one', async () => {
    await rig.load(salesCsv([{ date: '2026-09-10' }], SEPTEMBER_FILE));
    const [{ id, propertyId }] = await rig.deals();
    rig.portal.data.AptTradeDev = [{ ...SALE, aptSeq: '11680-77', excluUseAr: '84.9712' }];
    await rig.sync();
    expect(await rig.deals()).toMatchObject([{ id, propertyId }]);
  });

  it('marks a cancellation, and withdraws a row that the ministry dropped', async () => {
    rig.portal.data.AptTradeDev = [SALE, saleOn('2026-09-11')];
    await rig.sync();
    rig.portal.data.AptTradeDev = [{ ...SALE, cdealType: 'O', cdealDay: '26.10.02' }];
    await rig.sync();
    expect(await rig.deals()).toMatchObject([{ date: '2026-09-10', cancelled: true }]);
  });

  it('lets an empty answer erase nothing', async () => {
    rig.portal.data.AptTradeDev = [SALE, saleOn('2026-10-01')];
    await rig.sync();
    rig.portal.data.AptTradeDev.shift();
    await rig.sync();
    expect(await rig.deals()).toHaveLength(2);
  });

  it('does not take a district that has fallen silent for one with no deals', async () => {
    await rig.load(salesCsv([{ date: '2026-09-10' }], SEPTEMBER_FILE));
    const before = [await rig.deals(), await rig.coverage()];
    const [sales] = await rig.sync();
    expect(sales).toMatchObject({ status: 'doubted', problem: expect.stringContaining('11680') });
    expect([await rig.deals(), await rig.coverage()]).toEqual(before);
  });

  it('reads 00 as success, and 03 as a month with no deals', async () => {
    rig.portal.fault = ({ name }) =>
      name === 'AptRent' ? gatewayError('03') : plainAnswer(apiReply([SALE]).replace('>000<', '>00<'));
    expect(await rig.sync(SEPTEMBER)).toMatchObject([{ imports: [{ added: 1 }] }, { status: 'ok' }]);
  });

  it('files each data set under its type', async () => {
    const named = (tag, item = SALE) => [{ ...item, aptNm: undefined, [tag]: '가람' }];
    rig.portal.data = {
      AptTradeDev: [SALE],
      AptRent: [leaseOn('2026-09-10', { monthlyRent: '120' })],
      SilvTrade: [{ ...SALE, buildYear: undefined, ownershipGbn: '입' }],
      OffiTrade: named('offiNm'),
      OffiRent: named('offiNm', leaseOn('2026-09-10')),
      RHTrade2: named('mhouseNm'),
      RHRent: named('mhouseNm', leaseOn('2026-09-10')),
      NrgTrade: [{ ...SALE, aptNm: undefined, buildingType: '집합', buildingUse: '업무' }],
      LandTrade: [{ ...SALE, aptNm: undefined, jibun: '9**', jimok: '대' }],
    };
    await rig.sync({ ...SEPTEMBER, types: undefined });
    const stored = await rig.query('select type, kind from deals join properties p on p.id = property_id');
    expect(
      stored
        .map(({ type, kind }) => `${type} ${kind}`)
        .sort()
        .join(', '),
    ).toBe(
      'apartment monthly, apartment sale, land sale, office sale, officetel lease, officetel sale, presale sale, villa lease, villa sale',
    );
  });
});

describe('what is asked', () => {
  const districtsAsked = () => [...new Set(rig.portal.calls.map(({ district }) => district))].sort();

  it.each([
    ['42110', ['51110']],
    ['47720', ['27720']],
    ['41190', ['41192', '41194', '41196']],
    ['28110, 28260', ['28125', '28155', '28275', '28290']],
    ['29', ['12210', '12240', '12270', '12300', '12330']],
    ['46910', ['12870']],
    ['41130', ['41131', '41133', '41135']],
    ['경기 화성시', ['41591', '41593', '41595', '41597']],
    ['세종,서울특별시 강남구,1168010600', ['11680', '36110']],
  ])('asks for %s under its codes of today', async (SYNC_REGIONS, codes) => {
    rig.configure({ SYNC_REGIONS });
    await rig.sync(SEPTEMBER);
    expect(districtsAsked()).toEqual(codes);
  });

  it('follows the districts that have deals when no region is set', async () => {
    rig.configure({ SYNC_REGIONS: '' });
    await rig.load(salesCsv([{ region: '부산광역시 해운대구 우동' }]));
    await rig.sync(SEPTEMBER);
    expect(districtsAsked()).toEqual(['26350']);
  });

  it('reads Seoul into an empty database when asked by hand, and never unasked', async () => {
    rig.configure({ SYNC_REGIONS: '' });
    await rig.runSchedule('2026-10-15T03:00Z');
    expect(rig.portal.calls).toEqual([]);

    const { body } = await rig.server.asOperator().post('/admin/sync', SEPTEMBER);
    expect([districtsAsked().length, body.notes]).toEqual([25, [expect.stringContaining('SYNC_REGIONS')]]);
  });

  it('asks for no leases from before their records begin', async () => {
    await rig.sync({ from: '2010-12', to: '2011-01' });
    expect([rig.monthsAsked(), rig.monthsAsked('AptRent')]).toEqual([['201012', '201101'], ['201101']]);
  });

  it.each([
    [{ regions: ['99999'] }, '"99999" is not a known region'],
    [{ regions: ['ABCDE'] }, '"ABCDE" is not a known region'],
    [{ from: '2026' }, 'from: must be a month as YYYY-MM'],
    [{ from: '2026-11' }, 'within 2006-01 to 2026-10'],
    [{ from: '2005-12' }, 'within 2006-01 to 2026-10'],
    [{ from: '2026-05', to: '2026-04' }, 'must run forwards'],
    [{ to: '2026-04' }, 'give --from'],
    [{ types: ['house'] }, 'must be one of apartment'],
  ])('refuses %j before any call', async (request, message) => {
    rig.portal.calls.length = 0;
    const { status, body } = await rig.server.asOperator().post('/admin/sync', request);
    expect([status, body.error.message, rig.portal.calls]).toEqual([
      400,
      expect.stringContaining(message),
      [],
    ]);
  });

  it.each([SERVICE_KEY, ` ${encodeURIComponent(SERVICE_KEY)}\n`])('encodes the key %j once', async (key) => {
    rig.configure({ MOLIT_SERVICE_KEY: key, MOLIT_BASE_URL: `${rig.portal.url}/1613000/` });
    expect((await rig.sync(SEPTEMBER))[0].status).toBe('ok');
    const { url, headers } = rig.portal.requests.at(-1);
    expect(url).toContain('serviceKey=invented%2Bkey%2Ffor%2Btests%3D%3D&');
    expect(headers['user-agent']).toMatch(/^ApartmentPriceTracker/);
  });

  it('follows a service that has moved', async () => {
    rig.configure({ MOLIT_RENAMED: 'AptRent=AptRent2' });
    rig.portal.data.AptRent2 = [leaseOn('2026-09-10')];
    await rig.sync(SEPTEMBER);
    expect(await rig.deals()).toMatchObject([{ kind: 'lease' }]);
  });
});

describeOnRealData("the ministry's recorded answers", () => {
  it('reads every row of five data sets', async () => {
    const files = {
      AptTradeDev: 'APT',
      AptRent: 'APT_RENT',
      OffiTrade: 'OFFICETEL',
      RHTrade2: 'RH',
      NrgTrade: 'NRG',
    };
    rig.portal.fault = ({ name }) =>
      files[name] &&
      plainAnswer(
        gunzipSync(readFileSync(realFile(`formats/api-replies/${files[name]}_11680_202506.xml.gz`))),
      );
    const sources = await rig.sync({ from: '2025-06', to: '2025-06', types: undefined });
    expect(sources.flatMap(({ imports }) => imports.map(({ added }) => added))).toEqual([
      493, 637, 59, 18, 83,
    ]);
  });
});
