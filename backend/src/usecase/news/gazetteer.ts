import { touches, type Change } from '../../domain/changes';
import { Gazetteer } from '../../domain/news/gazetteer';
import { readLatestArticles } from '../../repository/news/articleReads';
import { lockArticles, replaceArticles, takeRevisions } from '../../repository/news/articleWrites';
import { readNamedComplexes } from '../../repository/news/subjects';
import { cachedUntilChanged } from '../figures/cached';
import { loadRegionDirectory } from '../regions/regionDirectory';
import type { Services } from '../services';

export const NAMING_TOPICS = ['regions', 'complexes'] as const;
const ARTICLES_RETAGGED = 3000;

export const loadGazetteer = cachedUntilChanged(
  NAMING_TOPICS,
  async (services) =>
    new Gazetteer((await loadRegionDirectory(services)).all, await readNamedComplexes(services.db)),
);

/** Recent articles learn of regions and complexes that were imported after them. */
export async function retagPlaces(services: Services, changes: Change[]): Promise<void> {
  if (!touches(changes, ...NAMING_TOPICS) || (await readLatestArticles(services.db, 1)).length === 0) return;
  const gazetteer = await loadGazetteer(services);
  await services.db.transaction(async (tx) => {
    await lockArticles(tx);
    const changed = (await readLatestArticles(tx, ARTICLES_RETAGGED)).flatMap((article) => {
      const { regionCodes, propertyIds } = gazetteer.locate(article.title);
      const isSame = `${regionCodes} ${propertyIds}` === `${article.regionCodes} ${article.propertyIds}`;
      return isSame ? [] : [{ ...article, regionCodes, propertyIds }];
    });
    const revisions = await takeRevisions(tx, changed.length);
    await replaceArticles(
      tx,
      changed.map((article, at) => ({ ...article, revision: revisions[at]! })),
    );
  });
}
