import type { ImportSummary } from '@apt/contract/api/imports';
import { amount } from './cells';

const COUNTS = ['added', 'updated', 'unchanged', 'withdrawn', 'rejected'] as const;

export function ImportTally({ summary }: { summary: ImportSummary }) {
  const remarks = [
    ...summary.notes,
    ...summary.reasons.map(({ line, message }) => `Line ${line}: ${message}`),
  ];
  const counts = COUNTS.filter((count) => summary[count] > 0).map(
    (count) => `${amount(summary[count])} ${count}`,
  );
  return (
    <>
      {counts.join(', ') || 'no rows'}
      {remarks.length > 0 && (
        <details>
          <summary>Notes and reasons</summary>
          <ul>
            {remarks.map((remark, index) => (
              <li key={index}>{remark}</li>
            ))}
          </ul>
        </details>
      )}
    </>
  );
}
