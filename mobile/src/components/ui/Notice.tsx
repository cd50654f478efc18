import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

/** A line of explanation within a page. A red one is an error, and is announced. */
export function Notice({ message, tone = 'neutral' }: { message: string; tone?: Tone }) {
  const { ground, color } = TONES[tone];
  const isError = tone === 'red';
  return (
    <View role={isError ? 'alert' : undefined} className={`flex-row gap-2 rounded-field p-3 ${ground}`}>
      <Icon name={isError ? 'alert-circle-outline' : 'information-circle-outline'} size={18} color={color} />
      <Text variant="label" color={color} className="flex-1">
        {message}
      </Text>
    </View>
  );
}
