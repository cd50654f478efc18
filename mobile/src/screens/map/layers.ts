import type { LayerItem, LayerView, MapLayer } from '@apt/contract/api/map';
import type { MapMarker } from '@/components/map/types';
import { joinFacts } from '@/components/property/wording';
import type { IconName } from '@/components/ui';
import type { Format } from '@/i18n/format';
import { useMapText, usePlaceText } from '@/i18n/map';
import type { MapColors } from '@/theme/mapColors';

export const LAYER_ICONS: Record<MapLayer, IconName> = {
  school: 'school',
  academy: 'pencil',
  commercial: 'storefront',
  facilities: 'location',
  development: 'construct',
};

type KnownCategory = Parameters<typeof usePlaceText.now>[0];

const CATEGORY_ICONS: Record<KnownCategory, IconName | null> = {
  elementary: null,
  middle: null,
  high: null,
  middleDistrict: 'ribbon',
  highDistrict: 'ribbon',
  academy: null,
  academyDistrict: null,
  subway: 'subway',
  hospital: 'medkit',
  store: 'cart',
  park: 'leaf',
  library: 'book',
  museum: 'color-palette',
  redevelopment: null,
  reconstruction: null,
  other: null,
};
const KNOWN_CATEGORIES = Object.keys(CATEGORY_ICONS) as KnownCategory[];

export interface LayerMarker extends MapMarker {
  layer: MapLayer;
  item: LayerItem;
  icon: IconName;
  title: string;
  facts: string;
}

export const layerMarkerKey = (layer: MapLayer, id: string): string => `${layer} ${id}`;

export function layerMarkers({ layer, items }: LayerView, colors: MapColors, format: Format): LayerMarker[] {
  const t = useMapText.now;
  const known = new Map<string | null, { name: string; icon: IconName | null }>(
    KNOWN_CATEGORIES.map((category) => [
      category,
      { name: usePlaceText.now(category), icon: CATEGORY_ICONS[category] },
    ]),
  );
  return items.map((item) => {
    const { id, name, category, detail, count, rank, lat, lng, outline } = item;
    const kind = known.get(category)?.name ?? category ?? t(layer);
    const icon = known.get(category)?.icon ?? LAYER_ICONS[layer];
    const title = name ?? kind;
    const facts = joinFacts(
      name && kind,
      detail,
      count ? t('academyCount', { total: format.count(count) }) : null,
      rank ? t('rank', { rank }) : null,
    );
    const color = colors[layer];
    const look = { shape: 'badge', icon, color, count: count ?? rank ?? undefined } as const;
    return {
      key: layerMarkerKey(layer, id),
      lat,
      lng,
      outline,
      isArea: !!outline || layer === 'school' || layer === 'development',
      label: joinFacts(title, facts),
      look,
      color,
      layer,
      item,
      icon,
      title,
      facts,
    };
  });
}
