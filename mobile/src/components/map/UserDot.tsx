import { project, type LatLng } from '@apt/contract/mercator';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useMapText } from '@/i18n/map';
import { useColors } from '@/theme/useColors';
import { offsetFrom, type Camera } from './camera';
import { moving } from './Plane';

const HALO = 20;

export function UserDot({ position, live }: { position: LatLng; live: DerivedValue<Camera> }) {
  const t = useMapText();
  const { blue, surface } = useColors();
  const place = project(position);
  const following = useAnimatedStyle(() => {
    const { x, y } = offsetFrom(live.value, place);
    return { transform: [{ translateX: x - HALO }, { translateY: y - HALO }] };
  });
  return (
    <Animated.View
      accessible
      role="img"
      aria-label={t('youAreHere')}
      style={[moving, { pointerEvents: 'none' }, following]}
    >
      <Svg width={2 * HALO} height={2 * HALO}>
        <Circle cx={HALO} cy={HALO} r={HALO} fill={blue} fillOpacity={0.18} />
        <Circle cx={HALO} cy={HALO} r={7} fill={blue} stroke={surface} strokeWidth={3} />
      </Svg>
    </Animated.View>
  );
}
