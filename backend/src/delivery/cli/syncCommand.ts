import { runTraining } from '@apt/contract/api/forecast';
import { runSync, syncRequest, type SourceReport, type SyncReport } from '@apt/contract/api/sync';
import { groupDigits } from '@apt/contract/money';
import { groups, sum } from 'd3-array';
import { parseOrRefuse } from '../../domain/refusal';
import { portalOf } from '../../infrastructure/portal/portalSettings';
import { readSettings } from '../../infrastructure/settings';
import { trainForecasts } from '../../usecase/forecast/training';
import { syncNow } from '../../usecase/sync/sync';
import { describeCounts } from './importCommand';
import { onRealDatabase } from './runningServer';

const REASONS_SHOWN = 5;

function printReport({ notes, sources }: SyncReport): void {
  for (const note of notes) console.log(note);
  for (const { title, imports } of sources.filter((source) => source.imports.length > 0)) {
    console.log(`${title}: ${describeCounts(imports)}`);
    const reasons = new Set(imports.flatMap((one) => one.reasons.map(({ message }) => message)));
    for (const reason of [...reasons].slice(0, REASONS_SHOWN)) console.log(`  rejected: ${reason}`);
  }
  for (const [problem, alike] of groups(sources, (source) => source.problem))
    if (problem) console.error(`${problem}. Affects ${alike.map(({ title }) => title).join(', ')}.`);

  const left = sum(sources, ({ status, waiting }) => (status === 'denied' ? 0 : waiting));
  if (left > 0)
    console.error(`District-months left to read: ${groupDigits(left)}. The next sync goes on with them.`);
}

/** An operator need not apply for every data set, so one that is denied fails only a run that read nothing else. */
const hasFailed = (sources: SourceReport[]): boolean =>
  sources.some(({ status }) => status === 'failing' || status === 'paused') ||
  (sources.length > 0 && sources.every(({ status }) => status === 'denied'));

export async function syncCommand(options: object): Promise<void> {
  const settings = readSettings();
  // A running server may have been started without this command's settings.
  const request = parseOrRefuse(syncRequest, {
    ...(settings.SYNC_REGIONS.length > 0 && { regions: settings.SYNC_REGIONS }),
    ...options,
    credentials: portalOf(settings),
  });
  const report = await onRealDatabase(settings, {
    async directly(services) {
      const synced = await syncNow(services, request, new AbortController().signal, ({ name }) =>
        console.log(`${name}…`),
      );
      await trainForecasts(services);
      return synced;
    },
    async throughServer(call) {
      console.log("Syncing through the running server. The console's Health page shows what is left.");
      const synced = await call(runSync, { body: request });
      await call(runTraining, {});
      return synced;
    },
  });
  printReport(report);
  if (hasFailed(report.sources)) process.exitCode = 1;
}
