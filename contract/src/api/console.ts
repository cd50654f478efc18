import { z } from 'zod';
import { endpoint } from '../endpoint';
import { idParams, isoDate, money, recordId, typedText } from '../fields';
import { offsetPaging, pageOf } from '../paging';
import { dealKind, propertyType } from '../vocabulary';
import { importSummary } from './imports';

export const checkOperator = endpoint({
  method: 'get',
  path: '/admin/session',
  summary: 'Checks the operator token, and says whether operator calls act on the demo',
  access: 'operator',
  response: z.object({ demo: z.boolean() }),
});

const dealFields = z.object({
  kind: dealKind,
  dealDate: isoDate,
  areaM2: z.number().positive().max(100_000_000),
  floor: z.number().int().min(-20).max(200).nullable(),
  /** The sale price, or the deposit of a lease. */
  price: money,
  monthlyRent: money.nullable(),
  cancelled: z.boolean(),
});
export type DealFields = z.infer<typeof dealFields>;

const enteredDeal = dealFields.extend({ id: z.string(), propertyId: z.string() });
export type EnteredDeal = z.infer<typeof enteredDeal>;

export const enterDeal = endpoint({
  method: 'post',
  path: '/admin/deals',
  summary: "Adds a deal and alerts its property's watchers. A deal that is already there is not added again",
  access: 'operator',
  body: dealFields
    .partial({ floor: true, monthlyRent: true, cancelled: true })
    .extend({ propertyId: recordId }),
  response: z.object({ deal: enteredDeal, added: z.boolean() }),
});

export const amendDeal = endpoint({
  method: 'patch',
  path: '/admin/deals/:id',
  summary: 'Corrects a deal. The fields that change outrank every later import',
  access: 'operator',
  params: idParams,
  body: dealFields.partial(),
  response: z.object({ before: enteredDeal, deal: enteredDeal }),
});

const namedProperty = z.object({ id: z.string(), name: z.string(), address: z.string() });

export const joinProperties = endpoint({
  method: 'post',
  path: '/admin/properties/merge',
  summary: 'Merges two properties into the kept one, with their deals, watches, alerts and reports',
  access: 'operator',
  body: z.object({ keptId: recordId, removedId: recordId }),
  response: z.object({ kept: namedProperty, removed: namedProperty }),
});

const gapFilter = z.object({
  lacking: z.enum(['coordinates', 'households']).optional(),
  type: propertyType.optional(),
  /** Part of the address. */
  address: typedText(100).optional(),
});
export type GapFilter = z.infer<typeof gapFilter>;

const incompleteProperty = namedProperty.extend({
  type: propertyType,
  yearBuilt: z.number().int().nullable(),
  households: z.number().int().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
});
export type IncompleteProperty = z.infer<typeof incompleteProperty>;

export const listIncomplete = endpoint({
  method: 'get',
  path: '/admin/properties/incomplete',
  summary: 'Properties that lack coordinates, and homes that lack a number of households',
  access: 'operator',
  query: gapFilter.extend(offsetPaging),
  response: pageOf(incompleteProperty),
});

export const downloadIncomplete = endpoint({
  method: 'get',
  path: '/admin/properties/incomplete.csv',
  summary: 'The same properties as a file to fill in and import',
  access: 'operator',
  query: gapFilter,
  produces: 'text/csv',
});

const pastImport = importSummary.extend({
  undone: z.boolean(),
  asOf: isoDate.nullable(),
  createdAt: z.iso.datetime(),
});
export type PastImport = z.infer<typeof pastImport>;

export const listImports = endpoint({
  method: 'get',
  path: '/admin/imports',
  summary: 'Finished imports with their summaries, newest first',
  access: 'operator',
  query: z.object(offsetPaging),
  response: pageOf(pastImport),
});

export const takeBackImport = endpoint({
  method: 'post',
  path: '/admin/imports/:id/undo',
  summary: 'Undoes an import, and answers once figures are up to date',
  access: 'operator',
  params: idParams,
});

const partnerFeed = z.object({
  id: z.string(),
  partner: z.string(),
  date: isoDate,
  advertCount: z.number().int(),
  status: z.enum(['current', 'expired', 'held']),
});
export type PartnerFeed = z.infer<typeof partnerFeed>;

export const listPartners = endpoint({
  method: 'get',
  path: '/admin/partner-feeds',
  summary: "Each listing partner's latest accepted feed, and its held ones",
  access: 'operator',
  query: z.object(offsetPaging),
  response: pageOf(partnerFeed),
});

export const releaseFeed = endpoint({
  method: 'post',
  path: '/admin/partner-feeds/:id/release',
  summary: 'Accepts a held feed, and answers once figures are up to date',
  access: 'operator',
  params: idParams,
});
