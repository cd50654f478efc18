import { z } from 'zod';
import { endpoint } from '../endpoint';
import { idParams, isoMonth, queryInteger, recordId, regionCode, typedText } from '../fields';
import { offsetPaging, pageLimit, pageOf } from '../paging';

export const NEWS_TOPICS = [
  'prices',
  'rent',
  'policy',
  'loans',
  'lottery',
  'redevelopment',
  'auctions',
  'transport',
] as const;
const newsTopic = z.enum(NEWS_TOPICS);
export type NewsTopic = z.infer<typeof newsTopic>;

export const MIN_NEWS_SEARCH_LENGTH = 2;

const newsArticle = z.object({
  id: z.string(),
  title: z.string(),
  source: z.string(),
  publishedAt: z.iso.datetime(),
  url: z.string(),
});
export type NewsArticle = z.infer<typeof newsArticle>;

/** Apartment sale prices over the year to `month`, the latest that is fully reported. */
const placeTrend = z.object({
  month: isoMonth,
  /** For each of 13 months, the change since the first. Null in a month with no data. */
  changePcts: z.array(z.number().nullable()),
});
export type PlaceTrend = z.infer<typeof placeTrend>;

const newsPlace = z.object({
  code: z.string(),
  name: z.string(),
  nameEn: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  trend: placeTrend.nullable(),
});
export type NewsPlace = z.infer<typeof newsPlace>;

/** One event, told by the first of its articles that matches the request. */
const newsStory = newsArticle.extend({
  summary: z.string().nullable(),
  topics: z.array(newsTopic),
  places: z.array(newsPlace),
  properties: z.array(z.object({ id: z.string(), name: z.string() })),
  /** The same event in other outlets. */
  others: z.array(newsArticle),
});
export type NewsStory = z.infer<typeof newsStory>;

const commaSeparated = <Item extends z.ZodType<unknown, string>>(item: Item) =>
  z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(item).max(100));

const newsFilter = z.object({
  topic: newsTopic.optional(),
  source: typedText(100).optional(),
  /** Every word must be in the title, summary or source. */
  q: typedText(100).min(MIN_NEWS_SEARCH_LENGTH).optional(),
  /** A story about any of these regions, or about any of these properties, matches. */
  regionCode: commaSeparated(regionCode).optional(),
  propertyId: commaSeparated(recordId).optional(),
});
export type NewsFilterInput = z.input<typeof newsFilter>;
export type NewsFilter = z.output<typeof newsFilter>;

const newsCursor = z
  .string()
  .regex(/^\d{1,15}_\d{1,10}$/, 'must be the nextCursor of an earlier page')
  .transform((text) => {
    const [time = 0, id = 0] = text.split('_').map(Number);
    return { time, id };
  });

const newsPage = pageOf(newsStory).extend({
  /** The weightiest recent stories. They keep their place in `items` too. */
  top: z.array(newsStory),
  /** Send it as `after` to get only the stories that have arrived since this answer. */
  latestId: z.string(),
  /** The time of the newest article, whatever the filter. */
  newestAt: z.iso.datetime().nullable(),
  /** False when the server polls no feed. */
  polled: z.boolean(),
});
export type NewsPage = z.infer<typeof newsPage>;

export const listNews = endpoint({
  method: 'get',
  path: '/news',
  summary: 'Stories, newest first. The cursor neither repeats nor skips while articles arrive',
  access: 'public',
  query: newsFilter.extend({
    top: queryInteger.max(10).default(0),
    after: recordId.default(0),
    limit: pageLimit,
    cursor: newsCursor.optional(),
  }),
  response: newsPage,
});

export const listRelatedNews = endpoint({
  method: 'get',
  path: '/news/related',
  summary: 'Stories that bear on a property or a region, ranked by nearness and age',
  access: 'public',
  query: z.object({ propertyId: recordId.optional(), regionCode: regionCode.optional(), ...offsetPaging }),
  response: pageOf(newsStory).extend({ regionCode: z.string() }),
});

const newsMark = newsArticle.extend({ date: z.string(), topic: z.enum(['policy', 'loans']) });
export type NewsMark = z.infer<typeof newsMark>;

export const listNewsMarks = endpoint({
  method: 'get',
  path: '/news/marks',
  summary: 'The main policy or rate decision of each month, oldest first, to mark on charts',
  access: 'public',
  query: z.object({ from: isoMonth.optional(), to: isoMonth.optional(), ...offsetPaging }),
  response: pageOf(newsMark),
});

export const listNewsSources = endpoint({
  method: 'get',
  path: '/news/sources',
  summary: 'Outlets, by their number of articles',
  access: 'public',
  query: z.object(offsetPaging),
  response: pageOf(z.object({ name: z.string(), articles: z.number().int() })),
});

export const getDemoArticle = endpoint({
  method: 'get',
  path: '/news/:id/demo-page',
  summary: 'The page that an invented article opens. Only the demo has it',
  access: 'public',
  params: idParams,
  produces: 'text/html',
});
