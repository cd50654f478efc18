import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import { floating } from '@/theme/elevation';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';

interface PillProps extends TapProps {
  selected?: boolean;
  icon?: IconName;
  /** It opens a sheet. */
  opens?: boolean;
  raised?: boolean;
}

export function Pill({ selected, icon, opens, raised, ...props }: PillProps) {
  const color = selected ? 'accentText' : 'body';
  const ground = selected ? 'border-accent bg-accent-tint' : 'border-hairline bg-raised';
  const checkable = !opens && selected !== undefined;
  return (
    <Tap
      role={checkable ? 'checkbox' : 'button'}
      aria-checked={checkable ? selected : undefined}
      className="min-h-11 min-w-11 max-w-full justify-center"
      {...props}
    >
      <View
        className={`min-h-9 flex-row items-center justify-center gap-1 rounded-full border px-3.5 ${ground}`}
        style={raised && floating}
      >
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text variant="label" weight="strong" color={color} className="shrink">
          {props.label}
        </Text>
        {opens && <Icon name="chevron-down" size={14} color={color} />}
      </View>
    </Tap>
  );
}

/** Scrolls sideways from edge to edge of a padded page. */
export function PillRow({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 shrink-0 grow-0"
      contentContainerClassName="items-center gap-2 px-5"
    >
      {children}
    </ScrollView>
  );
}
