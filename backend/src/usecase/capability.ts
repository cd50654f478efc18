import type { Change } from '../domain/changes';
import type { DealTerms } from '../domain/deals/deal';
import type { DemoFile, DemoWorld } from '../domain/demo/world';
import type { Db } from '../infrastructure/database/database';
import type { Importer } from './imports/importer';
import type { Services } from './services';

export interface Job {
  name: string;
  /** A cron pattern, in Korean time. Each run falls to one server. */
  schedule: string;
  atStart?: boolean;
  run(services: Services, stopping: AbortSignal): Promise<void>;
}

/** A deal that raised the live count of its group, so neither a re-sent nor a refiled one. */
export interface NewDeal extends DealTerms {
  id: number;
  propertyId: number;
}

/** A change in the number of homes that are listed now. */
export interface ListingCountChange {
  propertyId: number;
  before: number;
  after: number;
}

/** How a part of the product joins the shared paths. The `on…` hooks run inside the writer's transaction. */
export interface Capability {
  importers?: Importer[];
  jobs?: Job[];
  /** Its part of the demo, as files for its own importers. */
  demoFiles?(world: DemoWorld): Iterable<DemoFile>;
  /** Brings stored figures up to date. After a crash it runs again with the same changes. */
  refresh?(services: Services, changes: Change[]): Promise<void>;
  /** Recent deals that arrived by file or sync, and any entered by the data team. */
  onNewDeals?(tx: Db, deals: NewDeal[]): Promise<void>;
  onListingCountsChanged?(tx: Db, changes: ListingCountChange[]): Promise<void>;
  /** Moves this capability's rows to the kept property, before the other is deleted. */
  onPropertiesMerged?(tx: Db, merge: { keptId: number; removedId: number }): Promise<void>;
}
