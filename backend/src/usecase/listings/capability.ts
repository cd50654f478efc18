import { demoListings } from '../../domain/listings/demo';
import { moveSpans } from '../../repository/listings/spans';
import { noteChanges } from '../../repository/system';
import type { Capability } from '../capability';
import { feedImporter } from './feedImporter';
import { expireListings, refreshListings } from './listingFigures';
import { pollPartners } from './partnerFeeds';

export const listingsCapability: Capability = {
  importers: [feedImporter],
  demoFiles: demoListings,
  refresh: refreshListings,
  jobs: [
    { name: 'poll-listings', schedule: '23 * * * *', atStart: true, run: pollPartners },
    { name: 'expire-listings', schedule: '1 0 * * *', atStart: true, run: expireListings },
  ],
  async onPropertiesMerged(tx, merge) {
    if (await moveSpans(tx, merge)) await noteChanges(tx, [{ topic: 'listings' }]);
  },
};
