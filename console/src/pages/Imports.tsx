import { listImports, takeBackImport, type PastImport } from '@apt/contract/api/console';
import { useChange } from '../api';
import { DASH, Tag, Verbatim, When } from '../parts/cells';
import { ImportTally } from '../parts/ImportTally';
import { Failure } from '../parts/Notice';
import { ListTable } from '../parts/Table';
import { Upload } from '../parts/Upload';

export function Imports() {
  const undo = useChange(takeBackImport);

  function askToUndo({ id, name }: PastImport) {
    if (confirm(`Undo ${name}? What it added is removed, and what it changed is put back.`))
      undo.mutate({ params: { id } });
  }

  return (
    <>
      <Upload />
      <Failure error={undo.error} />
      <ListTable
        label="Imports"
        endpoint={listImports}
        request={{ query: {} }}
        empty="Nothing has been imported."
        columns={{
          Imported: ({ createdAt }) => <When at={createdAt} />,
          Name: ({ name }) => <Verbatim>{name}</Verbatim>,
          Kind: ({ kind }) => kind,
          'As of': ({ asOf }) => (asOf ? <time>{asOf}</time> : DASH),
          Summary: (summary) => <ImportTally summary={summary} />,
          Action: (past) =>
            past.undone ? (
              <Tag tone="neutral">undone</Tag>
            ) : (
              <button type="button" disabled={undo.isPending} onClick={() => askToUndo(past)}>
                Undo
              </button>
            ),
        }}
      />
    </>
  );
}
