import { koreanDate } from '@apt/contract/dates';
import { Semaphore } from 'async-mutex';
import type { Change } from '../../../domain/changes';
import type { PropertyMerge } from '../../../domain/complexes/propertyIds';
import type { CoverageGap } from '../../../domain/deals/coverage';
import type { Correction } from '../../../domain/deals/deal';
import type { RegionDirectory } from '../../../domain/regions/directory';
import type { Db } from '../../../infrastructure/database/database';
import { inBatches } from '../../../repository/bulk';
import { hasCorrections, saveCorrection } from '../../../repository/deals/corrections';
import { readCoverageGaps } from '../../../repository/deals/coverage';
import { dealRows, type DealEdit } from '../../../repository/deals/dealVersions';
import { Draft } from '../../../repository/deals/draft';
import { deleteProperties, saveProperties, type StoredProperty } from '../../../repository/deals/properties';
import { openRevision, publishRevision } from '../../../repository/deals/revisions';
import type { NewDeal } from '../../capability';
import { loadRegionDirectory } from '../../regions/regionDirectory';
import type { Services } from '../../services';
import { ChangeLog } from './changeLog';
import { applyCoverage, type CoverageUpdate } from './coverageUpdate';

const DEALS_PER_BATCH = 500;

/** Books in hand at once, so that the database writes one while the next is matched. */
const BOOKS_AT_ONCE = { server: 4, embedded: 2 };

/** One change to properties, deals and coverage: written unseen in short steps, then published in a small one. */
export class Revision {
  readonly counts = { added: 0, updated: 0, withdrawn: 0 };
  readonly changes = new ChangeLog();
  readonly savedProperties: StoredProperty[] = [];
  readonly removedProperties: number[] = [];
  readonly merges: PropertyMerge[] = [];
  readonly coverage: CoverageUpdate[] = [];
  readonly corrections: Correction[] = [];
  readonly newDeals: NewDeal[] = [];
  readonly today: string;
  readonly draft: Draft;

  private constructor(
    readonly services: Services,
    readonly number: number,
    private nextDealId: number,
    readonly directory: RegionDirectory,
    readonly gaps: CoverageGap[],
    readonly hasCorrections: boolean,
  ) {
    this.today = koreanDate(services.now());
    this.draft = new Draft(services, number);
  }

  /** Call it under the import lock. */
  static async open(services: Services, directory?: RegionDirectory): Promise<Revision> {
    const { db } = services;
    const { draft, nextDealId } = await openRevision(db);
    directory ??= await loadRegionDirectory(services);
    return new Revision(
      services,
      draft,
      nextDealId,
      directory,
      await readCoverageGaps(db),
      await hasCorrections(db),
    );
  }

  takeDealId(): number {
    return this.nextDealId++;
  }

  /** After a failure it waits for the books in hand, so that none writes once the draft is discarded. */
  async forEachBook<Item>(books: Item[], revise: (book: Item) => Promise<void>): Promise<void> {
    const turns = new Semaphore(BOOKS_AT_ONCE[this.services.embedded ? 'embedded' : 'server']);
    const failures: unknown[] = [];
    const attempt = async (book: Item) =>
      failures.length > 0 || revise(book).catch((error) => failures.push(error));
    await Promise.all(books.map((book) => turns.runExclusive(() => attempt(book))));
    if (failures.length > 0) throw failures[0];
  }

  async writeDeals(edits: DealEdit[]): Promise<void> {
    // Side by side on disk, a property's deals are read from few pages.
    edits.sort((a, b) => a.deal.propertyId - b.deal.propertyId);
    for (const batch of inBatches(edits, DEALS_PER_BATCH)) await this.draft.add(dealRows(this.number, batch));
  }

  readonly publish = async (tx: Db): Promise<Change[]> => {
    const { capabilities } = this.services;
    await publishRevision(tx, this.number, this.nextDealId);
    await this.draft.takeStep()(tx);
    await saveProperties(tx, this.savedProperties);
    for (const merge of this.merges) {
      for (const capability of capabilities) await capability.onPropertiesMerged?.(tx, merge);
    }
    await deleteProperties(tx, this.removedProperties);
    for (const correction of this.corrections) await saveCorrection(tx, correction);
    await applyCoverage(tx, this.coverage, this.changes);
    if (this.newDeals.length > 0) {
      for (const capability of capabilities) await capability.onNewDeals?.(tx, this.newDeals);
    }
    return this.changes.list();
  };
}
