import { z } from 'zod';
import { endpoint } from '../endpoint';
import { isoDate, queryNumber, regionCode } from '../fields';
import { outline } from '../geometry';
import { offsetPaging, pageOf } from '../paging';
import { dealKind, propertyType, REGION_LEVELS } from '../vocabulary';
import { propertyFilters, propertySort, propertySummary } from './properties';

export const MAP_LEVELS = [...REGION_LEVELS, 'property'] as const;
export type MapLevel = (typeof MAP_LEVELS)[number];

/** The zoom at which each level takes over. At zoom 0 the world is 256 points wide. */
export const LEVEL_FROM_ZOOM: Record<MapLevel, number> = {
  province: 0,
  district: 9.5,
  dong: 12,
  property: 14,
};

export const levelAtZoom = (zoom: number): MapLevel =>
  MAP_LEVELS.filter((level) => zoom >= LEVEL_FROM_ZOOM[level]).pop() ?? 'province';

export const PIN_METRICS = ['price', 'pricePerArea', 'yearChange', 'fromPeak', 'leaseRatio'] as const;
const pinMetric = z.enum(PIN_METRICS);
export type PinMetric = z.infer<typeof pinMetric>;

export const MAP_LAYERS = ['school', 'academy', 'commercial', 'facilities', 'development'] as const;
export const mapLayer = z.enum(MAP_LAYERS);
export type MapLayer = z.infer<typeof mapLayer>;

const longitude = queryNumber.min(-180).max(180);
const latitude = queryNumber.min(-90).max(90);
const bounds = { west: longitude, south: latitude, east: longitude, north: latitude };
export type MapBounds = Record<keyof typeof bounds, number>;

const viewport = { ...bounds, zoom: queryNumber.min(0).max(22) };
export type MapViewport = MapBounds & { zoom: number };

const hasArea = ({ west, south, east, north }: MapBounds): boolean => west <= east && south <= north;
const INVERTED = 'west must not be above east, nor south above north';

const position = { lat: z.number(), lng: z.number() };
const namedRegion = { code: z.string(), name: z.string(), nameEn: z.string().nullable(), ...position };

const figure = {
  type: propertyType,
  kind: dealKind,
  /** The metric that was asked for: money, or a percentage. */
  value: z.number().nullable(),
  monthlyRent: z.number().nullable(),
  /** The money is for one m². */
  perArea: z.boolean(),
  /** It rests on no deal of the last twelve covered months. */
  old: z.boolean(),
};

const pin = z.object({
  id: z.string(),
  name: z.string(),
  ...position,
  /** The latest live deal that passes the filters. Null for a property that has none. */
  deal: z.object({ ...figure, size: z.number().int(), dealDate: isoDate, offMarket: z.boolean() }).nullable(),
});
export type MapPin = z.infer<typeof pin>;

const bubble = z.object({
  ...namedRegion,
  count: z.number().int(),
  /** Where to zoom in to find its properties. */
  focus: z.object(position),
  /** The median over its properties, each weighted by how large it is. */
  typical: z.object(figure).nullable(),
  /** Of the region's constant-quality index. */
  yearChangePct: z.number().nullable(),
});
export type MapBubble = z.infer<typeof bubble>;
export type MapFigure = NonNullable<MapBubble['typical']>;

const mapPrices = z.object({
  level: z.enum(MAP_LEVELS),
  metric: pinMetric,
  bubbles: z.array(bubble),
  /** Sales before leases, and then the largest first. */
  pins: z.array(pin),
  /** Smaller properties in the viewport that did not fit in `pins`. */
  omitted: z.number().int(),
  /** Dongs with properties that have no coordinates, and so no pin. */
  unplaced: z.array(z.object({ ...namedRegion, count: z.number().int() })),
  /** Beside pins, for finding one's way: each imported station once, whatever its lines. */
  stations: z.array(z.object({ name: z.string(), ...position })),
  /** False when no property has been imported at all. */
  connected: z.boolean(),
});
export type MapPrices = z.infer<typeof mapPrices>;

export const getMapPrices = endpoint({
  method: 'get',
  path: '/map',
  summary: 'What a viewport shows: a bubble for each region or, from zoom 14, a pin for each property',
  access: 'public',
  query: propertyFilters
    .safeExtend({ ...viewport, metric: pinMetric.default('price') })
    .refine(hasArea, INVERTED),
  response: mapPrices,
});

export const listPropertiesInView = endpoint({
  method: 'get',
  path: '/map/properties',
  summary: 'The properties within bounds, with those of the dongs in view that have no coordinates',
  access: 'public',
  query: propertyFilters
    .safeExtend({
      ...bounds,
      /** In place of what is in view: the properties of this dong that have no coordinates. */
      unplacedIn: regionCode.optional(),
      sort: propertySort.default('relevance'),
      ...offsetPaging,
    })
    .refine(hasArea, INVERTED),
  response: pageOf(propertySummary).extend({ unjudged: z.number().int() }),
});

const layerItem = z.object({
  id: z.string(),
  ...position,
  /** For a cluster of academies, its dong. */
  name: z.string().nullable(),
  category: z.string().nullable(),
  detail: z.string().nullish(),
  /** The academies in a cluster. */
  count: z.number().int().optional(),
  /** Of a school district, within its level and province. */
  rank: z.number().int().nullish(),
  outline: outline.nullish(),
});
export type LayerItem = z.infer<typeof layerItem>;

const layerView = z.object({
  layer: mapLayer,
  /** Thinned to what can be told apart at the zoom, the most important first. */
  items: z.array(layerItem),
  /** In the viewport, before thinning. */
  total: z.number().int(),
  /** False when nothing has been imported for the layer. */
  connected: z.boolean(),
});
export type LayerView = z.infer<typeof layerView>;

export const getMapLayer = endpoint({
  method: 'get',
  path: '/map/layers/:layer',
  summary: 'The items of a map layer in a viewport',
  access: 'public',
  params: z.object({ layer: mapLayer }),
  query: z.object(viewport).refine(hasArea, INVERTED),
  response: layerView,
});
