import { z } from 'zod';
import { endpoint } from '../endpoint';
import { queryFlag, regionCode, typedText } from '../fields';
import { offsetPaging, pageOf } from '../paging';
import { propertyType, REGION_LEVELS } from '../vocabulary';

export const regionName = z.object({ code: z.string(), name: z.string(), nameEn: z.string().nullable() });
export type RegionName = z.infer<typeof regionName>;

const region = regionName.extend({
  level: z.enum(REGION_LEVELS),
  fullName: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  /** The province first. */
  parents: z.array(regionName),
  /** Whether any deal there is known. */
  hasData: z.boolean(),
  /** The property types that have deals there. */
  types: z.array(propertyType),
});
export type RegionSummary = z.infer<typeof region>;

export const listRegions = endpoint({
  method: 'get',
  path: '/regions',
  summary: 'The provinces, the regions directly within `parent`, or those whose name matches `q`',
  access: 'public',
  query: z.object({
    parent: regionCode.optional(),
    q: typedText(100).optional(),
    hasData: queryFlag.optional(),
    ...offsetPaging,
  }),
  response: pageOf(region),
});

export const getRegion = endpoint({
  method: 'get',
  path: '/regions/:code',
  summary: 'A province, district or dong. A retired code gives its successor',
  access: 'public',
  params: z.object({ code: regionCode }),
  response: region,
});
