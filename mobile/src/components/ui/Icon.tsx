import Ionicons from '@expo/vector-icons/Ionicons';
import type { ColorRole } from '@/theme/colors';
import { useColors } from '@/theme/useColors';

export type IconName = keyof typeof Ionicons.glyphMap;

export function Icon({
  name,
  size = 20,
  color = 'body',
}: {
  name: IconName;
  size?: number;
  color?: ColorRole;
}) {
  return <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />;
}
