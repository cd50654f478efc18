import { mapLayer } from '@apt/contract/api/map';
import { isInKorea } from '@apt/contract/geometry';
import { Dimensions } from 'react-native';
import { z } from 'zod';
import type { MapPosition } from '@/components/map/types';

/** Near enough to see the apartments around a place. */
export const NEIGHBOURHOOD_ZOOM = 15.3;

/** The size of the country at zoom 7, with room for the controls, in points. */
const KOREA_AT_ZOOM_7 = { width: 380, height: 920 };

export function nationalPosition(): MapPosition {
  const { width, height } = Dimensions.get('window');
  const fit = Math.min(width / KOREA_AT_ZOOM_7.width, height / KOREA_AT_ZOOM_7.height);
  return { lat: 35.8, lng: 127.75, zoom: 7 + Math.log2(fit) };
}

const ignoringBad = <Field extends z.ZodType>(field: Field) => field.optional().catch(undefined);

const linkFields = z.object({
  lat: ignoringBad(z.coerce.number()),
  lng: ignoringBad(z.coerce.number()),
  zoom: ignoringBad(z.coerce.number().positive()),
  layer: ignoringBad(mapLayer),
  zone: ignoringBad(z.string().regex(/^\d+$/)),
});

export const NO_LINK = Object.fromEntries(Object.keys(linkFields.shape).map((field) => [field, undefined]));

/** What `/?lat=&lng=&zoom=&layer=&zone=` asks for. */
export function readLink(params: object) {
  const { lat = 0, lng = 0, zoom = NEIGHBOURHOOD_ZOOM, layer, zone } = linkFields.parse(params);
  return { position: isInKorea(lat, lng) ? { lat, lng, zoom } : undefined, layer, zone };
}
