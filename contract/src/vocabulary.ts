import { z } from 'zod';

export const PROPERTY_TYPES = [
  'apartment',
  'officetel',
  'office',
  'presale',
  'villa',
  'commercial',
  'land',
  'reconstruction',
  'redevelopment',
  'shop',
] as const;
export const propertyType = z.enum(PROPERTY_TYPES);
export type PropertyType = z.infer<typeof propertyType>;

/** `lease` is jeonse: a deposit and no rent. */
export const DEAL_KINDS = ['sale', 'lease', 'monthly'] as const;
export const dealKind = z.enum(DEAL_KINDS);
export type DealKind = z.infer<typeof dealKind>;

export const REGION_LEVELS = ['province', 'district', 'dong'] as const;
export type RegionLevel = (typeof REGION_LEVELS)[number];

export const LANGUAGES = ['ko', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The sub-folders of a data folder, in the order in which they load. */
export const DATA_TOPICS = [
  'regions',
  'complexes',
  'deals',
  'announced',
  'macro',
  'places',
  'schools',
  'development',
  'registers',
  'lottery',
  'auctions',
  'listings',
  'news',
  'basemap',
] as const;
export type DataTopic = (typeof DATA_TOPICS)[number];
