import { getSyncHealth, type SyncHealth as Health, type SyncStatus } from '@apt/contract/api/sync';
import { useQuery } from '@tanstack/react-query';
import { reading } from '../api';
import { amount, Tag, Verbatim, When } from './cells';
import { Failure, type Tone } from './Notice';
import { Table } from './Table';

const TONES: Record<SyncStatus, Tone> = {
  ok: 'good',
  doubted: 'attention',
  paused: 'attention',
  denied: 'bad',
  failing: 'bad',
};

function describeSchedule({ hasKey, districtCount }: Health): string {
  if (!hasKey) return 'The schedule is off. Set MOLIT_SERVICE_KEY on the server to turn it on.';
  if (districtCount === 0) return 'The schedule has no region. Set SYNC_REGIONS, or import some deals.';
  return `Districts that are synced every day: ${districtCount}.`;
}

export function SyncHealth() {
  const { data: health, error } = useQuery(reading(getSyncHealth, {}));
  return (
    <>
      <h2>Ministry and 청약홈 sync</h2>
      <Failure error={error} />
      {health && (
        <>
          <p className="hint">{describeSchedule(health)}</p>
          <Table
            label="Synced data sets"
            rows={health.sources}
            empty="No sync has run."
            columns={{
              'Data set': ({ title }) => title,
              Status: ({ status, problem }) => (
                <Verbatim>
                  <Tag tone={TONES[status]}>{status}</Tag>
                  <small>{problem}</small>
                </Verbatim>
              ),
              'Last run': ({ lastRunAt }) => <When at={lastRunAt} />,
              'Last success': ({ lastSuccessAt }) => <When at={lastSuccessAt} />,
              'District-months left': ({ waiting }) => amount(waiting),
            }}
          />
        </>
      )}
    </>
  );
}
