import { refusedFile } from '../refusal';
import { readFeedDate } from './feedDates';
import { guidKeyOf, linkKeyOf, readLink, siteOf } from './links';

/** An item of a feed, as plain text. */
export interface FeedItem {
  title: string;
  summary: string;
  /** The title of the feed in which it first appeared. */
  channel: string;
  link?: string;
  /** What a relative link starts from. */
  site?: string;
  guid?: string;
  /** Every date that it states, the most telling first. */
  dates: string[];
}

export interface Article {
  linkKey: string;
  guidKey: string | null;
  url: string;
  title: string;
  summary: string | null;
  source: string;
  publishedAt: Date;
}

const LENGTHS = { title: 300, summary: 200, source: 60 };
const SECTION_NAME = /^(보도자료|뉴스|전체 ?기사|최신 ?기사|부동산|경제|rss|news)?$/i;
const OUTLET_OF_SITE = new Map([['molit.go.kr', '국토교통부']]);

function shorten(text: string, length: number): string {
  // Cutting inside a surrogate pair would leave text that PostgreSQL refuses.
  return text.length <= length ? text : `${text.slice(0, length - 1).replace(/\p{Cs}$/u, '')}…`;
}

/** `한국경제 | 뉴스 | 경제` is 한국경제. A feed named only after its section goes by its site. */
function outletOf(channel: string, link: URL): string {
  const named = channel.split(/ ?(?:\||::) ?| [-:>–] /).find((part) => !SECTION_NAME.test(part));
  return named ?? OUTLET_OF_SITE.get(siteOf(link)) ?? siteOf(link);
}

export function toArticle(item: FeedItem, now: Date): Article {
  if (!item.title) throw refusedFile('The item has no title');
  const link = readLink(item.link ?? '', item.site);
  if (!link) throw refusedFile('The item has no http or https link');
  const stated = item.dates.map(readFeedDate).find((date) => date !== null);
  return {
    linkKey: linkKeyOf(link),
    guidKey: item.guid && stated ? guidKeyOf(link, item.guid, stated) : null,
    url: link.href,
    title: shorten(item.title, LENGTHS.title),
    summary: item.summary && item.summary !== item.title ? shorten(item.summary, LENGTHS.summary) : null,
    source: shorten(outletOf(item.channel, link), LENGTHS.source),
    // A future date would pin the article to the top of the list.
    publishedAt: stated && stated < now ? stated : now,
  };
}
