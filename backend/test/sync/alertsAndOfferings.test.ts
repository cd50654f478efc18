import { describe, expect, it } from 'vitest';
import { portalOf } from '../../src/infrastructure/portal/portalSettings';
import { readSettings } from '../../src/infrastructure/settings';
import { salesCsv } from '../support/dealFiles';
import { serverForSuite } from '../support/testServer';
import { collectPushes, newUser, registerDevice } from '../support/users';
import { portalFor, saleOn } from './support';

const server = serverForSuite();
const rig = portalFor(server);

it('alerts on a late report, and not on a deal that was filed before, refiled or backfilled', async () => {
  await server.upload(salesCsv([{ date: '2026-09-10' }]));
  const [{ id: propertyId }] = (await server.get('/properties')).body.items;
  const user = await newUser(server);
  await user.post('/watches', { propertyId });
  await registerDevice(user);

  const refiled = [saleOn('2026-09-10', { cdealType: 'O', cdealDay: '26.10.02' }), saleOn('2026-09-10')];
  rig.portal.data.AptTradeDev = [...refiled, saleOn('2025-12-01')];
  await rig.sync();
  expect((await user.get('/alerts')).body.items).toEqual([]);

  rig.portal.data.AptTradeDev.push(saleOn('2026-08-20', { dealAmount: '123,000' }));
  await rig.sync();
  await rig.sync();
  const alert = { propertyId, kind: 'deal', body: expect.stringContaining('12억 3,000') };
  expect([(await user.get('/alerts')).body.items, await collectPushes(user)]).toMatchObject([
    [alert],
    [alert],
  ]);
});

describe('청약홈', () => {
  const notice = (PBLANC_NO, fields) => ({
    PBLANC_NO,
    HOUSE_NM: '가람 센트럴',
    HSSPLY_ADRES: '서울특별시 강남구 대치동 901번지 일원',
    SUBSCRPT_AREA_CODE_NM: '서울',
    TOT_SUPLY_HSHLDCO: 120,
    RCRIT_PBLANC_DE: '2026-10-02',
    PRZWNER_PRESNATN_DE: null,
    MVN_PREARNGE_YM: '202905',
    ...fields,
  });
  const unitType = (PBLANC_NO, HOUSE_TY, LTTOT_TOP_AMOUNT) => ({
    PBLANC_NO,
    HOUSE_TY,
    LTTOT_TOP_AMOUNT,
    SUPLY_HSHLDCO: 20,
    SPSPLY_HSHLDCO: 15,
  });
  const offerings = async () =>
    (await server.get('/lottery')).body.items.sort((a, b) => a.supplyPrice - b.supplyPrice);

  it('keeps new and leftover offerings current', async () => {
    rig.configure({ APPLYHOME_BASE_URL: rig.portal.url });
    rig.portal.pageSize = 1;
    const data = (rig.portal.data = {
      getAPTLttotPblancDetail: [
        notice('2026000001', { RENT_SECD: '0', RCEPT_BGNDE: '2026-10-14', RCEPT_ENDDE: '2026-10-16' }),
        notice('2026000002', { RCEPT_BGNDE: null }),
      ],
      getAPTLttotPblancMdl: [unitType('2026000001', '084.9543T ', '98000')],
      getRemndrLttotPblancDetail: [
        notice('2026910001', { SUBSCRPT_RCEPT_BGNDE: '20261020', SUBSCRPT_RCEPT_ENDDE: '20261020' }),
      ],
      getRemndrLttotPblancMdl: [unitType('2026910001', '059.9800A', '71,500')],
    });
    const [lottery] = await rig.sync({ types: ['lottery'] });
    expect(lottery).toMatchObject({ status: 'ok', imports: [{ added: 2, rejected: 1 }, { added: 2 }] });
    const [leftover, fresh] = await offerings();
    expect(leftover).toMatchObject({ supplyPrice: 71_500, status: 'upcoming', quarter: '2026-Q4' });
    expect((await server.get(`/lottery/${fresh.id}`)).body).toMatchObject({
      status: 'open',
      regionCode: '1168010600',
      unitTypes: [{ areaM2: 84.9543, units: 35, supplyPrice: 98_000 }],
    });

    data.getAPTLttotPblancMdl[0].LTTOT_TOP_AMOUNT = '99000';
    data.getRemndrLttotPblancDetail = [];
    await rig.runSchedule('2026-10-16T03:00Z');
    expect(await offerings()).toMatchObject([{ id: leftover.id }, { id: fresh.id, supplyPrice: 99_000 }]);
  });

  it('harms no deals when it was not applied for', async () => {
    rig.configure({ APPLYHOME_BASE_URL: rig.portal.url, SYNC_REGIONS: '11110' });
    const sources = await rig.sync({ types: ['apartment', 'lottery'] });
    expect(sources.map(({ status }) => status)).toEqual(['ok', 'ok', 'denied']);
  });

  it('is sent the key unasked only when the ministry is', () => {
    const lotteryUrl = (MOLIT_BASE_URL) =>
      portalOf(readSettings({ MOLIT_SERVICE_KEY: 'key', MOLIT_BASE_URL })).lotteryUrl;
    expect([undefined, rig.portal.url].map(lotteryUrl)).toEqual(['https://api.odcloud.kr', undefined]);
  });
});
