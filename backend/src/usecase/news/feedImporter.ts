import { toArticle } from '../../domain/news/article';
import { looksLikeFeed, readFeedItems } from '../../infrastructure/feeds/newsFeed';
import { newsArticles } from '../../repository/schema/news';
import type { Importer } from '../imports/importer';
import { loadGazetteer } from './gazetteer';
import { prepareIntake } from './intake';

const ROOT_ELEMENT_FIT = 10;

export const feedImporter: Importer = {
  kind: 'news-feed',
  topic: 'news',
  fit: ({ head }) => (/^\s*</.test(head) && looksLikeFeed(head) ? ROOT_ELEMENT_FIT : 0),

  async load(source, run) {
    const now = run.services.now();
    const items = readFeedItems(await source.text());
    const articles = items.flatMap((item, at) => run.attempt(at + 1, () => toArticle(item, now)));
    run.refuseIfNoneOf(articles.length);
    const gazetteer = await loadGazetteer(run.services);

    return async (tx) => {
      const { rows, leftOut } = await prepareIntake(tx, articles, gazetteer);
      run.tally.unchanged += articles.length - rows.length - leftOut;
      if (leftOut > 0) run.tally.notes.push(`Left out as not about property: ${leftOut}`);
      return run.save(tx, { table: newsArticles, key: ['id'], rows });
    };
  },
};
