import type { MapLayer } from '@apt/contract/api/map';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui';
import { useMapColors } from '@/theme/mapColors';
import { LAYER_ICONS } from './layers';

export function LayerIcon({
  layer,
  side,
  icon = LAYER_ICONS[layer],
}: {
  layer: MapLayer;
  side: number;
  icon?: IconName;
}) {
  const backgroundColor = useMapColors()[layer];
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: side, height: side, backgroundColor }}
    >
      <Icon name={icon} size={side * 0.56} color="surface" />
    </View>
  );
}
