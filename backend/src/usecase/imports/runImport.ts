import type { ImportSummary } from '@apt/contract/api/imports';
import { greatest } from 'd3-array';
import type { DataTopic } from '@apt/contract/vocabulary';
import { refusedFile } from '../../domain/refusal';
import { openSource, type Source } from '../../infrastructure/files/source';
import { tidyLedger } from '../../repository/deals/revisions';
import {
  beginImport,
  deleteUnfinishedImport,
  listUnfinishedImports,
  updateImport,
} from '../../repository/imports/importLog';
import { noteChanges } from '../../repository/system';
import { analyzeGrownTables } from '../../repository/upkeep';
import type { Services } from '../services';
import { importersOf, type Importer, type Publish } from './importer';
import { ImportRun } from './importRun';

/** Held by whatever changes properties or deals, so that each writer sees the last one's work. */
export const IMPORT_LOCK = 'import';

export interface ImportRequest {
  name: string;
  asOf?: string;
}

export interface FileImportRequest extends ImportRequest {
  path: string;
  /** The sub-folder of a data folder in which the file lies. */
  topic?: DataTopic;
  onRead?(bytes: number): void;
}

/** Call it under the import lock, when any import that is still loading must be a dead one. */
export async function discardUnfinishedImports(services: Services): Promise<void> {
  for (const { id, kind } of await listUnfinishedImports(services.db)) {
    await importersOf(services)
      .find((importer) => importer.kind === kind)
      ?.discard?.(services, id);
    await tidyLedger(services.db);
    await deleteUnfinishedImport(services.db, id);
  }
}

/** The path of every import, from a file or not. Follow it with `refreshFigures`. */
export function runImport(
  services: Services,
  { kind, topic }: Pick<Importer, 'kind' | 'topic'>,
  { name, asOf }: ImportRequest,
  load: (run: ImportRun) => Promise<Publish>,
): Promise<ImportSummary> {
  return services.withLock(IMPORT_LOCK, async () => {
    await discardUnfinishedImports(services);
    services.versions.recheck();
    const run = new ImportRun(
      services,
      await beginImport(services.db, name, kind),
      name,
      topic,
      asOf ?? null,
    );
    try {
      const publish = await load(run);
      await services.db.transaction(async (tx) => {
        await noteChanges(tx, await publish(tx));
        await updateImport(tx, run.id, { status: 'published', asOf: run.asOf, tally: run.tally });
      });
    } catch (error) {
      await discardUnfinishedImports(services);
      throw error;
    }
    services.versions.recheck();
    await analyzeGrownTables(services.db);
    return { id: String(run.id), name, kind, ...run.tally };
  });
}

export function chooseImporter(services: Services, source: Source, topic?: DataTopic): Importer {
  const candidates = importersOf(services).filter((importer) => !topic || importer.topic === topic);
  const best = greatest(candidates, (importer) => importer.fit(source));
  if (best && best.fit(source) > 0) return best;
  throw refusedFile(
    `The file (of a workbook, its first sheet) has no header or root element of a known ${topic ?? 'data'} format. See docs/data.md for the formats.`,
  );
}

export async function importFile(services: Services, request: FileImportRequest): Promise<ImportSummary> {
  const source = await openSource(request.path, request.onRead);
  const importer = chooseImporter(services, source, request.topic);
  return runImport(services, importer, request, (run) => importer.load(source, run));
}
