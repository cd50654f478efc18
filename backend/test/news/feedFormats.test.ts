import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { toArticle } from '../../src/domain/news/article';
import { readFeedDate } from '../../src/domain/news/feedDates';
import { Refusal } from '../../src/domain/refusal';
import { readFeedItems } from '../../src/infrastructure/feeds/newsFeed';
import { rss } from '../support/newsFeeds';

const NOW = new Date('2026-10-20T00:00:00Z');
const firstOf = (xml) => toArticle(readFeedItems(xml)[0], NOW);
const read = (item, outlet = '가온경제') => firstOf(rss(outlet, [{ title: '집값', ...item }]));

describe('dates', () => {
  it.each([
    'Sun, 9 Aug 2026 18:30:00 +0900',
    'Sun, 09 Aug 2026 18:30:00 +09:00',
    'Sun, 09 Aug 2026 09:30:00 GMT',
    'Sun, 09 Aug 2026 05:30:00 EDT',
    'Sun, 09 Aug 2026 18:30:00 KST',
    'Sun, 09 Aug 26 18:30',
    '일, 09 8월 2026 18:30:00 +0900',
    '2026-08-09T18:30:00+09:00',
    '2026-08-09T09:30:00.000Z',
    '2026-08-09T04:30:00-05:00',
    '2026-08-09 18:30:00',
    '2026-08-09 18:30:00 KST',
    '2026.08.09 18:30',
    '2026년 8월 9일 오후 6:30',
    '20260809183000',
  ])('reads %s', (text) => expect(readFeedDate(text)).toEqual(new Date('2026-08-09T09:30:00Z')));

  it('takes dc:date where pubDate is missing or unreadable', () => {
    const more = '<dc:date>2026-09-11 16:01:49</dc:date>';
    for (const date of [undefined, 'soon'])
      expect(read({ date, more }).publishedAt).toEqual(new Date('2026-09-11T07:01:49Z'));
  });

  it.each([undefined, '2031-01-01', '2026-02-30', '2026-08-09 31:00', 'Thu, 01 Jan 1970 09:00:00 +0900'])(
    'dates an item of %s when it was first seen',
    (date) => expect(read({ date }).publishedAt).toEqual(NOW),
  );
});

describe('text', () => {
  it.each([
    ['<b>강남</b> 집값&nbsp;&quot;들썩&quot;', '강남 집값 "들썩"'],
    ['&amp;quot;전세&amp;quot; &lt;b&gt;품귀&lt;/b&gt;&amp;hellip;', '"전세" 품귀…'],
    ['<단독> <GTX 시대> 집값, R&D 단지 3 < 4', '<단독> <GTX 시대> 집값, R&D 단지 3 < 4'],
    ['집값<script>alert(1)</script><br>상승<img src=x alt="사진">\0', '집값 상승'],
  ])('reads the title %s', (title, plain) => expect(read({ title }).title).toBe(plain));

  it('keeps a short summary and never the article', () => {
    const more =
      '<content:encoded xmlns:content="http://purl.org/rss/1.0/modules/content/">본문</content:encoded>';
    expect(read({ more }).summary).toBeNull();
    expect(read({ summary: '<iframe src="https://news.example"></iframe>' }).summary).toBeNull();
    expect(read({ summary: `<p>${'가'.repeat(5000)}</p>` }).summary).toHaveLength(200);
    expect(read({ summary: '🏠'.repeat(500) }).summary.isWellFormed()).toBe(true);
  });

  it.each([
    ['가온경제 | 뉴스 | 부동산', 'https://gaon.example/1', '가온경제'],
    ['라온일보 : 경제', 'https://raon.example/1', '라온일보'],
    ['부동산 - 마루신문', 'https://maru.example/1', '마루신문'],
    ['보도자료', 'https://www.molit.go.kr/1', '국토교통부'],
    ['', 'https://www.nuri.example/1', 'nuri.example'],
  ])('names the outlet of "%s"', (channel, link, source) =>
    expect(read({ link }, channel).source).toBe(source),
  );
});

describe('links', () => {
  it.each(['javascript:alert(1)', 'data:text/html,x', 'ftp://news.example/1', 'none'])('rejects %s', (link) =>
    expect(() => read({ link })).toThrow('no http or https link'),
  );

  it('knows an article through tracking, scheme and order, and tells articles apart', () => {
    const keyOf = (link) => read({ link }).linkKey;
    const key = keyOf('https://www.news.example/view?id=1&sec=2');
    expect(keyOf('http://m.news.example/view/?sec=2&amp;utm_source=rss&id=1&fbclid=x&ref=y#top')).toBe(key);
    expect(keyOf('https://www.news.example/view?id=2&sec=2')).not.toBe(key);
    expect(keyOf('https://news.example/#/1')).not.toBe(keyOf('https://news.example/#/2'));
  });

  it('drops campaign parameters and leaves the rest as written', () =>
    expect(read({ link: 'https://news.example/?k=%C1%FD&utm_medium=x&copy=1' }).url).toBe(
      'https://news.example/?k=%C1%FD&copy=1',
    ));
});

it('reads Atom', () => {
  const atom = `<feed xmlns="http://www.w3.org/2005/Atom"><title>누리통신</title><link href="https://nuri.example/"/>
    <entry><title type="html">&lt;b&gt;전세&lt;/b&gt; 품귀</title><link rel="edit" href="/edit"/><link href="/a/1"/>
    <updated>2026-10-02T00:00:00Z</updated><published>2026-10-01T09:00:00+09:00</published>
    <summary>요약</summary><content>본문</content></entry></feed>`;
  expect(firstOf(atom)).toMatchObject({
    title: '전세 품귀',
    url: 'https://nuri.example/a/1',
    source: '누리통신',
    summary: '요약',
    publishedAt: new Date('2026-10-01T00:00:00Z'),
  });
});

it('names the cause when it refuses a document', () => {
  expect(() => readFeedItems('<html><body>점검 중</body></html>')).toThrow('not an RSS or Atom feed');
  expect(() => readFeedItems(rss('가', [{ title: '집값' }]).slice(0, -40))).toThrow('cut off');
  expect(() => readFeedItems(rss('가', Array(10_001).fill({ title: '집값' })))).toThrow('than 10000 items');
  expect(() => readFeedItems(`<rss><channel>${'<a>'.repeat(50_000)}</channel></rss>`)).toThrow(Refusal);
});

it('reads or refuses any damaged feed, and never crashes', () => {
  const whole = rss('가온경제', [{ title: '집값 <b>상승</b>', date: NOW, summary: '요약' }]);
  const place = fc.nat(whole.length);
  fc.assert(
    fc.property(place, fc.nat(20), fc.string({ unit: 'binary-ascii' }), (at, cut, noise) => {
      try {
        const items = readFeedItems(whole.slice(0, at) + noise + whole.slice(at + cut));
        return items.every((item) => !JSON.stringify(toArticle(item, NOW)).includes('\\u0000'));
      } catch (error) {
        return error instanceof Refusal;
      }
    }),
    { seed: 5, numRuns: 1000 },
  );
});
