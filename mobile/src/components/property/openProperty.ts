import type { DealKind } from '@apt/contract/vocabulary';
import { router } from 'expo-router';

/** Opens Property Detail on the size and kind of the price that was tapped. */
export function openProperty(id: string, view?: { size: number; kind?: DealKind } | null): void {
  const size = view?.size ? { size: view.size } : {};
  const kind = view?.kind && view.kind !== 'sale' ? { kind: view.kind } : {};
  router.push({ pathname: '/property/[id]', params: { id, ...size, ...kind } });
}
