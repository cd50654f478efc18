import { z } from 'zod';
import { endpoint } from '../endpoint';
import { idParams, recordId, regionCode } from '../fields';
import { outline } from '../geometry';
import { offsetPaging, pageOf } from '../paging';

export const DEVELOPMENT_KINDS = ['redevelopment', 'reconstruction', 'other'] as const;
const developmentKind = z.enum(DEVELOPMENT_KINDS);
export type DevelopmentKind = z.infer<typeof developmentKind>;

const criterion = z.object({
  name: z.enum([
    'area',
    'oldBuildings',
    'smallLots',
    'roadAccess',
    'density',
    'age',
    'households',
    'assessment',
    'ownerConsent',
    'landConsent',
  ]),
  /** Null when it is not known. */
  met: z.boolean().nullable(),
  /** The measured number as text, in `unit`. */
  value: z.string().nullable(),
  threshold: z.number(),
  bound: z.enum(['atLeast', 'atMost']),
  unit: z.enum(['m2', 'percent', 'perHectare', 'years', 'households', 'points']),
  /** One `oneOf` criterion is enough. `consent` is what forming the owners' association takes. */
  role: z.enum(['required', 'oneOf', 'consent']),
});
export type Criterion = z.infer<typeof criterion>;

const developmentArea = z.object({
  id: z.string(),
  kind: developmentKind,
  name: z.string(),
  address: z.string(),
  regionCode: z.string().nullable(),
  stage: z.string(),
  /** Null for a zone known only as a point. */
  polygon: outline.nullable(),
  lat: z.number(),
  lng: z.number(),
  designatedOn: z.string().nullable(),
  existingHouseholds: z.number().int().nullable(),
  plannedHouseholds: z.number().int().nullable(),
  criteria: z.array(criterion),
  /** The zone itself, as Search finds it. */
  propertyId: z.string().nullable(),
  /** The complex on a reconstruction zone's lot. */
  complex: z.object({ id: z.string(), name: z.string() }).nullable(),
});
export type DevelopmentArea = z.infer<typeof developmentArea>;

export const listDevelopmentAreas = endpoint({
  method: 'get',
  path: '/development',
  summary: 'Development zones, the latest designated first',
  access: 'public',
  query: z.object({
    kind: developmentKind.optional(),
    regionCode: regionCode.optional(),
    /** Keeps the zones that are this property, or would rebuild it. */
    propertyId: recordId.optional(),
    ...offsetPaging,
  }),
  response: pageOf(developmentArea),
});

export const getDevelopmentArea = endpoint({
  method: 'get',
  path: '/development/:id',
  summary: 'One zone, with its stage and legal criteria',
  access: 'public',
  params: idParams,
  response: developmentArea,
});
