import { demoNewsFiles } from '../../domain/news/demoNews';
import { moveArticleTags } from '../../repository/news/articleWrites';
import type { Capability } from '../capability';
import { feedImporter } from './feedImporter';
import { retagPlaces } from './gazetteer';
import { pollNews } from './pollNews';
import { loadStoryIndex } from './storyIndex';

export const newsCapability: Capability = {
  importers: [feedImporter],
  jobs: [
    {
      name: 'poll-news',
      schedule: '*/10 * * * *',
      atStart: true,
      // The index is loaded here too, so that the first reader does not wait for it.
      run: async (services, stopping) =>
        void (await Promise.all([pollNews(services, stopping), loadStoryIndex(services)])),
    },
  ],
  demoFiles: demoNewsFiles,
  refresh: retagPlaces,
  onPropertiesMerged: moveArticleTags,
};
