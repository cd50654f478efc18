import { ActivityIndicator } from 'react-native';
import { useColors } from '@/theme/useColors';
import { useRoomForText } from '@/theme/useFontScale';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';

const LOOKS = {
  main: { ground: 'bg-accent', color: 'onAction' },
  tinted: { ground: 'bg-accent-tint', color: 'accentText' },
  quiet: { ground: 'bg-muted', color: 'body' },
  danger: { ground: 'bg-red-tint', color: 'redText' },
} as const;

interface WideButtonProps extends TapProps {
  look?: keyof typeof LOOKS;
  icon?: IconName;
  busy?: boolean;
}

export function WideButton({
  look = 'main',
  icon,
  busy,
  disabled,
  className = '',
  ...props
}: WideButtonProps) {
  const { ground, color } = LOOKS[look];
  const colors = useColors();
  const hasRoom = useRoomForText() === 'usual';
  return (
    <Tap
      disabled={disabled || busy}
      className={`min-h-[52px] flex-row items-center justify-center gap-2 rounded-card px-3.5 py-1.5 ${ground} ${className}`}
      {...props}
    >
      {busy ? (
        <ActivityIndicator color={colors[color]} aria-hidden />
      ) : (
        icon && hasRoom && <Icon name={icon} color={color} />
      )}
      <Text
        {...(look === 'main' ? { variant: 'action' } : { weight: 'strong' })}
        color={color}
        className="shrink text-center"
      >
        {props.label}
      </Text>
    </Tap>
  );
}
