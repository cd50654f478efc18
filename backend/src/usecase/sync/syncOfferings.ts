import { koreanDate } from '@apt/contract/dates';
import { Refusal } from '../../domain/refusal';
import { LOTTERY_DATA_SET } from '../../domain/sync/dataSets';
import { SyncFault } from '../../domain/sync/faults';
import { readNotice, readUnitType } from '../../domain/sync/offeringRecords';
import { fetchRecords } from '../../infrastructure/portal/applyHome';
import type { PortalClient } from '../../infrastructure/portal/portalClient';
import { refreshFigures } from '../figures/refreshFigures';
import type { ImportRun } from '../imports/importRun';
import { runImport } from '../imports/runImport';
import { saveOfferings } from '../lottery/saveOfferings';
import type { Services } from '../services';
import { recordOutcome, type SourceOutcome } from './sourceOutcome';

/** Officetels are left out, since an offering's market estimate comes from apartments. */
const SUPPLIES = { APT: 'new apartments', Remndr: 'leftover units' };

function readEach<Row>(run: ImportRun, records: unknown[], read: (record: unknown) => Row): Row[] {
  const rows = records.flatMap((record, at) => run.attempt(at + 1, () => read(record)));
  if (records.length > 0) run.refuseIfNoneOf(rows.length);
  return rows;
}

export async function syncOfferings(
  services: Services,
  client: PortalClient,
  baseUrl: string,
): Promise<SourceOutcome> {
  const outcome: SourceOutcome = { dataSet: LOTTERY_DATA_SET, imports: [] };
  try {
    for (const [supply, title] of Object.entries(SUPPLIES)) {
      const notices = await fetchRecords(client, baseUrl, `get${supply}LttotPblancDetail`);
      const unitTypes = await fetchRecords(client, baseUrl, `get${supply}LttotPblancMdl`);
      const summary = await runImport(
        services,
        { kind: 'lottery-notices', topic: 'lottery' },
        { name: `Sync of 청약홈, ${title}`, asOf: koreanDate(services.now()) },
        async (run) =>
          saveOfferings(run, {
            notices: readEach(run, notices, readNotice),
            unitTypes: readEach(run, unitTypes, readUnitType),
          }),
      );
      outcome.imports.push(summary);
    }
  } catch (error) {
    if (error instanceof SyncFault) outcome.fault = error;
    else if (error instanceof Refusal) outcome.fault = new SyncFault('failing', error.message);
    else throw error;
  }
  await recordOutcome(services, outcome);
  await refreshFigures(services);
  return outcome;
}
