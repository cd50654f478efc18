import type { ReportStatus } from '@apt/contract/api/reports';
import type { OffsetPaging } from '@apt/contract/paging';
import { and, desc, eq, getTableColumns } from 'drizzle-orm';
import type { Db } from '../../infrastructure/database/database';
import { properties } from '../schema/properties';
import { errorReports } from '../schema/reports';

type StoredReport = typeof errorReports.$inferSelect;
export type ReportRecord = StoredReport & { propertyName: string };

const FILTERS = ['id', 'userId', 'propertyId', 'requestId', 'status'] as const;
export type ReportFilter = { [Field in (typeof FILTERS)[number]]?: NonNullable<StoredReport[Field]> };

const matching = (filter: ReportFilter) =>
  and(
    ...FILTERS.map((field) =>
      filter[field] === undefined ? undefined : eq(errorReports[field], filter[field]),
    ),
  );

export const selectReports = (
  db: Db,
  filter: ReportFilter,
  { limit, cursor }: OffsetPaging,
): Promise<ReportRecord[]> =>
  db
    .select({ ...getTableColumns(errorReports), propertyName: properties.name })
    .from(errorReports)
    .innerJoin(properties, eq(properties.id, errorReports.propertyId))
    .where(matching(filter))
    .orderBy(desc(errorReports.id))
    .limit(limit)
    .offset(cursor);

export async function findLatestReport(db: Db, filter: ReportFilter): Promise<ReportRecord | undefined> {
  const [latest] = await selectReports(db, filter, { limit: 1, cursor: 0 });
  return latest;
}

export const countReports = (db: Db, filter: ReportFilter): Promise<number> =>
  db.$count(errorReports, matching(filter));

export async function insertReport(db: Db, report: typeof errorReports.$inferInsert): Promise<StoredReport> {
  const [inserted] = await db.insert(errorReports).values(report).returning();
  return inserted!;
}

/** False if the report is not at `from`. */
export async function moveReportStatus(
  db: Db,
  id: number,
  from: ReportStatus,
  to: ReportStatus,
): Promise<boolean> {
  const { rowCount } = await db
    .update(errorReports)
    .set({ status: to })
    .where(matching({ id, status: from }));
  return rowCount === 1;
}

export async function moveReports(tx: Db, fromId: number, toId: number): Promise<void> {
  await tx
    .update(errorReports)
    .set({ propertyId: toId })
    .where(matching({ propertyId: fromId }));
}
