import type { FloorBand, Trend } from '@apt/contract/api/trends';

export function floorLimits(
  floors: Trend['floors'],
  band: FloorBand | undefined,
): { minFloor?: number; maxFloor?: number } {
  if (!floors || !band) return {};
  return {
    low: { maxFloor: floors.low },
    middle: { minFloor: floors.low + 1, maxFloor: floors.middle },
    high: { minFloor: floors.middle + 1 },
  }[band];
}
