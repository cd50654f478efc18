import { beforeAll, describe, expect, test } from 'vitest';
import { commercialCsv, complexesCsv } from '../support/dealFiles';
import { csvOf, loadFiles, seoulFiles } from '../support/loadFiles';
import { describeOnRealData } from '../support/realData';
import { serverForSuite } from '../support/testServer';

const building = (facts = {}) => ({
  bldrgstPk: '11680-1',
  bldNm: '한결빌딩',
  sggNm: '강남구',
  bjdongNm: '대치동',
  beonji: '77-3',
  regstrKindNm: '일반건축물',
  mainPurpsNm: '업무시설',
  totarea: '2,181.9',
  platArea: 0,
  flrCnt: '5/1',
  stcnsDay: '200408',
  useaprDay: '20050602',
  crtnDay: '2025-05-01',
  ...facts,
});

async function registersOf(server, query) {
  const { items } = (await server.get('/properties', query)).body;
  return Promise.all(items.map(async ({ id }) => (await server.get(`/properties/${id}/registers`)).body));
}

describe('registers', () => {
  const server = serverForSuite();

  beforeAll(() =>
    loadFiles(
      server,
      csvOf([
        building(),
        building({
          bldrgstPk: '11680-2',
          bldNm: '가람마을아파트',
          beonji: '901',
          regstrKindNm: '표제부',
          mainPurpsNm: '공동주택',
        }),
      ]),
      'pnu,lndcgrCodeNm,lndpclAr\n1168010600100770003,대,886.3\n1168010600200050000,임야,1200',
      commercialCsv([
        { lot: '7*', whole: true },
        { lot: '77-3', whole: true },
      ]),
      complexesCsv([{}]),
    ),
  );

  test('a building shows the registers of its parcel, with their dates', async () => {
    const [{ items }] = await registersOf(server, { q: '한결빌딩' });
    expect(items).toMatchObject([
      {
        kind: 'building',
        parcelId: '1168010600100770003',
        fetchedAt: '2025-05-01T00:00:00.000Z',
        dated: true,
      },
      { kind: 'land', fields: { category: '대', landArea: '886.3' }, dated: false },
    ]);
    expect(items[0].fields).toEqual({
      name: '한결빌딩',
      registerKind: '일반건축물',
      mainUse: '업무시설',
      totalFloorArea: '2181.9',
      floorsAbove: '5',
      floorsBelow: '1',
      startedOn: '2004-08',
      approvedOn: '2005-06-02',
    });
  });

  test('deals on the lot join the building, and a masked lot is never joined', async () => {
    const found = await registersOf(server, { type: 'commercial' });
    expect(found.map(({ masked, total }) => [masked, total]).sort()).toEqual([
      [false, 2],
      [true, 0],
    ]);
  });

  test('a parcel with no deal is searchable', async () => {
    expect(await registersOf(server, { type: 'land', q: '산5' })).toMatchObject([
      { items: [{ fields: { category: '임야' } }] },
    ]);
  });

  test('a complex that arrives after its register is not listed twice', async () => {
    expect(await registersOf(server, { q: '가람마을' })).toMatchObject([{ total: 1 }]);
  });

  test('an older copy never replaces a newer one', async () => {
    const use = async () => (await registersOf(server, { q: '한결빌딩' }))[0].items[0].fields.mainUse;
    await loadFiles(server, csvOf([building({ mainPurpsNm: '창고', crtnDay: '2020-01-01' })]));
    expect(await use()).toBe('업무시설');
    await loadFiles(server, csvOf([building({ mainPurpsNm: '판매시설', crtnDay: '2025-09-01' })]));
    expect(await use()).toBe('판매시설');
  });

  test.each([
    [csvOf([building({ beonji: '7*' })]), 'is not a whole lot number'],
    [csvOf([building({ bjdongNm: '없는동' })]), 'is not a known legal dong'],
    ['pnu,lndcgrCodeNm,lndpclAr\n1.16801E+18,대,1', 'A spreadsheet rounds it'],
  ])('a parcel that cannot be told is refused (%#)', async (file, cause) => {
    expect((await server.upload(file)).body.error.message).toContain(cause);
  });
});

describeOnRealData("Seoul's registers folder", () => {
  const server = serverForSuite();

  test('loads whole, and its buildings are searchable', { timeout: 120_000 }, async () => {
    expect(await loadFiles(server, ...(await seoulFiles('registers')))).toMatchObject([{ added: 1926 }]);
    expect(await registersOf(server, { q: 'LG하이프라자', type: 'commercial' })).toMatchObject(
      ['LG하이프라자', '엘지하이프라자'].map((name) => ({ items: [{ fields: { name } }] })),
    );
  });
});
