import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';

interface LinkRowProps extends TapProps {
  hint?: string;
  icon?: IconName;
  aside?: ReactNode;
}

export function LinkRow({ hint, icon, aside, ...props }: LinkRowProps) {
  return (
    <Tap accessibilityHint={hint} className="min-h-14 flex-row items-center gap-3 py-2.5" {...props}>
      {icon && (
        <View className="h-11 w-11 items-center justify-center rounded-field bg-accent-tint">
          <Icon name={icon} size={22} color="accent" />
        </View>
      )}
      <View className="flex-1">
        <Text weight="strong">{props.label}</Text>
        {hint ? (
          <Text variant="label" color="secondary">
            {hint}
          </Text>
        ) : null}
      </View>
      {aside}
      <Icon name="chevron-forward" size={18} color="faint" />
    </Tap>
  );
}
