import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

export function Tag({ label, tone = 'neutral', icon }: { label: string; tone?: Tone; icon?: IconName }) {
  const { ground, color } = TONES[tone];
  return (
    <View className={`max-w-full flex-row items-center gap-1 rounded-full px-2 py-0.5 ${ground}`}>
      {icon && <Icon name={icon} size={12} color={color} />}
      <Text variant="caption" weight="strong" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
