import { queryInteger } from '@apt/contract/fields';
import { dealKind } from '@apt/contract/vocabulary';
import { router, useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

export const DETAIL_TABS = ['prices', 'forecast', 'listings', 'school', 'registers'] as const;
export type DetailTab = (typeof DETAIL_TABS)[number];

const propertyView = z.object({
  id: z.string().catch(''),
  size: queryInteger.optional().catch(undefined),
  kind: dealKind.optional().catch(undefined),
  tab: z.enum(DETAIL_TABS).optional().catch(undefined),
});
type PropertyView = z.infer<typeof propertyView>;

/** What is on show lives in the URL, so that a link opens the same view. A garbled part is ignored. */
export const usePropertyView = (): PropertyView => propertyView.parse(useLocalSearchParams());

export const changeView = (change: Omit<PropertyView, 'id'>): void => router.setParams(change);
