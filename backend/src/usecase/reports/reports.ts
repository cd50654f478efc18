import { STATUS_BEFORE, type Report, type submitReport } from '@apt/contract/api/reports';
import { koreanDate } from '@apt/contract/dates';
import type { ParsedRequestOf } from '@apt/contract/endpoint';
import { toPage, type OffsetPaging, type Page } from '@apt/contract/paging';
import { found, Refusal } from '../../domain/refusal';
import { holdProperty } from '../../repository/accounts/heldProperty';
import {
  countReports,
  findLatestReport,
  insertReport,
  moveReportStatus,
  selectReports,
  type ReportFilter,
  type ReportRecord,
} from '../../repository/reports/reports';
import { writeAsUser } from '../accounts/sessions';
import type { Services } from '../services';

const toReport = (record: ReportRecord): Report => ({
  ...record,
  id: String(record.id),
  userId: String(record.userId),
  propertyId: String(record.propertyId),
  transactionId: record.transactionId?.toString() ?? null,
  createdAt: record.createdAt.toISOString(),
});

export const fileReport = (
  services: Services,
  userId: number,
  report: ParsedRequestOf<typeof submitReport>['body'],
): Promise<Report> =>
  writeAsUser(services, userId, async (tx) => {
    const { requestId, propertyId } = report;
    const sentBefore = requestId && (await findLatestReport(tx, { userId, requestId }));
    if (sentBefore) return toReport(sentBefore);

    const { name } = found(await holdProperty(tx, propertyId), 'property');
    const createdAt = services.now();
    const latest = await findLatestReport(tx, { userId, propertyId });
    if (latest && koreanDate(latest.createdAt) === koreanDate(createdAt))
      throw new Refusal('conflict', 'You have already reported this property today', 'report_limit');
    return toReport({ ...(await insertReport(tx, { ...report, userId, createdAt })), propertyName: name });
  });

export async function readReports(
  { db }: Services,
  filter: ReportFilter,
  paging: OffsetPaging,
): Promise<Page<Report>> {
  const [records, total] = await Promise.all([selectReports(db, filter, paging), countReports(db, filter)]);
  return toPage(records.map(toReport), total, paging);
}

export async function advanceReport(
  { db }: Services,
  id: number,
  status: keyof typeof STATUS_BEFORE,
): Promise<Report> {
  const moved = await moveReportStatus(db, id, STATUS_BEFORE[status], status);
  const report = found(await findLatestReport(db, { id }), 'report');
  if (!moved)
    throw new Refusal(
      'conflict',
      `This report is ${report.status}, and only one that is ${STATUS_BEFORE[status]} can become ${status}`,
    );
  return toReport(report);
}
