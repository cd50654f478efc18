import type { MapBounds, MapViewport } from '@apt/contract/api/map';
import type { Outline } from '@apt/contract/geometry';
import type { LatLng } from '@apt/contract/mercator';
import type { TileLabelKind } from '@apt/contract/tiles';
import type { Ref } from 'react';
import type { IconName } from '@/components/ui';
import type { ColorRole } from '@/theme/colors';

export interface MapPosition extends LatLng {
  zoom: number;
}

export interface MapRegion {
  position: MapPosition;
  visible: MapBounds;
  /** What to load markers for. It reaches past the edges, and stays the same through small moves. */
  reach: MapViewport;
}

export type MarkerLook =
  | { shape: 'pin'; value: string; caption: string; name: string; ink: ColorRole; faded: boolean }
  | {
      shape: 'bubble';
      name: string;
      value: string;
      ink: ColorRole;
      note: string;
      noteInk: ColorRole;
      faded: boolean;
    }
  | { shape: 'badge'; icon: IconName; color: string; count?: number }
  | { shape: 'note'; text: string }
  | { shape: 'label'; text: string; kind: TileLabelKind; angle: number };

export type LookOf<Shape extends MarkerLook['shape']> = Extract<MarkerLook, { shape: Shape }>;

export interface MapMarker extends LatLng {
  key: string;
  /** What a screen reader says. */
  label: string;
  look: MarkerLook;
  /** Of its outline, and of the dot that stands in for it where there is no room. */
  color: string;
  outline?: Outline | null;
  /** It stands for more than a point, so it may step aside to find room. */
  isArea?: boolean;
  /** A dot until it is selected, even where there is room. */
  minor?: boolean;
  /** Left out, a tap selects it. */
  onPress?(): void;
}

export interface MapHandle {
  moveTo(position: MapPosition): void;
}

/** What the app asks of a map. `MapView` draws one, and `StaticMapView` stands in for it in tests. */
export interface MapViewProps {
  ref?: Ref<MapHandle>;
  initialPosition: MapPosition;
  /** The most important first: where two would overlap, the later one becomes a dot. */
  markers: MapMarker[];
  /** This marker is always drawn in full. */
  selectedKey?: string;
  /** Named like the base map's own, which lacks many. */
  stations?: (LatLng & { name: string })[];
  userPosition?: LatLng;
  /** The two bands, in the middle of the width, that the screen's own controls cover. Markers keep clear of them. */
  covered: { top: number; bottom: number; width: number };
  /** How far above the foot the base map's credit stands. */
  creditBottom: number;
  /** A tap on a dot, an outline or a marker with no action of its own; undefined for one on bare map. */
  onSelect(key: string | undefined): void;
  /** Called each time the map comes to rest. */
  onRegionChange(region: MapRegion): void;
}
