import type { LayerView, MapPrices } from '@apt/contract/api/map';
import { View } from 'react-native';
import { joinFacts } from '@/components/property/wording';
import { Text } from '@/components/ui';
import { useFormat } from '@/i18n/format';
import { useMapText } from '@/i18n/map';
import { floating } from '@/theme/elevation';
import { LayerIcon } from './LayerIcon';
import { isMoney } from './priceMarkers';

/** Says what the figures on the map are, and what each layer's colour means. */
export function MapLegend({ prices, layers }: { prices?: MapPrices; layers: LayerView[] }) {
  const t = useMapText();
  const format = useFormat();
  if (!prices) return null;
  const { level, metric, omitted } = prices;
  const meaning =
    level === 'property'
      ? joinFacts(t(metric), isMoney(metric) && t('unit'))
      : joinFacts(
          metric === 'yearChange' ? t(metric) : t('typical', { metric: t(metric) }),
          isMoney(metric) && t('withYearChange'),
        );

  return (
    <View
      pointerEvents="none"
      className="max-w-full gap-1 self-start rounded-field bg-raised px-2.5 py-1"
      style={floating}
    >
      <Text variant="caption" weight="strong" color="secondary">
        {meaning}
      </Text>
      {omitted > 0 && (
        <Text variant="caption" color="secondary">
          {t('omitted', { total: format.count(omitted) })}
        </Text>
      )}
      {layers.length > 0 && (
        <View className="flex-row flex-wrap gap-x-2.5 gap-y-1">
          {layers.map(({ layer, connected, total }) => (
            <View key={layer} className="max-w-full flex-row items-center gap-1">
              <LayerIcon layer={layer} side={16} />
              <Text variant="caption" className="shrink">
                {joinFacts(t(layer), total === 0 && t(connected ? 'noneHere' : 'notConnected'))}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
