import { demoAnnouncedPrices } from '../../domain/announced/demo';
import { copyAnnouncedPrices } from '../../repository/announced/announcedPrices';
import type { Capability } from '../capability';
import { announcedImporter } from './importer';

export const announcedCapability: Capability = {
  importers: [announcedImporter],
  demoFiles: demoAnnouncedPrices,
  onPropertiesMerged: copyAnnouncedPrices,
};
