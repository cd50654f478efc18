import type { NewsTopic } from '@apt/contract/api/news';
import { index, integer, pgSequence, pgTable, smallint, text } from 'drizzle-orm/pg-core';
import { instant } from './columns';

export const newsRevisions = pgSequence('news_revisions');

export const newsArticles = pgTable(
  'news_articles',
  {
    /** Its first revision. */
    id: integer().primaryKey(),
    /** Rises with every write, so that a process reads only what has changed since it last looked. */
    revision: integer().notNull(),
    /** The id of the story's first article. */
    storyId: integer().notNull(),
    linkKey: text().notNull().unique('news_articles_link_key_unique'),
    guidKey: text(),
    url: text().notNull(),
    title: text().notNull(),
    summary: text(),
    source: text().notNull(),
    publishedAt: instant().notNull(),
    topics: text().array().$type<NewsTopic[]>().notNull(),
    regionCodes: text().array().notNull(),
    propertyIds: integer().array().notNull(),
    weight: smallint().notNull(),
  },
  (table) => [index().on(table.revision), index().on(table.guidKey), index().on(table.publishedAt)],
);
