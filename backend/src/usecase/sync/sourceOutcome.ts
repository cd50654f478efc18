import type { ImportSummary } from '@apt/contract/api/imports';
import type { SourceReport } from '@apt/contract/api/sync';
import type { DataSet } from '../../domain/sync/dataSets';
import type { SyncFault } from '../../domain/sync/faults';
import { saveSourceState } from '../../repository/sync/sources';
import type { Services } from '../services';

/** What one run has made of a data set. */
export interface SourceOutcome {
  dataSet: DataSet;
  imports: ImportSummary[];
  fault?: SyncFault;
}

export const stateOf = ({ fault }: SourceOutcome): Pick<SourceReport, 'status' | 'problem'> => ({
  status: fault?.status ?? 'ok',
  problem: fault?.message ?? null,
});

export function recordOutcome(services: Services, outcome: SourceOutcome): Promise<void> {
  const lastRunAt = services.now();
  return saveSourceState(services.db, {
    id: outcome.dataSet.id,
    ...stateOf(outcome),
    lastRunAt,
    ...(outcome.imports.length > 0 && { lastSuccessAt: lastRunAt }),
  });
}
