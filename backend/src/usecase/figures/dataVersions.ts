import type { DataTopic } from '@apt/contract/vocabulary';
import type { Db } from '../../infrastructure/database/database';
import { readDataVersions } from '../../repository/system';

const RECHECK_MS = 250;

/** A process sees its own changes at once, and those of others within a quarter of a second. */
export class DataVersions {
  private latest?: Promise<Map<DataTopic, number>>;
  private checkedAt = 0;

  constructor(private readonly db: Db) {}

  async of(topics: readonly DataTopic[]): Promise<string> {
    if (!this.latest || performance.now() - this.checkedAt > RECHECK_MS) {
      this.checkedAt = performance.now();
      this.latest = readDataVersions(this.db);
    }
    const versions = await this.latest;
    return topics.map((topic) => versions.get(topic)).join();
  }

  recheck(): void {
    this.latest = undefined;
  }
}
