import type { DataTopic } from '@apt/contract/vocabulary';
import type { Change } from '../../domain/changes';
import type { Db } from '../../infrastructure/database/database';
import type { Source } from '../../infrastructure/files/source';
import type { Services } from '../services';
import type { ImportRun } from './importRun';

/** The one transaction in which a file appears. It answers with what it changed. */
export type Publish = (tx: Db) => Promise<Change[]>;

export interface Importer {
  /** Stored with each import, and shown in its summary. */
  kind: string;
  topic: DataTopic;
  /** How well the file fits: the number of columns or marks recognised, or 0. The best fit loads it. */
  fit(source: Source): number;
  /** Reads and checks the file. Nothing that it writes is visible before the step that it returns. */
  load(source: Source, run: ImportRun): Promise<Publish>;
  /** Takes back whatever was not written with `run.save`. */
  undo?(services: Services, importId: number): Promise<Publish>;
  /** Removes what `load` had written outside the ledger when it failed or was killed. */
  discard?(services: Services, importId: number): Promise<void>;
}

export const importersOf = ({ capabilities }: Services): Importer[] =>
  capabilities.flatMap(({ importers = [] }) => importers);
