import type { MapLayer, PinMetric } from '@apt/contract/api/map';
import type { LatLng } from '@apt/contract/mercator';
import { createDeviceStore } from './deviceStore';

interface MapSettings {
  /** Null until the map has been shown once. */
  position: (LatLng & { zoom: number }) | null;
  metric: PinMetric;
  layers: MapLayer[];
}

export const useMapSettings = createDeviceStore<MapSettings>('map', {
  position: null,
  metric: 'price',
  layers: [],
});

export const showLayer = (layer: MapLayer, shown: boolean): void =>
  void useMapSettings.setState(({ layers }) => ({
    layers: [...layers.filter((other) => other !== layer), ...(shown ? [layer] : [])],
  }));
