import { z } from 'zod';

const IN_KOREA = 'must be [longitude, latitude] in Korea, in degrees (WGS 84)';

export const isInKorea = (lat: number, lng: number): boolean =>
  lat >= 32 && lat <= 40 && lng >= 123 && lng <= 133;

const position = z.array(z.number()).refine(([lng = 0, lat = 0]) => isInKorea(lat, lng), IN_KOREA);
const rings = z.array(z.array(position).min(4)).min(1);

export const point = z.object({ type: z.literal('Point'), coordinates: position });
const polygon = z.object({ type: z.literal('Polygon'), coordinates: rings });
const multiPolygon = z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(rings).min(1) });

export const outline = z.discriminatedUnion('type', [polygon, multiPolygon]);
export type Outline = z.infer<typeof outline>;

export const pointOrOutline = z.discriminatedUnion('type', [point, polygon, multiPolygon]);
