import { z } from 'zod';
import { endpoint } from '../endpoint';
import { idParams } from '../fields';
import { offsetPaging, pageOf } from '../paging';

/** The keys of `fields` in the order of showing, and what each holds. */
export const REGISTER_FIELDS = {
  name: 'text',
  block: 'text',
  registerKind: 'text',
  mainUse: 'text',
  structure: 'text',
  roof: 'text',
  floorsAbove: 'count',
  floorsBelow: 'count',
  households: 'count',
  siteArea: 'area',
  buildingArea: 'area',
  totalFloorArea: 'area',
  siteCoverage: 'percent',
  floorAreaRatio: 'percent',
  permittedOn: 'date',
  startedOn: 'date',
  approvedOn: 'date',
  category: 'text',
  landArea: 'area',
  zoning: 'text',
  ownerType: 'text',
} as const;
export type RegisterField = keyof typeof REGISTER_FIELDS;

const register = z.object({
  id: z.string(),
  /** The 19-digit parcel number (PNU). */
  parcelId: z.string(),
  kind: z.enum(['land', 'building']),
  /** A field that the register leaves blank is absent. */
  fields: z.record(z.string(), z.string()),
  fetchedAt: z.string(),
  /** False when the source gave no date, so that `fetchedAt` is the time of the import. */
  dated: z.boolean(),
});
export type Register = z.infer<typeof register>;

export const listRegisters = endpoint({
  method: 'get',
  path: '/properties/:id/registers',
  summary: "The land and building registers of a property's parcel. A masked lot has none",
  access: 'public',
  params: idParams,
  query: z.object(offsetPaging),
  response: pageOf(register).extend({ masked: z.boolean() }),
});
