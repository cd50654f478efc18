import { listAuditEntries, type AuditEntry } from '@apt/contract/api/audit';
import { Tag, Verbatim, When } from '../parts/cells';
import type { Tone } from '../parts/Notice';
import { ListTable } from '../parts/Table';

const TONES: Record<AuditEntry['outcome'], Tone> = {
  started: 'attention',
  done: 'good',
  refused: 'neutral',
  failed: 'bad',
};

export function AuditLog() {
  return (
    <ListTable
      label="Audit log"
      endpoint={listAuditEntries}
      request={{ query: {} }}
      empty="Nothing has been changed."
      columns={{
        When: ({ createdAt, address }) => (
          <>
            <When at={createdAt} />
            <small>{address}</small>
          </>
        ),
        Change: ({ action, input }) => (
          <Verbatim>
            {action}
            <small>{input}</small>
          </Verbatim>
        ),
        Outcome: ({ outcome, result }) => (
          <Verbatim>
            <Tag tone={TONES[outcome]}>{outcome}</Tag>
            {result && (
              <details open={outcome !== 'done'}>
                <summary>Answer</summary>
                <small>{result}</small>
              </details>
            )}
          </Verbatim>
        ),
      }}
    />
  );
}
