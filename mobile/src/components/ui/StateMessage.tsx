import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { WideButton } from './WideButton';

export interface StateMessageProps {
  icon: IconName;
  message: string;
  action?: { label: string; onPress(): void };
}

/** An empty or failed state: an icon, one line and one action. */
export function StateMessage({ icon, message, action }: StateMessageProps) {
  return (
    <View className="items-center gap-4 px-4 py-10">
      <View className="h-20 w-20 items-center justify-center rounded-full bg-accent-tint">
        <Icon name={icon} size={36} color="accent" />
      </View>
      <Text weight="strong" className="text-center">
        {message}
      </Text>
      {action && <WideButton look="tinted" className="min-w-40 max-w-full" {...action} />}
    </View>
  );
}
