import type { MapPrices } from '@apt/contract/api/map';
import { View } from 'react-native';
import { openDistrict } from '@/components/schools/openDistrict';
import { Pill, RoundButton, Text } from '@/components/ui';
import { useCommonText } from '@/i18n/common';
import { useMapText } from '@/i18n/map';
import { hasFilters, setFilters, useFilters } from '@/store/filters';
import { floating } from '@/theme/elevation';
import { LayerIcon } from './LayerIcon';
import type { LayerMarker } from './layers';

/** Names the layer item that was tapped. */
export function PlaceCard({
  marker: { layer, icon, item, title, facts },
  onClose,
}: {
  marker: LayerMarker;
  onClose(): void;
}) {
  const t = useMapText();
  const common = useCommonText();
  return (
    <View
      role="status"
      className="flex-row items-center gap-3 rounded-floating bg-raised p-3"
      style={floating}
    >
      <LayerIcon layer={layer} icon={icon} side={40} />
      <View className="flex-1">
        <Text weight="strong">{title}</Text>
        {facts ? (
          <Text variant="label" color="secondary">
            {facts}
          </Text>
        ) : null}
      </View>
      {layer === 'school' && item.category?.endsWith('District') ? (
        <RoundButton icon="chevron-forward" label={t('openDistrict')} onPress={() => openDistrict(item.id)} />
      ) : (
        <RoundButton icon="close" label={common('close')} onPress={onClose} />
      )}
    </View>
  );
}

/** Says why the map has no prices, and offers the way out. */
export function EmptyCard({ prices, onSeeAll }: { prices: MapPrices; onSeeAll(): void }) {
  const t = useMapText();
  const filtered = useFilters(hasFilters);
  if (prices.pins.length + prices.bubbles.length + prices.unplaced.length > 0) return null;
  return (
    <View
      role="status"
      className="min-h-12 flex-row flex-wrap items-center justify-between gap-x-3 rounded-floating bg-raised px-4 py-1"
      style={floating}
    >
      <Text variant="label" weight="strong" className="shrink py-2">
        {t(filtered ? 'nothingMatches' : prices.connected ? 'nothingHere' : 'nothingLoaded')}
      </Text>
      {filtered ? (
        <Pill label={t('clearFilters')} onPress={() => setFilters({})} />
      ) : (
        prices.connected && <Pill label={t('wholeCountry')} onPress={onSeeAll} />
      )}
    </View>
  );
}
