import { Switch, View } from 'react-native';
import { colorSchemes } from '@/theme/colors';
import { useColors } from '@/theme/useColors';
import { Tap } from './Tap';
import { Text } from './Text';

const THUMB = { thumbColor: colorSchemes.light.surface, activeThumbColor: colorSchemes.light.surface };

/** The whole row is the switch, since the switch alone is too small for a thumb. */
export function SwitchRow({
  label,
  value,
  onChange,
}: {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}) {
  const colors = useColors();
  return (
    <Tap
      role="switch"
      label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="min-h-11 flex-row items-center justify-between gap-3"
    >
      <Text className="shrink">{label}</Text>
      <View aria-hidden {...{ inert: true }} className="pointer-events-none">
        <Switch value={value} trackColor={{ true: colors.accent, false: colors.faint }} {...THUMB} />
      </View>
    </Tap>
  );
}
