import { range } from 'd3-array';
import { startLoopback } from '../backend/test/support/loopback';
import { rss } from '../backend/test/support/newsFeeds';
import { button, cutOffServer, signedInUser } from './support/accounts';
import { expect, expectAccessible, test } from './support/test';

const HOUR_MS = 3_600_000;
const hoursAgo = (hours) => new Date(Date.now() - hours * HOUR_MS);
const story = (page, title) => page.getByRole('link', { name: title });
const stories = (page) => page.getByTestId('stories').getByRole('link');
const chip = (page, name) => page.getByRole('checkbox', { name });

async function opened(page, link) {
  const [article] = await Promise.all([page.context().waitForEvent('page'), link.click()]);
  return article;
}

async function chooseRegion(page, name) {
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('textbox').fill(name);
  await sheet.getByText(name).first().click();
  await expect(sheet).toBeHidden();
}

async function scrollTo(page, title) {
  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(story(page, title)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
}

test('an item on a loopback feed appears, is found by topic, place, source and words, and opens', async ({
  page,
  startEmpty,
}) => {
  const TITLE = '마포구 전셋값 12주 연속 상승';
  const outlet = await startLoopback(({ url }, response) => {
    const pages = {
      '/gaon': rss('가온경제', [
        { title: TITLE, date: hoursAgo(3), link: `${outlet.url}/article?utm_source=rss` },
        { title: '노원구 월세 부담 커져', date: hoursAgo(4) },
        { title: '마포구 재개발 속도', date: hoursAgo(5) },
        { title: '국제선 항공 운임 내린다', date: hoursAgo(1) },
      ]),
      '/article': '<h1>The article</h1>',
    };
    response.setHeader('content-type', 'text/html; charset=utf-8').end(pages[url]);
  });
  const server = await startEmpty({ NEWS_FEEDS: `${outlet.url}/gaon` });
  await expect.poll(async () => (await server.get('/news')).body.total).toBe(3);
  await server.upload(rss('누리통신', [{ title: '마포 전세가격 12주째 올라', date: hoursAgo(2) }]));

  await page.goto(`${server.url}/news`);
  await expect(stories(page)).toHaveCount(3);
  await expect(story(page, TITLE)).toContainText('가온경제 and 1 more source · 3 h ago');
  await expect(page.getByText('No feed connected')).toBeHidden();
  await expectAccessible(page);

  await chip(page, 'Jeonse & rent').click();
  await expect(stories(page)).toHaveCount(2);
  await button(page, 'Region and source').click();
  await button(page, 'All regions').click();
  await chooseRegion(page, 'Mapo-gu');
  await expect(stories(page)).toHaveText([new RegExp(TITLE)]);

  const article = await opened(page, story(page, TITLE));
  await expect(article.getByRole('heading')).toHaveText('The article');
  expect(await article.evaluate('opener')).toBeNull();
  await expect(story(page, TITLE)).toContainText('· Read');

  await button(page, 'Source').click();
  await page.getByRole('radio', { name: '누리통신' }).click();
  await expect(stories(page)).toHaveText([/마포 전세가격/]);
  await button(page, 'Search news').click();
  await page.getByRole('textbox').fill('재개발속도');
  await button(page, 'Clear filters').click();
  await expect(stories(page)).toHaveText([/마포구 재개발 속도/]);
  await outlet.stop();
});

test('the list keeps its place on return and under new stories, and reads offline', async ({
  page,
  startEmpty,
}) => {
  const server = await startEmpty();
  const titleOf = (number) => `가람 ${number}단지 분양`;
  await server.upload(
    rss(
      '가온경제',
      range(70).map((at) => ({ title: titleOf(at), date: hoursAgo(72 + at) })),
    ),
  );
  await page.clock.install();
  await page.goto(`${server.url}/news`);
  await expect(page.getByText('No feed connected · Newest: 3 days ago')).toBeVisible();

  await scrollTo(page, titleOf(40));
  await page.getByRole('button', { name: `More: ${titleOf(40)}` }).click();
  await button(page.getByRole('dialog'), 'Save').click();
  await button(page.getByRole('dialog'), 'Close').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  const place = await story(page, titleOf(40)).boundingBox();

  await button(page, 'Saved articles').click();
  await expect(stories(page)).toHaveText([new RegExp(titleOf(40))]);
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Development' }).click();
  await page.getByRole('tab', { name: 'Lottery' }).click();
  await page.getByRole('tab', { name: 'News' }).click();
  await page
    .getByRole('tablist', { name: 'News and development' })
    .getByRole('tab', { name: 'News' })
    .click();
  expect(await story(page, titleOf(40)).boundingBox()).toEqual(place);

  await server.upload(rss('누리통신', [{ title: '양도세 중과 유예' }, { title: '빌라 경매 늘어' }]));
  await page.clock.fastForward(30_000);
  await expect(button(page, '2 new stories')).toBeVisible();
  expect(await story(page, titleOf(40)).boundingBox()).toEqual(place);
  await button(page, '2 new stories').click();
  await expect(story(page, '양도세 중과 유예')).toBeInViewport();
  await expect(button(page, '2 new stories')).toBeHidden();

  await scrollTo(page, titleOf(35));
  await expect.poll(() => page.evaluate('JSON.stringify(localStorage)')).toContain(titleOf(35));
  await cutOffServer(page);
  await page.reload();
  await expect(story(page, '양도세 중과 유예')).toBeVisible();
  await scrollTo(page, titleOf(35));
  await button(page, 'Saved articles').click();
  await button(page, 'Remove from saved').click();
  await expect(page.getByText('Nothing saved yet')).toBeVisible();
});

test('My areas follows chosen regions, and watched properties once signed in', async ({ page, demo }) => {
  const { items } = (await demo.get('/news', { regionCode: '11', limit: '500' })).body;
  const ofComplex = items.find(({ properties }) => properties.length > 0);
  const ofDistrict = items.find(
    ({ places: [place] }) =>
      place.code.length === 5 &&
      place.name.length > 2 &&
      place.name !== '강서구' &&
      !ofComplex.places[0].code.startsWith(place.code),
  );
  await page.setViewportSize({ width: 390, height: 4000 });
  await page.goto('/news');
  await chip(page, 'My areas').click();
  await expect(page.getByText('Choose regions to follow their news')).toBeVisible();
  await button(page, 'Add a region').click();
  await chooseRegion(page, ofDistrict.places[0].nameEn);
  await expect(story(page, ofDistrict.title).first()).toBeVisible();
  await expect(story(page, ofComplex.title)).toHaveCount(0);

  const user = await signedInUser(page, demo);
  await user.post('/watches', { propertyId: ofComplex.properties[0].id });
  await page.goto('/news');
  await chip(page, 'My areas').click();
  await expect(story(page, ofComplex.title).first()).toBeVisible();
  await expect(story(page, ofDistrict.title).first()).toBeVisible();
  await expectAccessible(page);
});

test("a story's place shows its prices and leads to Statistics, with related news and marks", async ({
  page,
  demo,
}) => {
  const { top, items } = (await demo.get('/news', { top: '3' })).body;
  const place = [...top, ...items].flatMap(({ places }) => places).find(({ trend }) => trend);
  await page.goto('/news');
  const prices = page.getByRole('button', { name: /^Statistics of/ }).first();
  await expect(prices).toContainText(`${Math.abs(place.trend.changePcts.at(-1)).toFixed(1)}%`);
  await prices.click();
  await expect(page).toHaveURL(new RegExp(`/statistics\\?region=${place.code}`));
  const months = (await demo.get('/stats', { regionCode: place.code, last: '24' })).body.items;
  expect(place.trend.month).toBe(months.findLast(({ state }) => state === 'complete').month);

  const [related] = (await demo.get('/news/related', { regionCode: place.code })).body.items;
  const article = await opened(page, story(page, related.title).first());
  await expect(article.getByText('This article was invented for the demo')).toBeVisible();

  const { title, date } = (await demo.get('/news/marks', { to: place.trend.month })).body.items.at(-1);
  await page.getByLabel(/policy.*news/i).click();
  const chart = page.getByRole('slider').first();
  const stepsBack = months.filter(({ month }) => month > date).map(() => 'ArrowLeft');
  for (const key of ['End', ...stepsBack, 'Enter']) await chart.press(key);
  const mark = page.getByRole('link', { name: title, exact: true });
  await expect((await opened(page, mark)).getByRole('heading')).toHaveText(title);
});

test('rows that are already made follow a change of language', async ({ page }) => {
  await page.goto('/news');
  const list = page.getByTestId('stories');
  await expect(list.getByRole('button', { name: /^Statistics of/ }).first()).toBeVisible();
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Account/ }).click();
  await page.getByRole('radio', { name: '한국어' }).click();
  await button(page, '뒤로').click();
  await page.getByRole('tab', { name: '뉴스' }).click();
  await expect(button(list, '저장').first()).toBeVisible();
  await expect(list.getByRole('button', { name: /Save|Statistics of|year to/ })).toHaveCount(0);
});
