import {
  getMapLayer,
  getMapPrices,
  listPropertiesInView,
  type LayerView,
  type MapLayer,
  type MapViewport,
} from '@apt/contract/api/map';
import type { RequestOf } from '@apt/contract/endpoint';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { endpointQuery, pagedQuery } from './queries';

/** What is drawn stays until the next viewport's answer is in. */
const WHILE_PANNING = { placeholderData: keepPreviousData, gcTime: 60_000, structuralSharing: false };

type PriceChoices = Omit<RequestOf<typeof getMapPrices>['query'], keyof MapViewport>;

export const useMapPrices = (viewport: MapViewport | undefined, choices: PriceChoices) =>
  useQuery({
    ...endpointQuery(getMapPrices, { query: { ...choices, ...viewport! } }),
    ...WHILE_PANNING,
    enabled: viewport !== undefined,
  });

function useLayer(
  layer: MapLayer,
  shown: MapLayer[],
  viewport: MapViewport | undefined,
): LayerView | undefined {
  const enabled = viewport !== undefined && shown.includes(layer);
  const { data } = useQuery({
    ...endpointQuery(getMapLayer, { params: { layer }, query: viewport! }),
    ...WHILE_PANNING,
    enabled,
  });
  return enabled ? data : undefined;
}

/** One query each, since `useQueries` keeps no earlier answer when a key changes. */
export function useMapLayers(shown: MapLayer[], viewport: MapViewport | undefined): LayerView[] {
  const development = useLayer('development', shown, viewport);
  const academy = useLayer('academy', shown, viewport);
  const school = useLayer('school', shown, viewport);
  const commercial = useLayer('commercial', shown, viewport);
  const facilities = useLayer('facilities', shown, viewport);
  return useMemo(
    () => [development, academy, school, commercial, facilities].filter((view) => view !== undefined),
    [development, academy, school, commercial, facilities],
  );
}

export const usePropertiesInView = (
  query: RequestOf<typeof listPropertiesInView>['query'],
  enabled: boolean,
) => useInfiniteQuery({ ...pagedQuery(listPropertiesInView, { query: { ...query, limit: 20 } }), enabled });
