import { z } from 'zod';
import { koreanDate } from '../dates';
import { endpoint } from '../endpoint';
import { idParams, isoDate, money, recordId, typedText } from '../fields';
import { offsetPaging, pageOf } from '../paging';
import { dealKind } from '../vocabulary';

export const MAX_NOTE_LENGTH = 500;

export const REPORT_PROBLEMS = ['wrong', 'missing'] as const;
export const REPORT_STATUSES = ['submitted', 'reviewing', 'fixed', 'rejected'] as const;
export type ReportStatus = (typeof REPORT_STATUSES)[number];

/** The only status from which the data team can move a report to each of these. */
export const STATUS_BEFORE = { reviewing: 'submitted', fixed: 'reviewing', rejected: 'reviewing' } as const;

export const newReport = z.object({
  propertyId: recordId,
  problem: z.enum(REPORT_PROBLEMS).default('wrong'),
  /** The deal whose price is wrong. */
  transactionId: recordId.nullish(),
  kind: dealKind.nullish(),
  dealDate: isoDate.refine((date) => date <= koreanDate(new Date()), 'must not be in the future').nullish(),
  areaM2: z.number().positive().max(100_000_000).nullish(),
  claimedPrice: money.min(1),
  note: typedText(MAX_NOTE_LENGTH).default(''),
  /** Made up by the sender. Sending it again gives the first report, so a lost reply is safe to retry. */
  requestId: typedText(100).min(1).optional(),
});
export type NewReport = z.input<typeof newReport>;

export const report = z.object({
  id: z.string(),
  userId: z.string(),
  propertyId: z.string(),
  propertyName: z.string(),
  problem: z.enum(REPORT_PROBLEMS),
  transactionId: z.string().nullable(),
  kind: dealKind.nullable(),
  dealDate: isoDate.nullable(),
  areaM2: z.number().nullable(),
  claimedPrice: money,
  note: z.string(),
  status: z.enum(REPORT_STATUSES),
  requestId: z.string().nullable(),
  createdAt: z.iso.datetime(),
});
export type Report = z.infer<typeof report>;

export const submitReport = endpoint({
  method: 'post',
  path: '/reports',
  summary: 'Reports a wrong or missing deal. A user can report each property once a Korean day',
  access: 'user',
  body: newReport,
  response: report,
  status: 201,
});

export const listReports = endpoint({
  method: 'get',
  path: '/reports',
  summary: "The user's reports with their status, newest first",
  access: 'user',
  query: z.object(offsetPaging),
  response: pageOf(report),
});

export const listAllReports = endpoint({
  method: 'get',
  path: '/admin/reports',
  summary: "Every user's reports, newest first",
  access: 'operator',
  query: z.object({ ...offsetPaging, status: z.enum(REPORT_STATUSES).optional() }),
  response: pageOf(report),
});

export const moveReport = endpoint({
  method: 'patch',
  path: '/admin/reports/:id',
  summary: 'Moves a report from submitted to reviewing, and from there to fixed or rejected',
  access: 'operator',
  params: idParams,
  body: z.object({ status: z.enum(REPORT_STATUSES).exclude(['submitted']) }),
  response: report,
});
