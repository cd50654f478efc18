import {
  listAllReports,
  moveReport,
  REPORT_STATUSES,
  STATUS_BEFORE,
  type Report,
  type ReportStatus,
} from '@apt/contract/api/reports';
import { useState } from 'react';
import { useChange } from '../api';
import { amount, Tag, Verbatim, When } from '../parts/cells';
import { Choice } from '../parts/forms';
import { Failure, type Tone } from '../parts/Notice';
import { ListTable } from '../parts/Table';

const TONES: Record<ReportStatus, Tone> = {
  submitted: 'attention',
  reviewing: 'attention',
  fixed: 'good',
  rejected: 'neutral',
};

const MOVES = [
  { status: 'reviewing', label: 'Start review' },
  { status: 'fixed', label: 'Mark fixed' },
  { status: 'rejected', label: 'Reject' },
] as const;

function Claim({ report: { problem, kind, dealDate, areaM2, transactionId } }: { report: Report }) {
  return (
    <>
      {problem === 'wrong' ? 'Wrong price' : 'Missing deal'}
      <small>
        {[kind, dealDate, areaM2 && `${areaM2} m²`, transactionId && `deal ${transactionId}`]
          .filter(Boolean)
          .join(' · ')}
      </small>
    </>
  );
}

export function Reports() {
  const [shown, setShown] = useState<ReportStatus>();
  const move = useChange(moveReport);
  return (
    <>
      <div className="row">
        <Choice label="Status" options={[undefined, ...REPORT_STATUSES]} value={shown} onChange={setShown} />
      </div>
      <Failure error={move.error} />
      <ListTable
        label="Reports"
        endpoint={listAllReports}
        request={{ query: { status: shown } }}
        empty="No reports."
        columns={{
          Received: ({ createdAt }) => <When at={createdAt} />,
          Property: ({ propertyId, propertyName, dealDate }) => (
            <a href={`#deals?${new URLSearchParams({ propertyId, until: dealDate ?? '' })}`}>
              {propertyName}
            </a>
          ),
          Claim: (report) => <Claim report={report} />,
          'Price (₩10,000)': ({ claimedPrice }) => amount(claimedPrice),
          Note: ({ note }) => <Verbatim>{note}</Verbatim>,
          Status: ({ status }) => <Tag tone={TONES[status]}>{status}</Tag>,
          Action: ({ id, status: current }) => (
            <div className="row">
              {MOVES.filter(({ status }) => STATUS_BEFORE[status] === current).map(({ status, label }) => (
                <button
                  key={status}
                  type="button"
                  disabled={move.isPending}
                  onClick={() => move.mutate({ params: { id }, body: { status } })}
                >
                  {label}
                </button>
              ))}
            </div>
          ),
        }}
      />
    </>
  );
}
