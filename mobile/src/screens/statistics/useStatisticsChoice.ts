import { regionCode } from '@apt/contract/fields';
import { dealKind, propertyType } from '@apt/contract/vocabulary';
import { router, useLocalSearchParams } from 'expo-router';
import { z } from 'zod';
import { METRIC_NAMES, METRICS, REGION_LOOKS } from './metrics';

const address = z.object({
  region: regionCode.optional().catch(undefined),
  /** Region codes, with commas between them. */
  compare: z.string().catch(''),
  metric: z.enum(METRIC_NAMES).catch('priceIndex'),
  type: propertyType.catch('apartment'),
  kind: dealKind.catch('sale'),
});

export const choose = (changes: Partial<z.infer<typeof address>>): void => router.setParams(changes);

/** What the screen shows is kept in its address, so that a link gives the same chart. */
export function useStatisticsChoice() {
  const { compare, kind, ...choice } = address.parse(useLocalSearchParams());
  const { kinds } = METRICS[choice.metric];
  const compared = [...new Set(compare.split(','))].filter((code) => regionCode.safeParse(code).success);
  return {
    ...choice,
    kind: kinds.find((allowed) => allowed === kind) ?? kinds[0],
    compared: compared.slice(0, REGION_LOOKS.length - 1),
  };
}
