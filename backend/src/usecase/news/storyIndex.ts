import { StoryIndex } from '../../domain/news/storyIndex';
import { countUndoneImports, readRevisedSince } from '../../repository/news/articleReads';
import { cachedUntilChanged } from '../figures/cached';
import { feedImporter } from './feedImporter';
import { NAMING_TOPICS } from './gazetteer';

const ARTICLES_PER_READ = 2000;

const indexes = new WeakMap<object, { index: StoryIndex; undoneImports: number }>();

/** Reads only what has changed. An undone import alone removes articles, so only that starts it afresh. */
export const loadStoryIndex = cachedUntilChanged(['news', ...NAMING_TOPICS], async ({ db }) => {
  const undoneImports = await countUndoneImports(db, feedImporter.kind);
  if (indexes.get(db)?.undoneImports !== undoneImports)
    indexes.set(db, { index: new StoryIndex(), undoneImports });
  const { index } = indexes.get(db)!;

  for (;;) {
    const articles = await readRevisedSince(db, index.revision, ARTICLES_PER_READ);
    index.absorb(articles);
    if (articles.length < ARTICLES_PER_READ) return index;
  }
});
