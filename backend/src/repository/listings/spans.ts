import { and, eq, getTableColumns, gte, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { Span } from '../../domain/listings/advert';
import type { Db } from '../../infrastructure/database/database';
import { insertAll, isAnyOf } from '../bulk';
import { listingSpans } from '../schema/listings';

export type StoredSpan = Span & { id: number };

const COLUMNS = getTableColumns(listingSpans);
const AS_FIELDS = sql.join(
  Object.entries(COLUMNS).map(([field, column]) => sql`${column} as ${sql.identifier(field)}`),
  sql`, `,
);

/** The driver's own rows, since mapping them again would double the time of a large feed. */
async function readSpans(db: Db, condition: SQL | undefined): Promise<StoredSpan[]> {
  const { rows } = await db.execute<typeof listingSpans.$inferSelect>(
    sql`select ${AS_FIELDS} from ${listingSpans} where ${condition}`,
  );
  return rows;
}

const reaching = (day: string) => or(isNull(listingSpans.until), gte(listingSpans.until, day));

/** Spans that ended before the day are left unread, so the work does not grow with the history. */
export const readSpansReaching = (
  db: Db,
  day: string,
  only: { partner?: string; propertyIds?: number[] } = {},
): Promise<StoredSpan[]> =>
  readSpans(
    db,
    and(
      reaching(day),
      only.partner === undefined ? undefined : eq(listingSpans.partner, only.partner),
      only.propertyIds && isAnyOf(listingSpans.propertyId, only.propertyIds),
    ),
  );

export const readPropertySpans = (db: Db, propertyId: number): Promise<StoredSpan[]> =>
  readSpans(db, eq(listingSpans.propertyId, propertyId));

export async function exchangeSpans(
  tx: Db,
  removed: StoredSpan[],
  added: (Span & { id?: number })[],
): Promise<void> {
  await tx.delete(listingSpans).where(
    isAnyOf(
      listingSpans.id,
      removed.map(({ id }) => id),
    ),
  );
  await insertAll(
    tx,
    listingSpans,
    added.map(({ id, ...span }) => span),
  );
}

export async function moveSpans(
  tx: Db,
  { keptId, removedId }: { keptId: number; removedId: number },
): Promise<boolean> {
  const { rowCount } = await tx
    .update(listingSpans)
    .set({ propertyId: keptId })
    .where(eq(listingSpans.propertyId, removedId));
  return Boolean(rowCount);
}
