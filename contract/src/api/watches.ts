import { z } from 'zod';
import { endpoint } from '../endpoint';
import { idParams, isoDate, money, recordId } from '../fields';
import { offsetPaging, pageOf } from '../paging';
import { dealKind, propertyType } from '../vocabulary';

export const MAX_WATCHES = 50;

const latestPrice = z.object({
  kind: dealKind,
  /** 0 for land and whole buildings, whose price is by the m². */
  size: z.number().int(),
  dealDate: isoDate,
  price: money,
  monthlyRent: money.nullable(),
});
export type LatestPrice = z.infer<typeof latestPrice>;

const watchToggles = z.object({ notifyDeals: z.boolean(), notifyListings: z.boolean() });
export type WatchToggles = z.infer<typeof watchToggles>;

const watch = watchToggles.extend({
  id: z.string(),
  userId: z.string(),
  propertyId: z.string(),
  createdAt: z.iso.datetime(),
  property: z.object({ name: z.string(), address: z.string(), type: propertyType, regionCode: z.string() }),
  /** The latest sale of any size or, where nothing has sold, the latest lease or rent. */
  latest: latestPrice.nullable(),
});
export type Watch = z.infer<typeof watch>;

export const listWatches = endpoint({
  method: 'get',
  path: '/watches',
  summary: "The user's watches, newest first",
  access: 'user',
  query: z.object(offsetPaging),
  response: pageOf(watch),
});

export const addWatch = endpoint({
  method: 'post',
  path: '/watches',
  summary: `Watches a property, or gives the watch that exists. A user holds ${MAX_WATCHES} at most`,
  access: 'user',
  body: watchToggles.partial().extend({ propertyId: recordId }),
  response: watch,
  status: 201,
});

export const changeWatch = endpoint({
  method: 'patch',
  path: '/watches/:id',
  summary: 'Turns alerts of deals or of listings on or off',
  access: 'user',
  params: idParams,
  body: watchToggles.partial(),
  response: watch,
});

export const removeWatch = endpoint({
  method: 'delete',
  path: '/watches/:id',
  summary: 'Stops watching a property',
  access: 'user',
  params: idParams,
});
