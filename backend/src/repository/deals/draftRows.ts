/** Rows of a revision that are written in one transaction. */
export interface DraftRows {
  /** A table and its columns, as COPY takes them. */
  target: string;
  lines: string;
  /** The deals whose present versions end. */
  endedIds?: number[];
}
