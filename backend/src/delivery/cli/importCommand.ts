import { createReadStream } from 'node:fs';
import { runTraining } from '@apt/contract/api/forecast';
import { runRefresh, uploadImport, type ImportSummary } from '@apt/contract/api/imports';
import { isoDate } from '@apt/contract/fields';
import { groupDigits } from '@apt/contract/money';
import { Presets, SingleBar } from 'cli-progress';
import { sum } from 'd3-array';
import { Refusal } from '../../domain/refusal';
import { listDataFiles, type DataFile } from '../../infrastructure/files/dataFolder';
import { fromWorkingFolder, readSettings } from '../../infrastructure/settings';
import { refreshFigures } from '../../usecase/figures/refreshFigures';
import { trainForecasts } from '../../usecase/forecast/training';
import { importsInTurn } from '../../usecase/imports/importsInTurn';
import { onRealDatabase } from './runningServer';

type Load = () => Promise<ImportSummary>;

interface ImportTarget {
  loadsOf(files: (DataFile & { onRead(bytes: number): void })[]): AsyncIterable<Load> | Load[];
  refresh(): Promise<void>;
}

const COUNTS = ['added', 'updated', 'unchanged', 'withdrawn', 'rejected'] as const;
const REASONS_SHOWN = 20;

export const describeCounts = (summaries: ImportSummary[]): string =>
  COUNTS.map((count) => `${groupDigits(sum(summaries, (summary) => summary[count]))} ${count}`).join(', ');

function printSummary(position: string, summary: ImportSummary): void {
  console.log(`${position} ${summary.name} (${summary.kind}): ${describeCounts([summary])}`);
  for (const note of summary.notes) console.log(`  ${note}`);
  for (const { line, message } of summary.reasons.slice(0, REASONS_SHOWN))
    console.log(`  line ${line}: ${message}`);
  if (summary.rejected > REASONS_SHOWN)
    console.log(`  and ${groupDigits(summary.rejected - REASONS_SHOWN)} more`);
}

async function importAll(files: DataFile[], target: ImportTarget): Promise<void> {
  const bar = new SingleBar(
    { format: '{bar} {percentage}% {name}', clearOnComplete: true },
    Presets.shades_classic,
  );
  const totalBytes = sum(files, ({ bytes }) => bytes);
  const summaries: ImportSummary[] = [];
  let doneBytes = 0;
  let count = 0;
  const onRead = (bytes: number) => bar.update(doneBytes + bytes);
  for await (const load of target.loadsOf(files.map((file) => ({ ...file, onRead })))) {
    const file = files[count++]!;
    const position = `[${count}/${files.length}]`;
    bar.start(totalBytes, doneBytes, { name: file.name });
    try {
      const summary = await load().finally(() => bar.stop());
      summaries.push(summary);
      printSummary(position, summary);
    } catch (error) {
      if (!(error instanceof Refusal) || error.kind === 'unavailable') throw error;
      console.error(`${position} ${file.name} was refused: ${error.message}`);
      process.exitCode = 1;
    }
    doneBytes += file.bytes;
  }
  console.log('Updating figures…');
  await target.refresh();
  console.log(`Loaded ${summaries.length} of ${files.length} files: ${describeCounts(summaries)}`);
}

export async function importCommand(paths: string[], { asOf }: { asOf?: string }): Promise<void> {
  if (!isoDate.optional().safeParse(asOf).success)
    throw new Refusal('invalid', '--as-of must be a date as YYYY-MM-DD');
  const files = await listDataFiles(paths.map(fromWorkingFolder));
  await onRealDatabase(readSettings(), {
    directly: (services) =>
      importAll(files, {
        loadsOf: (all) =>
          importsInTurn(
            services,
            all.map((file) => ({ ...file, asOf })),
          ),
        refresh: () => refreshFigures(services).then(() => trainForecasts(services)),
      }),
    throughServer: (call) =>
      importAll(files, {
        loadsOf: (all) =>
          all.map(
            ({ path, name, topic }) =>
              () =>
                call(uploadImport, { query: { name, topic, asOf, refresh: false } }, createReadStream(path)),
          ),
        refresh: () => call(runRefresh, {}).then(() => call(runTraining, {})),
      }),
  });
}
