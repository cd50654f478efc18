import iconv from 'iconv-lite';
import { expect, it, onTestFinished } from 'vitest';
import { startLoopback } from '../support/loopback';
import { rss } from '../support/newsFeeds';
import { serverForSuite } from '../support/testServer';

const server = serverForSuite({ LOG_LEVEL: 'silent' });
const START = Date.parse('2026-10-01T00:00:00Z');

async function connect(...answers) {
  const feeds = await Promise.all(answers.map((answer) => startLoopback(answer)));
  onTestFinished(() => Promise.all(feeds.map((feed) => feed.stop())));
  server.services.settings.NEWS_FEEDS = feeds.map(({ url }) => `${url}/rss?key=hush`);
  return feeds;
}
function pollAt(minute) {
  server.setNow(START + minute * 60_000);
  return server.runJob('poll-news');
}
const send =
  (body, status = 200, headers = {}) =>
  (_request, response) =>
    response.writeHead(status, headers).end(body);
const storiesOf = async (source) => (await server.get('/news', { source })).body.items;
const health = async () => (await server.asOperator().get('/admin/feeds')).body.items;

it('reads an EUC-KR feed that names its encoding only in its declaration', async () => {
  const feed = `<?xml version='1.0' encoding='euc-kr'?>${rss('똠일보', [{ title: '더샾 분양' }])}`;
  await connect(send(iconv.encode(feed, 'cp949'), 200, { 'content-type': 'text/xml; charset=ISO-8859-1' }));
  await pollAt(0);
  expect(await storiesOf('똠일보')).toMatchObject([{ title: '더샾 분양' }]);
});

it('asks only for what has changed, and counts a 304 as a success', async () => {
  const validators = { etag: '"v1"', 'last-modified': 'Wed, 30 Sep 2026 00:00:00 GMT' };
  const [feed] = await connect(send(rss('조건일보', [{ title: '월세 올라' }]), 200, validators));
  await pollAt(0);
  feed.answer = send('', 304);
  await pollAt(10);
  await pollAt(20);
  expect(feed.requests[2].headers).toMatchObject({
    'if-none-match': '"v1"',
    'if-modified-since': validators['last-modified'],
  });
  expect(await health()).toMatchObject([{ status: 'ok', lastSuccessAt: '2026-10-01T00:20:00.000Z' }]);
  expect(await storiesOf('조건일보')).toHaveLength(1);
});

it('keeps one article, at its first time, through tracking parameters and an edited title', async () => {
  const link = 'https://edit.example/view?id=7';
  const [feed] = await connect(send(rss('수정일보', [{ title: '[속보] 종부세 개편', link }])));
  await pollAt(0);
  const [first] = await storiesOf('수정일보');
  feed.answer = send(
    rss('수정일보', [{ title: '종부세 개편에 송파구 들썩', link: `${link}&utm_source=rss` }]),
  );
  await pollAt(10);
  expect(await storiesOf('수정일보')).toMatchObject([
    { id: first.id, publishedAt: first.publishedAt, title: '종부세 개편에 송파구 들썩', url: link },
  ]);
  expect((await server.get('/news', { regionCode: '11710', q: '들썩' })).body.total).toBe(1);
});

it('follows an article whose link changes with its title, and is not fooled by reused ids', async () => {
  const item = (title, date, link) => ({ title, date, link, more: '<guid isPermaLink="false">1</guid>' });
  const [feed] = await connect(
    send(rss('번호일보', [item('청약 미달', '2026-09-01', 'https://n.example/a')])),
  );
  await pollAt(0);
  feed.answer = send(rss('번호일보', [item('청약 또 미달', '2026-09-01', 'https://n.example/b')]));
  await pollAt(10);
  feed.answer = send(
    rss('번호일보', [
      item('빌라 경매', '2026-09-02', 'https://n.example/c'),
      item('상가 공실', '2026-09-02', 'https://n.example/d'),
    ]),
  );
  await pollAt(20);
  expect((await storiesOf('번호일보')).map(({ title }) => title)).toEqual([
    '빌라 경매',
    '상가 공실',
    '청약 또 미달',
  ]);
});

it('lets no broken feed harm another, and keeps each error without the key', async () => {
  const feeds = await connect(
    send('', 500),
    send('<html>점검 중</html>', 200, { etag: '"bad"' }),
    send(Buffer.alloc(9 * 1024 * 1024)),
    (request) => request.socket.destroy(),
    send(rss('멀쩡일보', [{ title: '전세 품귀' }, { title: '집값', link: 'javascript:alert(1)' }])),
  );
  await pollAt(0);
  await pollAt(10);
  const states = await health();
  expect(feeds.map(({ url }) => states.find(({ name }) => name === `${url}/rss`).lastError)).toEqual([
    'The feed answered with HTTP 500',
    'This is not an RSS or Atom feed',
    'The answer is over the limit of 8 MB',
    expect.stringContaining('The connection failed'),
    null,
  ]);
  expect(JSON.stringify(states)).not.toContain('hush');
  expect(feeds[1].requests[1].headers['if-none-match']).toBeUndefined();
  expect(await storiesOf('멀쩡일보')).toHaveLength(1);
});

it('backs off from a failing feed, and keeps its last error after it recovers', async () => {
  const [feed] = await connect(send('', 503));
  const calledAt = [];
  for (let minute = 0; minute <= 150; minute += 10) {
    await pollAt(minute);
    if (feed.requests.length > calledAt.length) calledAt.push(minute);
  }
  expect(calledAt).toEqual([0, 10, 20, 40, 80]);
  feed.answer = send(rss('회복일보', []));
  await pollAt(160);
  expect(await health()).toMatchObject([
    { status: 'ok', failures: 0, lastError: expect.stringContaining('503') },
  ]);
});

it('waits as long as Retry-After says', async () => {
  const [feed] = await connect(send('', 429, { 'retry-after': '3600' }));
  await pollAt(0);
  await pollAt(59);
  expect(feed.requests).toHaveLength(1);
  await pollAt(60);
  expect(feed.requests).toHaveLength(2);
});

it('shows feed health only to the operator', async () =>
  expect((await server.get('/admin/feeds')).status).toBe(401));
