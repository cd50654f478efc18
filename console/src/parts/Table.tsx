import type { Endpoint, RequestOf, ResponseOf } from '@apt/contract/endpoint';
import type { Page } from '@apt/contract/paging';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { call } from '../api';
import { amount } from './cells';
import { Failure } from './Notice';

/** Each heading, and how to draw its cell. */
type Columns<Row> = Record<string, (row: Row) => ReactNode>;

interface TableProps<Row> {
  label: string;
  rows: Row[];
  columns: Columns<Row>;
  empty: string;
}

export function Table<Row>({ label, rows, columns, empty }: TableProps<Row>) {
  if (rows.length === 0) return <p className="hint">{empty}</p>;
  return (
    <div className="table" tabIndex={0}>
      <table aria-label={label}>
        <thead>
          <tr>
            {Object.keys(columns).map((heading) => (
              <th key={heading}>{heading}</th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row, index) => (
            <tr key={index}>
              {Object.entries(columns).map(([heading, cell]) => (
                <td key={heading}>{cell(row)}</td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

type RowOf<E extends Endpoint> = ResponseOf<E> extends Page<infer Row> ? Row : never;

/** A table of one of the API's lists. */
export function ListTable<E extends Endpoint>({
  endpoint,
  request,
  ...table
}: { endpoint: E; request: RequestOf<E> & { query?: object } } & Omit<TableProps<RowOf<E>>, 'rows'>) {
  const list = useInfiniteQuery({
    queryKey: [endpoint.path, request, 'pages'],
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await call(endpoint, request, { params: { ...request.query, cursor }, signal })) as Page<RowOf<E>>,
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
  });
  const rows = list.data?.pages.flatMap(({ items }) => items);
  return (
    <>
      {list.isPending && <p className="hint">Loading…</p>}
      {rows && <Table rows={rows} {...table} />}
      <Failure error={list.error} />
      {list.hasNextPage && (
        <button type="button" disabled={list.isFetching} onClick={() => list.fetchNextPage()}>
          Show more of {amount(list.data!.pages[0]!.total)}
        </button>
      )}
    </>
  );
}
