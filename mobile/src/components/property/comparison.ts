import { router } from 'expo-router';
import { z } from 'zod';

export const SLOTS = ['a', 'b'] as const;
export type Slot = (typeof SLOTS)[number];

const digits = z.string().regex(/^\d+$/).optional().catch(undefined);

/** The pair, as it stands in the URL of Compare, and of Search while that fills a slot. */
export const pairParams = z.object({ a: digits, aSize: digits, b: digits, bSize: digits });
export type Pair = z.infer<typeof pairParams>;

export const openCompare = (pair: Pair): void => router.push({ pathname: '/compare', params: pair });

export const chooseForSlot = (pair: Pair, slot: Slot): void =>
  router.push({ pathname: '/search', params: { ...pair, slot } });

/** A property that is in the other slot is refused, and the pair stays as it was. */
export function fillSlot(pair: Pair, slot: Slot, id: string, size?: number): void {
  const isTaken = pair[slot === 'a' ? 'b' : 'a'] === id;
  const change = isTaken ? { refused: slot } : { [slot]: id, [`${slot}Size`]: size };
  router.dismissTo({ pathname: '/compare', params: { ...pair, ...change } });
}
