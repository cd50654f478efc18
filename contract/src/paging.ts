import { z } from 'zod';
import { queryInteger, recordId } from './fields';

export const pageLimit = queryInteger.min(1).max(500).default(50);

/** Paging for lists whose order is stable: the cursor counts the items already sent. */
export const offsetPaging = { limit: pageLimit, cursor: recordId.default(0) };

export interface Page<Item> {
  items: Item[];
  total: number;
  nextCursor: string | null;
}

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), total: z.number().int(), nextCursor: z.string().nullable() });

export interface OffsetPaging {
  limit: number;
  cursor: number;
}

/** Wraps items that were already cut at `cursor`. */
export function toPage<Item>(items: Item[], total: number, { cursor }: OffsetPaging): Page<Item> {
  const sent = cursor + items.length;
  return { items, total, nextCursor: sent < total ? String(sent) : null };
}

export function slicePage<Item>(all: Item[], paging: OffsetPaging): Page<Item> {
  return toPage(all.slice(paging.cursor, paging.cursor + paging.limit), all.length, paging);
}
