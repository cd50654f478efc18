import { demoNewsFiles } from '../../domain/news/demoNews';
import { moveArticleTags } from '../../repository/news/articleWrites';
import type { Capability } from '../capability';
import { feedImporter } from './feedImporter';
import { retagPlaces } from './gazetteer';
import { pollNews } from './pollNews';

export const newsCapability: Capability = {
  importers: [feedImporter],
  jobs: [{ name: 'poll-news', schedule: '*/10 * * * *', atStart: true, run: pollNews }],
  demoFiles: demoNewsFiles,
  refresh: retagPlaces,
  onPropertiesMerged: moveArticleTags,
};
