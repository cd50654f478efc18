import { group } from 'd3-array';
import { decodeBuffer } from 'encoding-sniffer';
import { parseFeed, type AnyFeed } from 'feedsmith';
import type { FeedItem } from '../../domain/news/article';
import { Refusal, refusedFile } from '../../domain/refusal';
import { MB, tooLarge } from '../files/limits';
import type { Download } from '../http/download';
import { plainText } from './plainText';

export const NEWS_FEED_LIMITS = { maxBytes: 8 * MB, timeoutMs: 20_000, maxItems: 10_000 };

export const looksLikeFeed = (text: string): boolean => /<(rss|(\w+:)?feed|rdf:RDF)[\s>]/i.test(text);

/** The XML declaration outranks the header, which is often just the web server's default. */
export const decodeFeed = ({ body, contentType }: Download): string =>
  decodeBuffer(body, { defaultEncoding: /charset="?([\w-]+)/i.exec(contentType ?? '')?.[1] ?? 'utf-8' });

const stated = (...dates: (string | undefined)[]): string[] => dates.filter((date) => date !== undefined);

function itemsOf({ format, feed }: AnyFeed): FeedItem[] {
  if (format === 'json') return [];
  if (format === 'atom') {
    const pageOf = (links: typeof feed.links) =>
      links?.find(({ rel = 'alternate' }) => rel === 'alternate')?.href;
    return (feed.entries ?? []).map((entry) => ({
      title: plainText(entry.title?.value),
      summary: plainText(entry.summary?.value),
      channel: plainText((entry.source?.title ?? feed.title)?.value),
      link: pageOf(entry.links),
      site: pageOf(feed.links),
      guid: entry.id,
      dates: stated(entry.published, entry.dc?.dates?.[0], entry.updated),
    }));
  }
  // An RSS 1.0 item is an RSS 2.0 item with fewer fields.
  const items: Extract<AnyFeed, { format: 'rss' }>['feed']['items'] = feed.items;
  return (items ?? []).map((item) => ({
    title: plainText(item.title),
    summary: plainText(item.description),
    channel: plainText(item.source?.title ?? feed.title),
    link: (item.link ?? (item.guid?.isPermaLink === false ? undefined : item.guid?.value))?.replaceAll(
      '&amp;',
      '&',
    ),
    site: feed.link,
    guid: item.guid?.value,
    dates: stated(item.pubDate, item.dc?.dates?.[0], item.atom?.published, item.atom?.updated),
  }));
}

function parse(xml: string): AnyFeed {
  try {
    return parseFeed(xml, { maxItems: NEWS_FEED_LIMITS.maxItems + 1 });
  } catch (error) {
    throw refusedFile(`The feed cannot be read: ${(error as Error).message}`);
  }
}

export function readFeedItems(xml: string): FeedItem[] {
  const { maxBytes, maxItems } = NEWS_FEED_LIMITS;
  if (xml.length > maxBytes) throw tooLarge('The feed', maxBytes);
  if (!looksLikeFeed(xml)) throw refusedFile('This is not an RSS or Atom feed');
  // The parser forgives a missing end, and would give a last item with half a link.
  if (!/<\/(rss|(\w+:)?feed|rdf:RDF)\s*>/i.test(xml)) throw refusedFile('The feed is cut off before its end');
  const items = itemsOf(parse(xml));
  if (items.length > maxItems) throw new Refusal('too_large', `The feed has more than ${maxItems} items`);
  // An id that several items share identifies none of them.
  const byGuid = group(items, ({ guid }) => guid);
  return items.map((item) => (byGuid.get(item.guid)!.length > 1 ? { ...item, guid: undefined } : item));
}
