import { readFileSync } from 'node:fs';
import { listNews } from '@apt/contract/api/news';
import { range } from 'd3-array';
import { beforeAll, describe, expect, it } from 'vitest';
import { undoImport } from '../../src/usecase/imports/undoImport';
import { rss } from '../support/newsFeeds';
import { describeOnRealData, realFile } from '../support/realData';
import { serverForSuite } from '../support/testServer';

const server = serverForSuite();
const load = async (outlet, items) => (await server.upload(rss(outlet, items))).body;
const news = async (query = {}, path = '/news') => (await server.get(path, query)).body;
const titles = async (query, path) => (await news(query, path)).items.map(({ title }) => title);

const RATE_CUT = '한은, 기준금리 0.25%p 인하';
const RATE_CUT_AGAIN = '한국은행 기준금리 0.25%포인트 내렸다';
const GAON = [
  { title: '대치동 전세 품귀', date: '2025-03-05 10:00', summary: '학군 수요가 100% 돌아왔다' },
  { title: RATE_CUT, date: '2025-03-04 10:00' },
  { title: '강남구 아파트값 상승', date: '2025-03-03 10:00' },
  { title: '마포구 재개발 속도', date: '2025-03-02 10:00' },
  { title: '서울 청약 경쟁률 뚝', date: '2025-03-01 10:00' },
  { title: '[해명] 부동산 대책 발표는 사실이 아닙니다', date: '2025-02-10 10:00' },
  { title: '주택시장 안정 대책 발표', date: '2025-01-01 08:00' },
  { title: '국제선 항공 운임 내린다', date: '2025-03-05 11:00' },
  { title: '집값', link: 'javascript:alert(1)' },
];

describe('a few stories', () => {
  let summary;
  beforeAll(async () => {
    expect(await news()).toMatchObject({ items: [], total: 0, newestAt: null, polled: false });
    summary = await load('가온경제', GAON);
    await load('누리통신', [{ title: RATE_CUT_AGAIN, date: '2025-03-04 11:00' }]);
  });

  it('imports a feed file once, and says what it left out', async () => {
    expect(summary).toMatchObject({
      added: 7,
      rejected: 1,
      reasons: [{ line: 9, message: 'The item has no http or https link' }],
      notes: ['Left out as not about property: 1'],
    });
    expect(await load('가온경제', GAON)).toMatchObject({ added: 0, updated: 0, unchanged: 7 });
  });

  it('lists stories newest first, with their other sources and the top story', async () => {
    const page = listNews.response.parse(await news({ top: 3 }));
    expect(page).toMatchObject({ total: 7, nextCursor: null, newestAt: '2025-03-05T01:00:00.000Z' });
    expect(page.items.map(({ title }) => title)).toEqual(GAON.slice(0, 7).map(({ title }) => title));
    expect(page.items[0]).toMatchObject({
      topics: ['rent'],
      places: [{ code: '1168010600', name: '대치동' }],
    });
    expect(page.top).toMatchObject([{ title: RATE_CUT, others: [{ source: '누리통신' }] }]);
  });

  it.each([
    [{ topic: 'redevelopment' }, ['마포구 재개발 속도']],
    [{ source: '누리통신' }, [RATE_CUT_AGAIN]],
    [{ regionCode: '11680' }, ['대치동 전세 품귀', '강남구 아파트값 상승']],
    [{ regionCode: '1168010100' }, ['강남구 아파트값 상승']],
    [{ regionCode: '11440,26' }, ['마포구 재개발 속도']],
    [{ regionCode: '11', topic: 'lottery' }, ['서울 청약 경쟁률 뚝']],
    [{ q: '한국은행' }, [RATE_CUT_AGAIN]],
    [{ q: '품귀 학군수요' }, ['대치동 전세 품귀']],
    [{ q: '0%' }, ['대치동 전세 품귀']],
    [{ q: '.*' }, []],
  ])('filters by %o', async (query, expected) => expect(await titles(query)).toEqual(expected));

  it.each([
    { cursor: 'x' },
    { topic: 'sport' },
    { regionCode: '116' },
    { q: '집' },
    { q: '집\0값' },
    { after: '-1' },
  ])('refuses %o', async (query) => expect((await server.get('/news', query)).status).toBe(400));

  it('relates news to a region, the nearest first', async () => {
    expect(await titles({ regionCode: '11440' }, '/news/related')).toEqual([
      '마포구 재개발 속도',
      '서울 청약 경쟁률 뚝',
    ]);
    expect((await server.get('/news/related')).status).toBe(400);
    expect((await server.get('/news/related', { propertyId: '999' })).status).toBe(404);
  });

  it('marks decisions on their Korean date, and no denial', async () => {
    expect((await news({}, '/news/marks')).items).toMatchObject([
      { date: '2025-01-01', topic: 'policy' },
      { date: '2025-03-04', topic: 'loans', title: RATE_CUT },
    ]);
    expect(await titles({ from: '2025-02' }, '/news/marks')).toEqual([RATE_CUT]);
  });

  it('lists outlets', async () =>
    expect((await news({}, '/news/sources')).items).toEqual([
      { name: '가온경제', articles: 7 },
      { name: '누리통신', articles: 1 },
    ]));

  it('has no demo page for a real article', async () =>
    expect((await server.get(`/news/${(await news()).items[0].id}/demo-page`)).status).toBe(404));

  it('undoes a file, edits included', async () => {
    const before = await news();
    const { id, added, updated } = await load('가온경제', [
      { title: '잘못 올린 집값' },
      { title: '잘못 고친 전세', link: before.items[0].url },
    ]);
    expect([added, updated, (await news({ q: '잘못' })).total]).toEqual([1, 1, 2]);
    await undoImport(server.services, Number(id));
    expect(await news()).toEqual(before);
  });
});

it('neither repeats nor skips a story while articles arrive', async () => {
  const story = (number, hour = 10 + (number % 3)) => ({
    title: `쪽번호 ${number}단지 분양`,
    date: `2024-05-01 ${hour}:00`,
  });
  await load(
    '첫째일보',
    range(20).map((number) => story(number)),
  );
  const { items: expected, latestId } = await news({ q: '쪽번호' });

  const seen = [];
  let cursor = '';
  for (let round = 0; cursor !== null; round++) {
    const page = await news({ q: '쪽번호', limit: 6, cursor });
    seen.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
    // A new story, and earlier or later reports of every story, on both sides of the cursor.
    await load(`${round}번일보`, [
      story(100 + round, 23),
      ...range(20).map((number) => story(number, round % 2 ? 1 : 22)),
    ]);
  }
  expect(seen).toEqual(expected.map(({ id }) => id));
  expect(await titles({ q: '쪽번호', after: latestId })).toEqual(
    [103, 102, 101, 100].map((number) => story(number).title),
  );
});

describeOnRealData('real feeds', () => {
  const upload = async (name) => (await server.upload(readFileSync(realFile(name)))).body;

  it("reads three outlets' shapes, and keeps the one item about homes", async () => {
    for (const outlet of ['hankyung', 'mk'])
      expect(await upload(`formats/feeds/${outlet}-shape.xml`)).toMatchObject({ added: 0, rejected: 0 });
    expect(await upload('formats/feeds/molit-shape.xml')).toMatchObject({ added: 1 });
    expect((await news({ source: '국토교통부' })).items).toMatchObject([
      { publishedAt: '2026-09-11T07:01:49.000Z', summary: null },
    ]);
  });

  it("loads the ministry's press releases", async () => {
    const { added, rejected } = await upload('seoul/news/molit-press.xml');
    expect(rejected).toBe(0);
    expect(added).toBeGreaterThan(310);
    expect((await news({ source: '국토교통부' })).total).toBe(added + 1);
  });
});
