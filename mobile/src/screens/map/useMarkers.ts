import type { MapViewport } from '@apt/contract/api/map';
import { useDeferredValue, useMemo } from 'react';
import type { MapPosition } from '@/components/map/types';
import { useFormat } from '@/i18n/format';
import { useMapLayers, useMapPrices } from '@/lib/api/map';
import { useFilters } from '@/store/filters';
import { useMapSettings } from '@/store/map';
import { useMapColors } from '@/theme/mapColors';
import { useColors } from '@/theme/useColors';
import { layerMarkers } from './layers';
import { priceMarkers, type UnplacedDong } from './priceMarkers';

/** Loads the prices and layers of a viewport, and makes the map's markers from them. */
export function useMarkers(
  viewport: MapViewport | undefined,
  moveTo: (position: MapPosition) => void,
  listUnplaced: (dong: UnplacedDong) => void,
) {
  const [format, colors, mapColors] = [useFormat(), useColors(), useMapColors()];
  const metric = useMapSettings((settings) => settings.metric);
  const shown = useMapSettings((settings) => settings.layers);
  const { data, dataUpdatedAt } = useMapPrices(viewport, { ...useFilters(), metric });
  const prices = useDeferredValue(data);
  const layers = useDeferredValue(useMapLayers(shown, viewport));

  const priced = useMemo(
    () => (prices ? priceMarkers(prices, { format, colors, moveTo, listUnplaced }) : []),
    [prices, format, colors, moveTo, listUnplaced],
  );
  const places = useMemo(
    () => layers.flatMap((view) => layerMarkers(view, mapColors, format)),
    [layers, mapColors, format],
  );
  const markers = useMemo(() => [...priced, ...places], [priced, places]);
  return { prices, layers, markers, places, dataUpdatedAt };
}
