import type { DataTopic } from '@apt/contract/vocabulary';
import type { Db } from '../../infrastructure/database/database';
import { readDataVersions } from '../../repository/system';

export const RECHECK_MS = 250;

export interface DataVersions {
  /** Changes whenever data of these topics does. */
  of(topics: readonly DataTopic[]): Promise<string>;
  recheck(): void;
}

export const fixedVersions = (versions: Map<DataTopic, number>): DataVersions => ({
  of: async (topics) => topics.map((topic) => versions.get(topic)).join(),
  recheck() {},
});

/** A process sees its own changes at once, and those of others within a quarter of a second. */
export function liveVersions(db: Db): DataVersions {
  let latest: Promise<DataVersions> | undefined;
  let checkedAt = 0;
  return {
    async of(topics) {
      if (!latest || performance.now() - checkedAt > RECHECK_MS) {
        checkedAt = performance.now();
        latest = readDataVersions(db).then(fixedVersions);
        latest.catch(() => (latest = undefined));
      }
      return (await latest).of(topics);
    },
    recheck: () => void (latest = undefined),
  };
}
